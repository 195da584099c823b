import { useIsFocused } from '@react-navigation/native';
import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listPageClips } from '@/src/db/repositories/clipPageRepository';
import { LIBRARY_QUERY_KEY } from '@/src/hooks/useLibraryQuery';
import { useAccountServices } from '@/src/hooks/useServices';
import type { ClipPage } from '@/src/types/clipGrid';
import type { Clip } from '@/src/types/library';

/** A page waits for its screen's focus, as `useFocusedLibraryQuery` does. */
function usePageQueryFactory(): (page: ClipPage) => UseQueryOptions<Clip[]> {
  const { database } = useAccountServices();
  const isFocused = useIsFocused();
  return (page) => ({
    queryKey: [LIBRARY_QUERY_KEY, 'clipPage', page],
    queryFn: () => listPageClips(database, page),
    enabled: isFocused,
  });
}

/**
 * The cache drops a page when its last observer unmounts. That bounds both the memory and the
 * number of pages that a write refetches, however far the list has scrolled.
 */
export function useClipPage(page: ClipPage): UseQueryResult<Clip[]> {
  const createPageQuery = usePageQueryFactory();
  return useQuery(createPageQuery(page));
}

/** Keeps `pages` loaded without rendering on their changes, so that a row mounts with its clips. */
export function usePreloadedClipPages(pages: readonly ClipPage[]): void {
  const createPageQuery = usePageQueryFactory();
  useQueries({
    queries: pages.map((page) => ({ ...createPageQuery(page), notifyOnChangeProps: [] })),
  });
}
