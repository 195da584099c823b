import { advanceSeconds, createBackupFixture } from './support/backupFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** A phone that has synced with backup on, and has one clip that the server lacks. */
async function createFixture() {
  const fixture = await createBackupFixture();
  const { sync, uploadQueue } = fixture.services;
  await sync.syncAccount();
  await fixture.addClip({ note: 'Private' });
  async function launchApp() {
    sync.start();
    uploadQueue.start();
    await advanceSeconds(5);
  }
  return { ...fixture, launchApp };
}

test('a launch sends no clip after another device turned backup off', async () => {
  const { server, launchApp } = await createFixture();
  server.profile.backupEnabled = false;
  server.latencyMs = 100;

  await launchApp();

  expect(server.clips.size).toBe(0);
});

test('a launch sends no clip after another device removed the cloud copies', async () => {
  const { server, launchApp } = await createFixture();
  server.removeCloudCopies();
  server.latencyMs = 100;

  await launchApp();

  expect(server.clips.size).toBe(0);
});
