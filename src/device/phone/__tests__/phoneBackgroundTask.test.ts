import * as ExpoBackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskHandler } from '@/src/device/backgroundTask';
import { defineBackgroundTask, phoneBackgroundTask } from '@/src/device/phone/phoneBackgroundTask';

import { PLATFORMS, resetNativeState } from './support/nativeState';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.useFakeTimers();

function runTask(handler: BackgroundTaskHandler) {
  defineBackgroundTask(handler, jest.fn());
  return jest.mocked(defineTask).mock.calls[0]![1]({} as never);
}

function waitForAbort(signal: AbortSignal) {
  return new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve()));
}

describe.each(PLATFORMS)('background task on %s', (platform) => {
  beforeEach(() => resetNativeState(platform));

  it('requests a run every 15 minutes', async () => {
    await phoneBackgroundTask.register();
    expect(ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalledWith('liftreel-background-sync', {
      minimumInterval: 15,
    });
  });

  it('reports a failed run to the system', async () => {
    expect(await runTask(() => Promise.reject(new Error('Sync failed')))).toBe('failed');
  });
});

it('ends a run when iOS announces its expiration', async () => {
  resetNativeState('ios');
  const result = runTask(waitForAbort);
  jest.mocked(ExpoBackgroundTask.addExpirationListener).mock.calls[0]![0]();
  expect(await result).toBe('success');
});

it("ends a run before Android's ten-minute limit", async () => {
  resetNativeState('android');
  const result = runTask(waitForAbort);
  jest.advanceTimersByTime(9 * 60_000);
  expect(await result).toBe('success');
});
