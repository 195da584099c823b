import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPublicApiClient, type ApiClient } from '@/src/api/client';
import type { DeviceAdapters } from '@/src/device/adapters';
import type { CrashReporter } from '@/src/device/crashReporter';
import { createAppStateStore, type AppStateStore } from '@/src/store/appStateStore';
import { loadAuthStore, type AuthStore } from '@/src/store/authStore';
import { createConnectivityStore, type ConnectivityStore } from '@/src/store/connectivityStore';

import { resumeAccountErasure } from './account/accountErasure';
import { createAuthService, type AuthService } from './auth/authService';
import { createTokenStorage, type TokenStorage } from './auth/tokenStorage';

/** What an entry point passes in. */
export interface AppEnvironment {
  device: DeviceAdapters;
  serverUrl: string;
}

/** The services that exist whether or not a user is signed in. */
export interface AppServices extends AppEnvironment {
  publicApi: ApiClient;
  auth: AuthService;
  authStore: AuthStore;
  tokenStorage: TokenStorage;
  appStateStore: AppStateStore;
  connectivityStore: ConnectivityStore;
  crashReporter: CrashReporter;
}

export async function createAppServices(environment: AppEnvironment): Promise<AppServices> {
  const { crashReporter, network, notifications, secureStorage } = environment.device;
  const publicApi = createPublicApiClient(environment.serverUrl);
  const tokenStorage = createTokenStorage(secureStorage);
  const [authStore, connectivityStore] = await Promise.all([
    loadAuthStore(AsyncStorage),
    createConnectivityStore(network),
  ]);
  // iOS keeps the tokens through a reinstallation, and a kill during sign-out keeps the reminder.
  if (!authStore.getState().user) {
    await tokenStorage.updateTokens(() => null);
    await notifications.cancelWeeklyReminder();
  }

  const services: AppServices = {
    ...environment,
    publicApi,
    auth: createAuthService({ publicApi, tokenStorage, authStore, crashReporter }),
    authStore,
    tokenStorage,
    appStateStore: createAppStateStore(),
    connectivityStore,
    crashReporter,
  };
  await resumeAccountErasure(services).catch((error: unknown) => crashReporter.reportError(error));
  return services;
}
