import * as ExpoBackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { BackgroundTask, BackgroundTaskHandler } from '@/src/device/backgroundTask';

const TASK_NAME = 'liftreel-background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;
/** Android ends a run after ten minutes, without notice. */
const RUN_TIMEOUT_MS = 9 * 60_000;

export const phoneBackgroundTask: BackgroundTask = {
  register: () =>
    ExpoBackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => ExpoBackgroundTask.unregisterTaskAsync(TASK_NAME),
};

/** Call it at module scope in the entry point, because a background launch mounts no component. */
export function defineBackgroundTask(
  handler: BackgroundTaskHandler,
  onError: (error: unknown) => void,
): void {
  defineTask(TASK_NAME, async () => {
    const abortController = new AbortController();
    const abortRun = (): void => abortController.abort();
    const timer = setTimeout(abortRun, RUN_TIMEOUT_MS);
    const expiration =
      Platform.OS === 'ios' ? ExpoBackgroundTask.addExpirationListener(abortRun) : null;
    try {
      await handler(abortController.signal);
      return ExpoBackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      onError(error);
      return ExpoBackgroundTask.BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(timer);
      expiration?.remove();
    }
  });
}
