import { hasLocalOnlyData } from '@/src/db/repositories/backupRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';

/** Returns false without querying unless `isEnabled`. */
export function useHasLocalOnlyData({ isEnabled }: { isEnabled: boolean }): boolean {
  const query = useLibraryQuery(['hasLocalOnlyData'], hasLocalOnlyData, { enabled: isEnabled });
  return isEnabled && query.data === true;
}
