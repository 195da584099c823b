import { deleteClips } from '@/src/db/repositories/clipRepository';
import { updateCollection } from '@/src/db/repositories/collectionRepository';
import { deleteTag } from '@/src/db/repositories/tagRepository';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

import { expect, test } from './support/fixtures';
import { readLocalLibrary, readServerLibrary } from './support/libraryState';
import { syncInOrder } from './support/SyncClient';

const { squat, deadlift, row } = BUILT_IN_TAGS;

test('edits to different fields both survive', async ({ firstClient, secondClient, clipId }) => {
  await firstClient.editClip(clipId, { note: 'Felt easy', isPR: false });
  await secondClient.editClip(clipId, { note: '', isPR: true });

  await syncInOrder(firstClient, secondClient, firstClient);

  expect(await firstClient.findClip(clipId)).toMatchObject({ note: 'Felt easy', isPR: true });
  expect(await secondClient.findClip(clipId)).toMatchObject({ note: 'Felt easy', isPR: true });
});

test('the later arrival wins a field', async ({ firstClient, secondClient, clipId }) => {
  await secondClient.editClip(clipId, { weight: 225, weightUnit: 'lb' });
  await firstClient.editClip(clipId, { weight: 101.25, weightUnit: 'kg' });

  await syncInOrder(firstClient, secondClient, firstClient);

  expect(await firstClient.findClip(clipId)).toMatchObject({ weight: 225, weightUnit: 'lb' });
});

test('tag additions and removals merge', async ({ firstClient, secondClient, clipId }) => {
  await firstClient.editClip(clipId, { addTagIds: [row.id] });
  await syncInOrder(firstClient, secondClient);
  await firstClient.editClip(clipId, { addTagIds: [squat.id], removeTagIds: [row.id] });
  await secondClient.editClip(clipId, { addTagIds: [deadlift.id] });

  await syncInOrder(firstClient, secondClient, firstClient);

  expect(await firstClient.findClip(clipId)).toMatchObject({ tags: [deadlift, squat] });
});

test('a reorder keeps a clip that was added concurrently', async ({
  firstClient,
  secondClient,
  clipId,
}) => {
  const [secondId, thirdId] = [await firstClient.importClip(), await firstClient.importClip()];
  const collectionId = await firstClient.createCollection([clipId, secondId]);
  await syncInOrder(firstClient, secondClient);
  await firstClient.runWrite(updateCollection, collectionId, { addClipIds: [thirdId] });
  await secondClient.runWrite(updateCollection, collectionId, { clipOrder: [secondId, clipId] });

  await syncInOrder(firstClient, secondClient, firstClient);

  const { collections } = await readLocalLibrary(firstClient.database);
  expect(collections).toMatchObject([{ clipIds: [secondId, clipId, thirdId] }]);
});

test('a deletion beats an offline edit, and the clip is not uploaded again', async ({
  user,
  firstClient,
  secondClient,
  clipId,
}) => {
  await secondClient.runWrite(deleteClips, [clipId]);
  await firstClient.editClip(clipId, { note: 'Edited offline' });

  await syncInOrder(secondClient, firstClient, secondClient);

  expect(await firstClient.findClip(clipId)).toBeNull();
  expect(firstClient.deletedFilePaths).toEqual(['thumbnails/clip.jpg']);
  expect(firstClient.sentWrites).toEqual(['PUT /clips/{id}']);
  expect((await readServerLibrary(user)).clips).toEqual([]);
});

test('status 410 deletes the local row', async ({ firstClient, secondClient, clipId }) => {
  await secondClient.runWrite(deleteClips, [clipId]);
  await firstClient.editClip(clipId, { isPR: true });
  firstClient.runBeforeNextWrite(() => syncInOrder(secondClient));

  await syncInOrder(firstClient);

  expect(await firstClient.findClip(clipId)).toBeNull();
});

test('a deleted tag leaves a clip that gained it offline', async ({
  firstClient,
  secondClient,
  clipId,
}) => {
  const tagId = await firstClient.createTag('Pause squat');
  await syncInOrder(firstClient, secondClient);
  await firstClient.runWrite(deleteTag, tagId);
  await secondClient.editClip(clipId, { addTagIds: [tagId, squat.id] });

  await syncInOrder(firstClient, secondClient, firstClient);

  expect(await firstClient.findClip(clipId)).toMatchObject({ tags: [squat] });
  expect(await secondClient.findClip(clipId)).toMatchObject({ tags: [squat] });
});

test('a pull keeps a pending edit', async ({ firstClient, secondClient, clipId }) => {
  await secondClient.editClip(clipId, { note: 'Pushed', reps: 3 });
  await syncInOrder(secondClient);
  await firstClient.editClip(clipId, { note: 'Pending' });

  await firstClient.sync.pullChanges();

  expect(await firstClient.findClip(clipId)).toMatchObject({ note: 'Pending', reps: 3 });
});

test('a pull does not restore a clip whose deletion is pending', async ({
  firstClient,
  secondClient,
  clipId,
}) => {
  await secondClient.editClip(clipId, { reps: 3 });
  await syncInOrder(secondClient);
  await firstClient.runWrite(deleteClips, [clipId]);

  await firstClient.sync.pullChanges();

  expect(await firstClient.findClip(clipId)).toBeNull();
});

test('an edit survives a lost response to the creation', async ({ user, firstClient }) => {
  const clipId = await firstClient.importClip();
  firstClient.dropNextWriteResponse();
  await expect(syncInOrder(firstClient)).rejects.toThrow('Response dropped');
  await firstClient.editClip(clipId, { reps: 5 });
  firstClient.restartApp();

  await syncInOrder(firstClient);

  expect((await readServerLibrary(user)).clips).toMatchObject([{ id: clipId, reps: 5 }]);
});

test('a rejected edit does not block the outbox', async ({ user, firstClient, clipId }) => {
  await firstClient.editClip(clipId, { reps: 1000 });
  await firstClient.editClip(clipId, { isPR: true });

  await syncInOrder(firstClient);

  expect((await readServerLibrary(user)).clips).toMatchObject([{ reps: null, isPR: true }]);
  expect(firstClient.reportedErrors).toMatchObject([{ status: 400 }]);
});

test('a rejected clip stays local and does not block the others', async ({ user, firstClient }) => {
  const rejectedId = await firstClient.importClip({ reps: 1000, sessionDate: '2026-03-15' });
  const acceptedId = await firstClient.importClip({ sessionDate: '2026-03-14' });

  await syncInOrder(firstClient);

  expect(await firstClient.findClip(rejectedId)).toMatchObject({ existsOnServer: false });
  expect((await readServerLibrary(user)).clips).toMatchObject([{ id: acceptedId }]);
});
