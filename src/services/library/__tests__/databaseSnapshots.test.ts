import { createStore } from 'zustand';

import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { startDatabaseSnapshots } from '@/src/services/library/databaseSnapshots';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startSnapshots() {
  const database = { ...(await createTestDatabase()), saveSnapshot: jest.fn(async () => {}) };
  const appStateStore = createStore(() => ({ isForeground: true }));
  startDatabaseSnapshots({ database, appStateStore, crashReporter: { reportError: jest.fn() } });
  async function cycleAppState() {
    appStateStore.setState({ isForeground: false });
    appStateStore.setState({ isForeground: true });
  }
  return { database, cycleAppState };
}

it.each([
  [4, 0],
  [5, 1],
  [60, 1],
])(
  '%i minutes after a change in the foreground, the snapshot count is %i',
  async (elapsedMinutes, expectedCount) => {
    const { database } = await startSnapshots();

    await insertTestClip(database);
    await jest.advanceTimersByTimeAsync(elapsedMinutes * 60_000);

    expect(database.saveSnapshot).toHaveBeenCalledTimes(expectedCount);
  },
);

it('saves no second snapshot of an unchanged database', async () => {
  const { database, cycleAppState } = await startSnapshots();
  await cycleAppState();

  await cycleAppState();

  expect(database.saveSnapshot).toHaveBeenCalledTimes(1);
});

it('saves a second snapshot after a change', async () => {
  const { database, cycleAppState } = await startSnapshots();
  await cycleAppState();

  await insertTestClip(database);
  await cycleAppState();

  expect(database.saveSnapshot).toHaveBeenCalledTimes(2);
});

it('retries a failed snapshot', async () => {
  const { database, cycleAppState } = await startSnapshots();
  database.saveSnapshot.mockRejectedValueOnce(new Error('database or disk is full'));

  await cycleAppState();
  await cycleAppState();

  expect(database.saveSnapshot).toHaveBeenCalledTimes(2);
});
