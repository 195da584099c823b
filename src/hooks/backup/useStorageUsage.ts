import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/src/api/types';
import { countBackedUpClips } from '@/src/db/repositories/backupRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { useAccountServices } from '@/src/hooks/useServices';
import { fetchStorageUsage } from '@/src/services/backup/cloudCopies';

/** Refetches whenever the number of backed-up clips changes. */
export function useStorageUsage(): UseQueryResult<Schemas['StorageUsage']> {
  const { api } = useAccountServices();
  const { data: clipCount } = useLibraryQuery(['backedUpClipCount'], countBackedUpClips);
  return useQuery({
    queryKey: ['storageUsage', clipCount],
    queryFn: () => fetchStorageUsage(api),
    enabled: clipCount !== undefined,
    placeholderData: keepPreviousData,
  });
}
