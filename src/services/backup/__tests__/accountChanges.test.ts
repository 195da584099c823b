import { findClipsByIds, updateClips } from '@/src/db/repositories/clipRepository';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import type { AccountServices } from '@/src/services/account/accountServices';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

import { advanceSeconds, createBackupFixture, signIn } from './support/backupFixture';
import { FakeBackupServer } from './support/FakeBackupServer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function listClips({ database }: AccountServices) {
  return findClipsByIds(database, await selectIds(database, 'SELECT id FROM clips'));
}

async function installAndImport(server: FakeBackupServer, assetIds: string[]) {
  const fixture = await createBackupFixture(server);
  fixture.device.setPickerSelection(assetIds.map((id) => fixture.device.addAsset({ id })));
  await Promise.all([fixture.services.videoImport.importFromPicker(), advanceSeconds(1)]);
  return fixture;
}

test('importing the same videos after a reinstallation restores their tags and uploads nothing', async () => {
  const server = new FakeBackupServer();
  const { services } = await installAndImport(server, ['old-1', 'old-2', 'old-3']);
  const clipIds = (await listClips(services)).map((clip) => clip.id);
  await services.database.runTransaction((transaction) =>
    updateClips(transaction, clipIds, { addTagIds: [BUILT_IN_TAGS.squat.id] }),
  );
  await services.uploadQueue.runInBackground(new AbortController().signal);

  const reinstalled = await installAndImport(server, ['new-1', 'new-2', 'new-3']);
  reinstalled.services.uploadQueue.start();
  await advanceSeconds(1);

  const expectedClip = {
    tags: [{ name: 'Squat' }],
    backupState: 'backedUp',
    localAvailability: 'available',
  };
  expect(await listClips(reinstalled.services)).toMatchObject([
    expectedClip,
    expectedClip,
    expectedClip,
  ]);
  expect(reinstalled.store.uploads).toEqual([]);
});

async function switchUserDuringUpload() {
  const fixture = await createBackupFixture();
  const { container, services, store, addClip } = fixture;
  store.getBehavior.mockReturnValueOnce('hang');
  const clipId = await addClip();
  const stopQueue = services.uploadQueue.start();
  await advanceSeconds(1);
  await services.auth.signOut();
  stopQueue();

  const otherServices = await signIn(container, new FakeBackupServer());
  otherServices.uploadQueue.start();
  await advanceSeconds(3600);
  return { ...fixture, otherServices, clipId };
}

test('the next user of the phone has an empty library', async () => {
  const { otherServices } = await switchUserDuringUpload();

  expect(await listClips(otherServices)).toEqual([]);
});

test('no upload runs while another user is signed in', async () => {
  const { store } = await switchUserDuringUpload();

  expect(store.uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('queued uploads resume when their user returns', async () => {
  const { container, server, otherServices, clipId } = await switchUserDuringUpload();

  await otherServices.auth.signOut();
  const returningServices = await signIn(container, server);
  returningServices.uploadQueue.start();
  await advanceSeconds(1);
  expect(await listClips(returningServices)).toMatchObject([
    { id: clipId, backupState: 'backedUp' },
  ]);
});
