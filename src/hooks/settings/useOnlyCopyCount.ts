import { useStore } from 'zustand';

import { countOnlyCopyClips } from '@/src/db/repositories/selectionRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { useAccountServices } from '@/src/hooks/useServices';

/** Counts the videos of which the app or the cloud may hold the only copy. */
export function useOnlyCopyCount(): number | 'unknown' {
  const { isRestoring } = useStore(useAccountServices().sync.statusStore);
  const { data: count = 0, isError } = useLibraryQuery(['onlyCopyCount'], countOnlyCopyClips);
  // During the first sync, the cloud has clips that this device has not seen yet.
  return isError || isRestoring ? 'unknown' : count;
}
