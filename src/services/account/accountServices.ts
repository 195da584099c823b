import { createApiClient, type ApiClient, type TokenProvider } from '@/src/api/client';
import { createRealtimeClient, type RealtimeClient } from '@/src/api/realtimeClient';
import type { Profile } from '@/src/api/types';
import { openAccountDatabase } from '@/src/db/accountDatabase';
import type { RecoverableDatabase } from '@/src/db/recovery';
import type { AppServices } from '@/src/services/appServices';
import { createTokenProvider } from '@/src/services/auth/tokenProvider';
import { createPosterService, type PosterService } from '@/src/services/backup/posterService';
import { createUploadQueue, type UploadQueue } from '@/src/services/backup/uploadQueue';
import { createImportService, type ImportService } from '@/src/services/import/importService';
import { startDatabaseSnapshots } from '@/src/services/library/databaseSnapshots';
import { startReminderService } from '@/src/services/notifications/reminderService';
import { createSyncService, type SyncService } from '@/src/services/sync/syncService';
import { loadPreferencesStore, type PreferencesStore } from '@/src/store/preferencesStore';
import { loadProfileStore, type ProfileStore } from '@/src/store/profileStore';
import { combineCleanups } from '@/src/utils/combineCleanups';

import { createAccountStorage, type AccountStorage } from './accountStorage';
import { configureCrashReporting } from './crashReporting';
import { createProfileService, type ProfileService } from './profileService';

/** The services of one signed-in user. Nothing in it is shared with another user of the device. */
export interface AccountServices extends AppServices {
  userId: string;
  api: ApiClient;
  tokens: TokenProvider;
  database: RecoverableDatabase;
  storage: AccountStorage;
  preferencesStore: PreferencesStore;
  profileStore: ProfileStore;
  profile: ProfileService;
  realtime: RealtimeClient;
  sync: SyncService;
  uploadQueue: UploadQueue;
  posters: PosterService;
  videoImport: ImportService;
}

export async function createAccountServices(
  app: AppServices,
  user: Profile,
): Promise<AccountServices> {
  const userId = user.id;
  const storage = createAccountStorage(userId);
  const preferencesStore = await loadPreferencesStore(storage);
  // First, so that the opt-out covers a failure to open the database.
  configureCrashReporting({ ...app, userId, preferencesStore });
  const [database, profileStore] = await Promise.all([
    openAccountDatabase(userId),
    loadProfileStore(storage, user),
  ]);
  const tokens = createTokenProvider(app, userId);
  const api = createApiClient(app.serverUrl, tokens);
  const core = { ...app, userId, api, tokens, database, storage, preferencesStore, profileStore };

  const profile = createProfileService(core);
  const realtime = createRealtimeClient(core);
  const sync = createSyncService({ ...core, profile, realtime });
  return {
    ...core,
    profile,
    realtime,
    sync,
    uploadQueue: createUploadQueue({ ...core, sync }),
    posters: createPosterService(core),
    videoImport: createImportService(core),
  };
}

/** Starts the services that need no valid tokens, and returns the function that stops them. */
export function startLocalServices(services: AccountServices): () => void {
  return combineCleanups([startReminderService(services), startDatabaseSnapshots(services)]);
}

/** Starts the services that talk to the server, and returns the function that stops them. */
export function startNetworkServices(services: AccountServices): () => void {
  const { sync, realtime, uploadQueue, posters } = services;
  return combineCleanups([sync, realtime, uploadQueue, posters].map((service) => service.start()));
}
