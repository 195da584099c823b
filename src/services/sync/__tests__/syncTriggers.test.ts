import { EventEmitter } from 'node:events';
import { createStore } from 'zustand';

import { NetworkError } from '@/src/api/errors';
import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { startSyncTriggers, type SyncTriggerSources } from '@/src/services/sync/syncTriggers';

async function startTriggers() {
  const events = new EventEmitter();
  const sources = {
    database: await createTestDatabase(),
    realtime: {
      subscribe(type: string, listener: () => void) {
        events.on(type, listener);
        return () => events.off(type, listener);
      },
    },
    appStateStore: createStore(() => ({ isForeground: true })),
    connectivityStore: createStore(() => ({ isOnline: true })),
    preferencesStore: createStore(() => ({})),
    profileStore: createStore(() => ({ profile: { backupEnabled: false } })),
    crashReporter: { reportError: jest.fn() },
  };
  const actions = {
    syncAccount: jest.fn(),
    syncLibrary: jest.fn(),
    syncProfile: jest.fn(),
    hasUnsentChanges: jest.fn(),
  };
  jest.useFakeTimers();
  const stopTriggers = startSyncTriggers(sources as unknown as SyncTriggerSources, actions);
  await jest.advanceTimersByTimeAsync(1000);
  return { ...sources, ...actions, events, stopTriggers };
}

type Triggers = Awaited<ReturnType<typeof startTriggers>>;
type TriggerCase = [string, (triggers: Triggers) => unknown];

afterEach(() => jest.useRealTimers());

it('syncs the account at launch', async () => {
  const { syncAccount } = await startTriggers();

  expect(syncAccount).toHaveBeenCalledTimes(1);
});

it.each<TriggerCase>([
  ['foregrounding', ({ appStateStore }) => appStateStore.setState({ isForeground: true })],
  ['a network change', ({ connectivityStore }) => connectivityStore.setState({ isOnline: true })],
  ['a WebSocket reconnection', ({ events }) => events.emit('ready')],
  ['a minute without events', () => jest.advanceTimersByTimeAsync(60_000)],
])('syncs the account again after %s', async (_name, fireTrigger) => {
  const triggers = await startTriggers();

  await fireTrigger(triggers);

  expect(triggers.syncAccount).toHaveBeenCalledTimes(2);
});

it.each<TriggerCase>([
  ['a local edit', ({ database }) => insertTestClip(database)],
  [
    'enabling backup',
    ({ profileStore }) => profileStore.setState({ profile: { backupEnabled: true } }),
  ],
])('sends unsent changes after %s', async (_name, fireTrigger) => {
  const triggers = await startTriggers();
  triggers.hasUnsentChanges.mockResolvedValueOnce(true);

  await fireTrigger(triggers);
  await jest.advanceTimersByTimeAsync(1000);

  expect(triggers.syncLibrary).toHaveBeenCalledTimes(1);
});

it.each<TriggerCase>([
  ['an edit that stays local', ({ database }) => insertTestClip(database)],
  ['an event for an applied revision', ({ events }) => events.emit('sync', { revision: 0 })],
])('makes no request after %s', async (_name, fireTrigger) => {
  const triggers = await startTriggers();

  await fireTrigger(triggers);
  await jest.advanceTimersByTimeAsync(1000);

  expect(triggers.syncLibrary).not.toHaveBeenCalled();
});

it('syncs a profile change from another device during a long run', async () => {
  const { events, syncLibrary, syncProfile } = await startTriggers();
  syncLibrary.mockReturnValue(new Promise(() => {}));
  events.emit('sync', { revision: 1 });
  await jest.advanceTimersByTimeAsync(1000);

  events.emit('accountChanged');

  expect(syncProfile).toHaveBeenCalledTimes(1);
});

it('coalesces a burst of events into two runs', async () => {
  const { events, syncLibrary } = await startTriggers();

  for (let revision = 1; revision <= 50; revision += 1) events.emit('sync', { revision });
  await jest.advanceTimersByTimeAsync(5000);

  expect(syncLibrary).toHaveBeenCalledTimes(2);
});

it('continues while a run leaves unsent changes', async () => {
  const { database, hasUnsentChanges, syncLibrary } = await startTriggers();
  hasUnsentChanges.mockImplementation(async () => syncLibrary.mock.calls.length < 3);

  await insertTestClip(database);
  await jest.advanceTimersByTimeAsync(5000);

  expect(syncLibrary).toHaveBeenCalledTimes(3);
});

it('retries until a run succeeds', async () => {
  const { events, syncLibrary } = await startTriggers();
  const error = new NetworkError('GET request failed');
  syncLibrary.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  events.emit('sync', { revision: 1 });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(syncLibrary).toHaveBeenCalledTimes(3);
});

it.each<TriggerCase>([
  ['offline', ({ connectivityStore }) => connectivityStore.setState({ isOnline: false })],
  ['stopped', ({ stopTriggers }) => stopTriggers()],
])('does not sync while %s', async (_name, changeState) => {
  const triggers = await startTriggers();

  changeState(triggers);
  triggers.events.emit('ready');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(triggers.syncAccount).toHaveBeenCalledTimes(1);
});
