import type { ApiClient } from '@/src/api/client';
import type { ApiError } from '@/src/api/errors';
import type { Database } from '@/src/db/connection';
import type { ProfileService } from '@/src/services/account/profileService';
import type { FileCleanupDevice } from '@/src/services/library/deleteOrphanedFiles';
import type { EntityReference } from '@/src/types/outbox';

export interface SyncEngineDependencies {
  api: ApiClient;
  database: Database;
  device: FileCleanupDevice;
  profile: Pick<ProfileService, 'syncProfile'>;
  /** Whether this device may send rows that the server lacks. */
  isBackupActive(): boolean;
}

export interface DeferredRow extends EntityReference {
  /** The server's failure on this row, or on a row that it depends on. */
  error: ApiError;
}

/** What the steps of one engine share. The engine runs one step at a time. */
export interface SyncContext extends SyncEngineDependencies {
  /** The id of each merged clip, mapped to the id that replaced it. */
  mergedClipIds: Map<string, string>;
  /** Why the server refused to create a row, by row id. Backup skips it until the next launch. */
  rejectedCreations: Map<string, ApiError>;
  /** The rows whose entries wait for the next exchange. */
  deferredRows: DeferredRow[];
}
