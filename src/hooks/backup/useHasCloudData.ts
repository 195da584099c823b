import { hasCloudData } from '@/src/db/repositories/backupRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';

/** Returns undefined while loading. */
export function useHasCloudData(): boolean | undefined {
  return useLibraryQuery(['hasCloudData'], hasCloudData).data;
}
