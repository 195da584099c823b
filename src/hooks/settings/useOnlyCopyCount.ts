import { useStore } from 'zustand';

import type { Queryable } from '@/src/db/connection';
import { countOnlyCopyClips } from '@/src/db/repositories/selectionRepository';
import { getSyncState } from '@/src/db/repositories/sync/syncStateRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { useAccountServices } from '@/src/hooks/useServices';

type OnlyCopyCount = number | 'unknown';

async function readOnlyCopyCount(database: Queryable): Promise<OnlyCopyCount> {
  const { hasCompletedPull } = await getSyncState(database);
  const count = await countOnlyCopyClips(database);
  return count === 0 && !hasCompletedPull ? 'unknown' : count;
}

/**
 * Counts the videos of which the app or the cloud may hold the only copy. Until the first pull has
 * completed, the cloud can have clips that this device has not seen.
 */
export function useOnlyCopyCount(): OnlyCopyCount {
  const { isRestoring } = useStore(useAccountServices().sync.statusStore);
  const { data: count = 0, isError } = useLibraryQuery(['onlyCopyCount'], readOnlyCopyCount);
  return isError || isRestoring ? 'unknown' : count;
}
