import type { Database } from '@/src/db/connection';
import type { DeviceAdapters } from '@/src/device/adapters';

export interface ImportDependencies {
  userId: string;
  database: Database;
  device: Pick<DeviceAdapters, 'photoLibrary' | 'fileStorage' | 'crashReporter'>;
}
