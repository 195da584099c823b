import { postUnreadNotifications } from './notifications/postUnreadNotifications';
import { reportUnexpectedError } from './reportUnexpectedError';
import type { ServiceContainer } from './serviceContainer';

/** One background run. Uploads go last, because they can use all the time that the system grants. */
export async function runBackgroundTask(
  container: ServiceContainer,
  signal: AbortSignal,
): Promise<void> {
  const { user, status } = (await container.loadAppServices()).authStore.getState();
  if (!user || status !== 'signedIn') return container.device.backgroundTask.unregister();

  const services = await container.loadAccountServices(user);
  // A suspended process receives no network events.
  services.connectivityStore.setState(await services.device.network.getStatus());
  await postUnreadNotifications(services).catch((error: unknown) =>
    reportUnexpectedError(services.crashReporter, error),
  );
  await services.sync.syncAccount();
  await services.uploadQueue.runInBackground(signal);
}
