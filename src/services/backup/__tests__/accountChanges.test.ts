import { findClipsByIds, updateClips } from '@/src/db/repositories/clipRepository';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import type { AccountServices } from '@/src/services/account/accountServices';

import { advanceSeconds, createBackupFixture, signIn } from './support/backupFixture';
import { FakeBackupServer } from './support/FakeBackupServer';

const SQUAT_TAG_ID = '00000000-0000-4000-8000-000000000001';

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
    updateClips(transaction, clipIds, { addTagIds: [SQUAT_TAG_ID] }),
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

test('queued uploads wait for their own user while another user is signed in', async () => {
  const { container, server, services, store, addClip } = await createBackupFixture();
  store.getBehavior.mockReturnValueOnce('hang');
  const clipId = await addClip();
  const stopQueue = services.uploadQueue.start();
  await advanceSeconds(1);
  await services.auth.signOut();
  stopQueue();

  const otherServices = await signIn(container, new FakeBackupServer());
  otherServices.uploadQueue.start();
  await advanceSeconds(3600);
  expect(await listClips(otherServices)).toEqual([]);
  expect(store.uploads.map(({ signal }) => signal.aborted)).toEqual([true]);

  await otherServices.auth.signOut();
  const returningServices = await signIn(container, server);
  returningServices.uploadQueue.start();
  await advanceSeconds(1);
  expect(await listClips(returningServices)).toMatchObject([
    { id: clipId, backupState: 'backedUp' },
  ]);
});
