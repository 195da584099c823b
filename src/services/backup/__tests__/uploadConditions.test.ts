import { updateLocalClipFields } from '@/src/db/repositories/clipRepository';
import { findJobByClipId } from '@/src/db/repositories/uploadJobRepository';

import { advanceSeconds, createBackupFixture } from './support/backupFixture';
import { FakeBackupServer } from './support/FakeBackupServer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startHangingUpload() {
  const fixture = await createBackupFixture();
  fixture.store.getBehavior.mockReturnValue('hang');
  const clipId = await fixture.addClip();
  fixture.services.uploadQueue.start();
  await advanceSeconds(1);
  const getAttemptCount = async () =>
    (await findJobByClipId(fixture.services.database, clipId))?.attemptCount;
  return { ...fixture, clipId, getAttemptCount };
}

test.each(['mobile', 'offline'] as const)(
  'switching to %s stops the upload, queues the clip and uses no attempt',
  async (network) => {
    const { device, store, clipId, getClip, getAttemptCount } = await startHangingUpload();

    device.controls.setState({ network });
    await advanceSeconds(1);

    expect(store.uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
    expect((await getClip(clipId))?.backupState).toBe('queued');
    expect(await getAttemptCount()).toBe(0);
  },
);

test('leaving Wi-Fi while the metadata is sent stages no video', async () => {
  const { device, services, addClip } = await createBackupFixture();
  const { publishClipForUpload } = services.sync;
  jest.spyOn(services.sync, 'publishClipForUpload').mockImplementation((clipId) => {
    device.controls.setState({ network: 'mobile' });
    return publishClipForUpload(clipId);
  });
  await addClip();

  services.uploadQueue.start();
  await advanceSeconds(1);

  expect(device.fileTransfer.stageVideo).not.toHaveBeenCalled();
});

test('a connection that a suspension broke uses no attempt', async () => {
  const { services, store, getAttemptCount } = await startHangingUpload();

  services.appStateStore.setState({ isForeground: false });
  services.appStateStore.setState({ isForeground: true });
  store.uploads[0]?.dropConnection();
  await advanceSeconds(1);

  expect(store.uploads).toHaveLength(2);
  expect(await getAttemptCount()).toBe(0);
});

test('an upload that is interrupted three times leaves no temporary file', async () => {
  const { device, store } = await startHangingUpload();

  for (const network of ['offline', 'wifi', 'offline', 'wifi', 'offline'] as const) {
    device.controls.setState({ network });
    await advanceSeconds(1);
  }

  expect(store.uploads).toHaveLength(3);
  expect(store.stagedFileCount).toBe(0);
});

test('turning backup off stops the upload and makes the clip local', async () => {
  const { services, store, clipId, getClip } = await startHangingUpload();

  services.profile.updateProfile({ backupEnabled: false });
  await advanceSeconds(1);

  expect(store.uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect((await getClip(clipId))?.backupState).toBe('local');
});

test('a queued clip whose video is deleted leaves the queue', async () => {
  const { device, services, addClip, getClip } = await createBackupFixture();
  device.controls.setState({ network: 'mobile' });
  const clipId = await addClip();
  services.uploadQueue.start();
  await advanceSeconds(1);

  await services.database.runTransaction((transaction) =>
    updateLocalClipFields(transaction, [clipId], { localAvailability: 'missing' }),
  );
  await advanceSeconds(1);

  expect((await getClip(clipId))?.backupState).toBe('local');
});

test('a shared clip interrupts a backup upload, which resumes afterwards', async () => {
  const { server, services, store, clipId, addClip } = await startHangingUpload();
  const sharedId = await addClip();
  await services.sync.publishClips([sharedId]);
  store.getBehavior.mockReturnValue('accept');

  server.updateClip(sharedId, { shared: true });
  await services.sync.pullChanges();
  await advanceSeconds(1);

  expect(store.uploads.map(({ url }) => url)).toEqual([clipId, sharedId, clipId]);
});

test('with backup off, only a shared clip is uploaded', async () => {
  const server = new FakeBackupServer({ backupEnabled: false });
  const { services, addClip } = await createBackupFixture(server);
  await addClip();
  const sharedId = await addClip();
  server.updateClip(sharedId, { shared: true });
  await services.sync.pullChanges();

  services.uploadQueue.start();
  await advanceSeconds(1);

  expect([...server.storedClipIds]).toEqual([sharedId]);
});

test.each(['undecided', 'declined'] as const)(
  'a device whose consent is %s sends nothing',
  async (uploadConsent) => {
    const { server, services, addClip } = await createBackupFixture();
    services.preferencesStore.setState({ uploadConsent });
    await addClip();

    services.uploadQueue.start();
    await advanceSeconds(1);

    expect(server.clips.size).toBe(0);
  },
);

test('on mobile data, only a clip that was exempted from Wi-Fi-only is uploaded', async () => {
  const { device, server, services, addClip } = await createBackupFixture();
  device.controls.setState({ network: 'mobile' });
  const exemptedId = await addClip();
  await addClip();
  services.uploadQueue.start();

  await services.uploadQueue.allowMobileData([exemptedId]);
  await advanceSeconds(1);

  expect([...server.storedClipIds]).toEqual([exemptedId]);
});

test.each([
  { backupWifiOnly: true, sessionType: 'foreground' },
  { backupWifiOnly: false, sessionType: 'background' },
])(
  'backupWifiOnly=$backupWifiOnly uses the $sessionType session',
  async ({ backupWifiOnly, sessionType }) => {
    const server = new FakeBackupServer({ backupWifiOnly });
    const { services, store, addClip } = await createBackupFixture(server);
    await addClip();

    services.uploadQueue.start();
    await advanceSeconds(1);

    expect(store.uploads).toMatchObject([{ sessionType }]);
  },
);
