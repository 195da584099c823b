import { type ApiClient, unwrapResponse } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';
import { countCloudOnlyClips } from '@/src/db/repositories/backupRepository';
import { detachLibraryFromServer } from '@/src/db/repositories/sync/syncStateRepository';
import type { ProfileService } from '@/src/services/account/profileService';
import { pullCommandResult, type CommandDependencies } from '@/src/services/sync/pullCommandResult';

interface CloudCopyDependencies extends CommandDependencies {
  api: ApiClient;
  profile: Pick<ProfileService, 'updateProfile'>;
}

interface RemovalImpact {
  cloudOnlyCount: number;
  sharedCount: number;
}

export async function fetchStorageUsage(api: ApiClient): Promise<Schemas['StorageUsage']> {
  return unwrapResponse(await api.GET('/account/storage'));
}

/** Pulls first, so that the counts include clips that another device has just backed up. */
export async function getRemovalImpact({
  api,
  database,
  sync,
}: CloudCopyDependencies): Promise<RemovalImpact> {
  const [usage] = await Promise.all([fetchStorageUsage(api), sync.pullChanges()]);
  return {
    cloudOnlyCount: await countCloudOnlyClips(database),
    sharedCount: usage.sharedClipCount,
  };
}

export async function removeCloudCopies(dependencies: CloudCopyDependencies): Promise<void> {
  const { api, profile, sync } = dependencies;
  // Backup stops first, and the pull waits for the row in flight, so that none survives the removal.
  profile.updateProfile({ backupEnabled: false });
  await sync.pullChanges();
  unwrapResponse(await api.DELETE('/account/cloud-copies'));
  await pullCommandResult(dependencies, detachLibraryFromServer);
}
