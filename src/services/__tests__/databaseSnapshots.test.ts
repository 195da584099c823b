import { createStore } from 'zustand';

import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { startDatabaseSnapshots } from '@/src/services/databaseSnapshots';

async function startSnapshots() {
  const database = { ...(await createTestDatabase()), saveSnapshot: jest.fn(async () => {}) };
  const appStateStore = createStore(() => ({ isForeground: true }));
  startDatabaseSnapshots({ database, appStateStore, crashReporter: { reportError: jest.fn() } });
  async function switchAwayAndBack() {
    appStateStore.setState({ isForeground: false });
    appStateStore.setState({ isForeground: true });
  }
  return { database, switchAwayAndBack };
}

it('saves no snapshot in the foreground', async () => {
  const { database } = await startSnapshots();

  await insertTestClip(database);

  expect(database.saveSnapshot).not.toHaveBeenCalled();
});

it('saves another snapshot only after a change', async () => {
  const { database, switchAwayAndBack } = await startSnapshots();

  await switchAwayAndBack();
  await switchAwayAndBack();
  expect(database.saveSnapshot).toHaveBeenCalledTimes(1);

  await insertTestClip(database);
  await switchAwayAndBack();
  expect(database.saveSnapshot).toHaveBeenCalledTimes(2);
});

it('retries a failed snapshot', async () => {
  const { database, switchAwayAndBack } = await startSnapshots();
  database.saveSnapshot.mockRejectedValueOnce(new Error('database or disk is full'));

  await switchAwayAndBack();
  await switchAwayAndBack();

  expect(database.saveSnapshot).toHaveBeenCalledTimes(2);
});
