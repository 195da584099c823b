import type { ApiClient } from '@/src/api/client';
import type { Database } from '@/src/db/connection';
import type { DeviceAdapters } from '@/src/device/adapters';
import type { SyncService } from '@/src/services/sync/syncService';
import type { AppStateStore } from '@/src/store/appStateStore';
import type { AuthStore } from '@/src/store/authStore';
import type { ConnectivityStore } from '@/src/store/connectivityStore';
import type { PreferencesStore } from '@/src/store/preferencesStore';
import type { ProfileStore } from '@/src/store/profileStore';

export interface UploadDependencies {
  userId: string;
  api: ApiClient;
  database: Database;
  device: DeviceAdapters;
  sync: Pick<SyncService, 'publishClipForUpload'>;
  appStateStore: AppStateStore;
  authStore: AuthStore;
  connectivityStore: ConnectivityStore;
  preferencesStore: PreferencesStore;
  profileStore: ProfileStore;
}
