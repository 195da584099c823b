import type { Schemas } from '@/src/api/types';
import { runBackgroundTask } from '@/src/services/backgroundTask';
import {
  advanceSeconds,
  createBackupFixture,
} from '@/src/services/backup/__tests__/support/backupFixture';

const NOTIFICATION: Schemas['Notification'] = {
  id: 'notification-1',
  actorId: 'user-2',
  actorName: 'Maya',
  clipId: 'clip-1',
  reactionKind: 'fire',
  createdAt: '2026-03-14T18:00:00Z',
  readAt: null,
};

beforeEach(() => jest.useFakeTimers());

async function createBackgroundFixture() {
  const fixture = await createBackupFixture();
  fixture.services.appStateStore.setState({ isForeground: false });
  fixture.device.controls.setState({ notificationPermission: 'granted' });
  const controller = new AbortController();
  const runTask = () => runBackgroundTask(fixture.container, controller.signal);
  return { ...fixture, controller, runTask };
}

test('a run uploads the clips that wait', async () => {
  const { addClip, getClip, runTask } = await createBackgroundFixture();
  const clipId = await addClip();

  await runTask();

  expect((await getClip(clipId))?.backupState).toBe('backedUp');
});

test('a run uploads nothing after another device turned backup off', async () => {
  const { server, store, addClip, runTask } = await createBackgroundFixture();
  await addClip();
  server.profile.backupEnabled = false;

  await runTask();

  expect(store.uploads).toEqual([]);
});

test('an expired run returns its clip to the queue', async () => {
  const { controller, store, addClip, getClip, runTask } = await createBackgroundFixture();
  store.getBehavior.mockReturnValue('hang');
  const clipId = await addClip();
  const run = runTask();
  await advanceSeconds(1);

  controller.abort();
  await run;

  expect((await getClip(clipId))?.backupState).toBe('queued');
});

test('each unread notification is posted once', async () => {
  const { device, server, runTask } = await createBackgroundFixture();
  const showNotification = jest.spyOn(device.notifications, 'showNotification');
  server.notifications = [
    NOTIFICATION,
    { ...NOTIFICATION, id: 'read', readAt: '2026-03-14T19:00:00Z' },
  ];

  await runTask();
  await runTask();

  expect(showNotification.mock.calls).toEqual([
    [
      {
        id: 'notification-1',
        clipId: 'clip-1',
        title: 'Maya reacted to your PR',
        body: '🔥 on your lift',
      },
    ],
  ]);
});

test('a run after sign-out unregisters the task', async () => {
  const { device, services, runTask } = await createBackgroundFixture();
  await device.backgroundTask.register();
  await services.auth.signOut();

  await runTask();

  expect(device.controls.getState().isBackgroundTaskRegistered).toBe(false);
});

test('a run uploads nothing if the phone left Wi-Fi while the app was suspended', async () => {
  const { device, store, addClip, runTask } = await createBackgroundFixture();
  jest.spyOn(device.network, 'getStatus').mockResolvedValue({ isOnline: true, isUnmetered: false });
  await addClip();

  await runTask();

  expect(store.uploads).toEqual([]);
});
