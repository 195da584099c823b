import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Database } from '@/src/db/connection';
import { findClipById, updateClips } from '@/src/db/repositories/clipRepository';
import { createTag, deleteTag, listTags, renameTag } from '@/src/db/repositories/tagRepository';
import type { TrainingStyle } from '@/src/types/library';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

const { squat, row } = BUILT_IN_TAGS;
let database: Database;

function saveTag(id: string, name: string) {
  return database.runTransaction((transaction) => createTag(transaction, { id, name }));
}

function saveName(id: string, name: string) {
  return database.runTransaction((transaction) => renameTag(transaction, id, name));
}

async function listNames(styles?: TrainingStyle[]) {
  return (await listTags(database, styles)).map((tag) => tag.name);
}

beforeEach(async () => {
  database = await createTestDatabase();
  await saveTag('custom', ' Pause  Squat ');
});

describe('listTags', () => {
  it('lists the ten built-in tags before custom tags', async () => {
    expect(await listTags(database)).toEqual([
      ...Object.values(BUILT_IN_TAGS).map((tag) => ({ ...tag, builtIn: true })),
      { id: 'custom', name: 'Pause Squat', builtIn: false },
    ]);
  });

  it('lists the lifts of the training styles first', async () => {
    const names = await listNames(['olympicLifting']);

    expect(names.slice(0, 3)).toEqual(['Snatch', 'Clean & jerk', 'Clean']);
  });

  it('lists recently used tags before those of the training styles', async () => {
    const clip = await insertTestClip(database);
    await database.runTransaction(async (transaction) => {
      await updateClips(transaction, [clip.id], { addTagIds: [row.id] });
      await updateClips(transaction, [clip.id], { addTagIds: ['custom'] });
    });

    const names = await listNames(['olympicLifting']);

    expect(names.slice(0, 3)).toEqual(['Pause Squat', 'Row', 'Snatch']);
  });
});

describe('createTag', () => {
  it.each([
    ['pause squat', 'Pause Squat'],
    [' BENCH  press', 'Bench press'],
  ])('rejects "%s" as a duplicate of "%s"', async (name, existingName) => {
    await expect(saveTag('new', name)).rejects.toMatchObject({
      name: 'DuplicateTagNameError',
      existingTag: { name: existingName },
    });
  });
});

describe('renameTag', () => {
  it('accepts a change of case', async () => {
    await saveName('custom', 'pause squat');

    expect(await listNames()).toContain('pause squat');
  });

  it('rejects the name of another tag', async () => {
    await expect(saveName('custom', 'squat')).rejects.toMatchObject({ existingTag: squat });
  });
});

describe('deleteTag', () => {
  it('removes the tag from its clips', async () => {
    const clip = await insertTestClip(database, { tagIds: ['custom', squat.id] });

    await database.runTransaction((transaction) => deleteTag(transaction, 'custom'));

    expect(await findClipById(database, clip.id)).toMatchObject({ tags: [squat] });
  });

  it('rejects a built-in tag', async () => {
    const deletion = database.runTransaction((transaction) => deleteTag(transaction, squat.id));

    await expect(deletion).rejects.toThrow('read-only');
  });
});
