import { renameTag } from '@/src/db/repositories/tagRepository';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

import { expect, test } from './support/fixtures';
import { readLocalLibrary, readServerLibrary } from './support/libraryState';
import { type SyncClient, syncInOrder } from './support/SyncClient';

const { squat, deadlift } = BUILT_IN_TAGS;

/** The two ways in which the second client learns of the first client's row. */
const DISCOVERIES = {
  'a pull': syncInOrder,
  'status 409': (firstClient: SyncClient, secondClient: SyncClient) => {
    secondClient.runBeforeNextWrite(() => syncInOrder(firstClient));
    return syncInOrder(secondClient);
  },
};

for (const [discovery, syncBoth] of Object.entries(DISCOVERIES)) {
  test(`one tag name on two devices merges after ${discovery}`, async ({
    user,
    firstClient,
    secondClient,
  }) => {
    const tagId = await firstClient.createTag('Pause Squat');
    await secondClient.importClip({ tagIds: [await secondClient.createTag('pause  squat')] });

    await syncBoth(firstClient, secondClient);

    const expected = { tags: [{ id: tagId, name: 'Pause Squat' }], clips: [{ tagIds: [tagId] }] };
    expect(await readServerLibrary(user)).toMatchObject(expected);
    expect(await readLocalLibrary(secondClient.database)).toMatchObject(expected);
  });

  test(`one video on two devices merges after ${discovery}`, async ({
    user,
    firstClient,
    secondClient,
  }) => {
    const clipId = await firstClient.importClip({
      fingerprint: 'video',
      reps: 3,
      tagIds: [squat.id],
    });
    const duplicateId = await secondClient.importClip({
      fingerprint: 'video',
      localAssetId: 'second-asset',
      isPR: true,
      tagIds: [deadlift.id],
    });
    await secondClient.createCollection([duplicateId]);

    await syncBoth(firstClient, secondClient);

    expect(await readServerLibrary(user)).toMatchObject({
      clips: [{ id: clipId, reps: 3, isPR: true, tagIds: [squat.id, deadlift.id] }],
      collections: [{ clipIds: [clipId] }],
    });
    expect(await secondClient.findClip(duplicateId)).toBeNull();
    expect(await secondClient.findClip(clipId)).toMatchObject({
      localAssetId: 'second-asset',
      localAvailability: 'available',
    });
  });
}

test('videos imported again after a reinstall get their tags back, and nothing is sent', async ({
  firstClient,
  secondClient,
}) => {
  const fingerprints = ['video-1', 'video-2', 'video-3'];
  for (const fingerprint of fingerprints) {
    await firstClient.importClip({ fingerprint, tagIds: [squat.id] });
    await secondClient.importClip({ fingerprint });
  }

  await syncInOrder(firstClient, secondClient);

  const { clips } = await readLocalLibrary(secondClient.database);
  expect(clips).toMatchObject(
    fingerprints.map((fingerprint) => ({ fingerprint, tagIds: [squat.id] })),
  );
  expect(secondClient.sentWrites).toEqual([]);
});

test('publishing a duplicate returns the clip that the server knows', async ({
  firstClient,
  secondClient,
}) => {
  const clipId = await firstClient.importClip({ fingerprint: 'video' });
  await syncInOrder(firstClient);
  const duplicateId = await secondClient.importClip({ fingerprint: 'video' });

  expect(await secondClient.sync.publishClips([duplicateId])).toMatchObject([{ id: clipId }]);
});

test('a rename to a name that another device took merges the tags', async ({
  user,
  firstClient,
  secondClient,
}) => {
  const renamedId = await secondClient.createTag('Paused');
  await secondClient.importClip({ tagIds: [renamedId] });
  await syncInOrder(secondClient);
  const tagId = await firstClient.createTag('Pause squat');
  await secondClient.runWrite(renameTag, renamedId, 'Pause squat');

  await syncInOrder(firstClient, secondClient);

  expect(await readServerLibrary(user)).toMatchObject({
    tags: [{ id: tagId }],
    clips: [{ tagIds: [tagId] }],
  });
});

test('a tag that only passed through a taken name is not merged', async ({
  user,
  firstClient,
  secondClient,
}) => {
  const renamedId = await secondClient.createTag('Paused');
  await syncInOrder(secondClient);
  await firstClient.createTag('Pause squat');
  await secondClient.runWrite(renameTag, renamedId, 'Pause squat');
  await secondClient.runWrite(renameTag, renamedId, 'Pause bench');

  await syncInOrder(firstClient, secondClient);

  const { tags } = await readServerLibrary(user);
  expect(tags.map((tag) => tag.name)).toEqual(['Pause bench', 'Pause squat']);
});

test('two tags can swap names', async ({ firstClient, secondClient }) => {
  const [firstId, secondId] = [await firstClient.createTag('A'), await firstClient.createTag('B')];
  await syncInOrder(firstClient, secondClient);
  await firstClient.runWrite(renameTag, firstId, 'C');
  await firstClient.runWrite(renameTag, secondId, 'A');
  await firstClient.runWrite(renameTag, firstId, 'B');

  await syncInOrder(firstClient, secondClient);

  expect((await readLocalLibrary(secondClient.database)).tags).toEqual([
    { id: secondId, name: 'A' },
    { id: firstId, name: 'B' },
  ]);
});
