import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Queryable } from '@/src/db/connection';

import { useAccountServices } from './useServices';

/** The first element of the key of every query that reads SQLite. Each write refetches them. */
export const LIBRARY_QUERY_KEY = 'library';

/** `key` must contain every value that `readData` depends on. */
export function useLibraryQuery<Data>(
  key: QueryKey,
  readData: (database: Queryable) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { database } = useAccountServices();
  return useQuery({
    ...options,
    queryKey: [LIBRARY_QUERY_KEY, ...key],
    queryFn: () => readData(database),
  });
}

/**
 * Defers its refetch while the screen is covered or in a hidden tab, since all queries share one
 * connection. The screen regains focus with stale data, so no form may start from it.
 */
export function useFocusedLibraryQuery<Data>(
  key: QueryKey,
  readData: (database: Queryable) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn' | 'enabled'>,
): UseQueryResult<Data> {
  return useLibraryQuery(key, readData, { ...options, enabled: useIsFocused() });
}
