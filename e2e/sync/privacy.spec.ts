import { unwrapResponse } from '@/src/api/client';
import { findCollectionById, updateCollection } from '@/src/db/repositories/collectionRepository';

import type { TestUser } from '../support/users';
import { expect, test } from './support/fixtures';
import { readServerLibrary } from './support/libraryState';
import { syncInOrder } from './support/SyncClient';

test('a device sends none of its clips before the user agrees', async ({ firstClient }) => {
  firstClient.preferencesStore.setState({ uploadConsent: 'undecided' });
  await firstClient.importClip();

  await syncInOrder(firstClient);

  expect(firstClient.sentWrites).toEqual([]);
});

test.describe('with backup off', () => {
  test.use({ backupEnabled: false });

  test('importing, tagging and collecting send nothing', async ({ firstClient }) => {
    const clipId = await firstClient.importClip();
    await firstClient.editClip(clipId, { addTagIds: [await firstClient.createTag('Beltless')] });
    await firstClient.createCollection([clipId]);

    await syncInOrder(firstClient);

    expect(firstClient.sentWrites).toEqual([]);
  });

  test('publishing a clip sends that clip and its tags only', async ({ user, firstClient }) => {
    await firstClient.importClip({ tagIds: [await firstClient.createTag('Private')] });
    const clipId = await firstClient.importClip({
      tagIds: [await firstClient.createTag('Beltless')],
    });
    await firstClient.createCollection([clipId]);

    await firstClient.sync.publishClips([clipId]);

    expect(await readServerLibrary(user)).toMatchObject({
      tags: [{ name: 'Beltless' }],
      clips: [{ id: clipId }],
      collections: [],
    });
  });

  test('publishing a clip sends its pending edits', async ({ user, firstClient, clipId }) => {
    await firstClient.editClip(clipId, { trimStartSec: 2, trimEndSec: 8 });

    await firstClient.sync.publishClips([clipId]);

    expect((await readServerLibrary(user)).clips).toMatchObject([
      { trimStartSec: 2, trimEndSec: 8 },
    ]);
  });

  test('a local clip in a published collection stays local and in position', async ({
    user,
    firstClient,
    clipId,
  }) => {
    const collectionId = await firstClient.createCollection([clipId]);
    await firstClient.sync.publishCollection(collectionId);
    const localId = await firstClient.importClip();
    const clipOrder = [localId, clipId];
    await firstClient.runWrite(updateCollection, collectionId, {
      addClipIds: [localId],
      clipOrder,
    });

    await syncInOrder(firstClient, firstClient);

    expect((await readServerLibrary(user)).collections).toMatchObject([{ clipIds: [clipId] }]);
    const collection = await findCollectionById(firstClient.database, collectionId);
    expect(collection?.clipIds).toEqual([localId, clipId]);
  });
});

test.describe('after the cloud copies are removed', () => {
  async function removeCloudCopies(user: TestUser) {
    unwrapResponse(await user.api.DELETE('/account/cloud-copies'));
  }

  test('a device keeps its library as local and sends nothing', async ({
    user,
    secondClient,
    clipId,
  }) => {
    await secondClient.editClip(clipId, { note: 'Pending' });
    await removeCloudCopies(user);

    await syncInOrder(secondClient);

    expect(await secondClient.findClip(clipId)).toMatchObject({
      note: 'Pending',
      existsOnServer: false,
    });
    expect(secondClient.sentWrites).toEqual([]);
  });

  test('an upload that was queued earlier publishes nothing', async ({
    user,
    firstClient,
    clipId,
  }) => {
    await removeCloudCopies(user);

    expect(await firstClient.sync.publishClipForUpload(clipId)).toBeNull();
  });

  test('turning backup on again keeps the edits of both devices', async ({
    user,
    firstClient,
    secondClient,
    clipId,
  }) => {
    await firstClient.editClip(clipId, { note: 'Old' });
    await syncInOrder(firstClient, secondClient);
    await removeCloudCopies(user);
    await syncInOrder(firstClient, secondClient);
    await firstClient.editClip(clipId, { note: 'New' });
    await secondClient.editClip(clipId, { reps: 5 });
    unwrapResponse(await user.api.PATCH('/account', { body: { backupEnabled: true } }));

    await syncInOrder(firstClient, secondClient);

    expect((await readServerLibrary(user)).clips).toMatchObject([{ note: 'New', reps: 5 }]);
  });
});
