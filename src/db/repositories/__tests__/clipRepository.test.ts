import { insertTestClip, insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { readOutbox } from '@/src/db/__tests__/support/outbox';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Database } from '@/src/db/connection';
import {
  deleteClips,
  findClipById,
  findClipsByIds,
  updateClips,
  updateLocalClipFields,
} from '@/src/db/repositories/clipRepository';
import { createTag } from '@/src/db/repositories/tagRepository';
import type { ClipChanges } from '@/src/types/library';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

const { squat, deadlift, row } = BUILT_IN_TAGS;
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function editClips(clipIds: string[], changes: ClipChanges) {
  return database.runTransaction((transaction) => updateClips(transaction, clipIds, changes));
}

function createCustomTag() {
  return database.runTransaction((transaction) =>
    createTag(transaction, { id: 'custom', name: 'Beltless' }),
  );
}

describe('findClipsByIds', () => {
  it('keeps the requested order and skips unknown ids', async () => {
    await insertTestClips(database, [{ id: 'a' }, { id: 'b' }]);

    expect(await findClipsByIds(database, ['b', 'unknown', 'a'])).toMatchObject([
      { id: 'b' },
      { id: 'a' },
    ]);
  });

  it('lists built-in tags before custom tags', async () => {
    await createCustomTag();

    const clip = await insertTestClip(database, { tagIds: ['custom', squat.id] });

    expect(clip.tags.map((tag) => tag.name)).toEqual(['Squat', 'Beltless']);
  });
});

describe('updateClips', () => {
  it('keeps the stored weight and unit when only the note is edited', async () => {
    await insertTestClip(database, { id: 'a', weight: 135, weightUnit: 'lb' });

    await editClips(['a'], { note: 'Fast', weight: undefined });

    expect(await findClipById(database, 'a')).toMatchObject({
      note: 'Fast',
      weight: 135,
      weightUnit: 'lb',
    });
  });

  it('derives the search key and the weight in kilograms', async () => {
    await insertTestClip(database, { id: 'a' });

    await editClips(['a'], { note: 'Très LOURD', weight: 220.462, weightUnit: 'lb' });

    expect(await database.getFirst('SELECT note_search_key, weight_kg FROM clips')).toEqual({
      note_search_key: 'tres lourd',
      weight_kg: expect.closeTo(100),
    });
  });

  it('keeps a tag that is both removed and added', async () => {
    await insertTestClip(database, { id: 'a', tagIds: [squat.id, row.id] });

    await editClips(['a'], {
      removeTagIds: [squat.id, row.id],
      addTagIds: [squat.id, deadlift.id],
    });

    expect(await findClipById(database, 'a')).toMatchObject({ tags: [deadlift, squat] });
  });

  it('enqueues nothing for a clip that the server lacks', async () => {
    await createCustomTag();
    await insertTestClip(database, { id: 'a' });

    await editClips(['a'], { isPR: true, addTagIds: ['custom'] });

    expect(await readOutbox(database)).toEqual([]);
  });

  it('enqueues only the values that differ for each clip', async () => {
    await insertTestClips(database, [
      { id: 'a', existsOnServer: true, isPR: true },
      { id: 'b', existsOnServer: true, tagIds: [squat.id] },
      { id: 'c', existsOnServer: true, isPR: true, tagIds: [squat.id] },
    ]);

    await editClips(['a', 'b', 'c'], { isPR: true, note: '', addTagIds: [squat.id] });

    expect(await readOutbox(database)).toEqual([
      ['update clip a', { addTagIds: [squat.id] }],
      ['update clip b', { isPR: true }],
    ]);
  });

  it.each([
    [{ weight: 105 }, { weight: 105, weightUnit: 'kg' }],
    [{ weight: null }, { weight: null, weightUnit: null }],
    [{ trimEndSec: 9 }, { trimStartSec: 2, trimEndSec: 9 }],
  ])('enqueues %j together with its paired field', async (changes, expected) => {
    const stored = { weight: 100, weightUnit: 'kg', trimStartSec: 2, trimEndSec: 8 } as const;
    await insertTestClip(database, { id: 'a', existsOnServer: true, ...stored });

    await editClips(['a'], changes);

    expect(await readOutbox(database)).toEqual([['update clip a', expected]]);
  });

  it('enqueues a new tag before its first use on a server clip', async () => {
    await createCustomTag();
    await insertTestClip(database, { id: 'a', existsOnServer: true });

    await editClips(['a'], { addTagIds: ['custom'] });

    expect(await readOutbox(database)).toEqual([
      ['create tag custom', { name: 'Beltless' }],
      ['update clip a', { addTagIds: ['custom'] }],
    ]);
  });

  it('edits more clips than one statement can insert', async () => {
    const clips = await insertTestClips(database, Array(1200).fill({ existsOnServer: true }));
    const clipIds = clips.map((clip) => clip.id);

    await editClips(clipIds, { isFavorite: true });

    expect(await readOutbox(database)).toHaveLength(1200);
  });
});

describe('updateLocalClipFields', () => {
  function linkAsset() {
    return database.runTransaction((transaction) =>
      updateLocalClipFields(transaction, ['a'], { localAssetId: 'ph://1' }),
    );
  }

  it('bypasses the outbox', async () => {
    await insertTestClip(database, { id: 'a', existsOnServer: true });

    await linkAsset();

    expect(await findClipById(database, 'a')).toMatchObject({ localAssetId: 'ph://1' });
    expect(await readOutbox(database)).toEqual([]);
  });

  it('notifies no subscriber when the values are unchanged', async () => {
    await insertTestClip(database, { id: 'a', localAssetId: 'ph://1' });
    const listener = jest.fn();
    database.subscribe(listener);

    await linkAsset();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('deleteClips', () => {
  it('replaces the pending edits of server clips with their deletion', async () => {
    await insertTestClips(database, [{ id: 'a', existsOnServer: true }, { id: 'local' }]);
    await editClips(['a'], { note: 'Private' });

    await database.runTransaction((transaction) => deleteClips(transaction, ['a', 'local']));

    expect(await readOutbox(database)).toEqual([['delete clip a', null]]);
  });
});
