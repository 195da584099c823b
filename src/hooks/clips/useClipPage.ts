import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Queryable } from '@/src/db/connection';
import { listPageClips } from '@/src/db/repositories/clipPageRepository';
import { LIBRARY_QUERY_KEY } from '@/src/hooks/useLibraryQuery';
import { useAccountServices } from '@/src/hooks/useServices';
import type { ClipPage } from '@/src/types/clipGrid';
import type { Clip } from '@/src/types/library';

function createPageQuery(database: Queryable, page: ClipPage): UseQueryOptions<Clip[]> {
  return {
    queryKey: [LIBRARY_QUERY_KEY, 'clipPage', page],
    queryFn: () => listPageClips(database, page),
  };
}

/**
 * The cache drops a page when its last observer unmounts. That bounds both the memory and the
 * number of pages that a write refetches, however far the list has scrolled.
 */
export function useClipPage(page: ClipPage): UseQueryResult<Clip[]> {
  const { database } = useAccountServices();
  return useQuery(createPageQuery(database, page));
}

/** Keeps `pages` loaded without rendering on their changes, so that a row mounts with its clips. */
export function usePreloadedClipPages(pages: readonly ClipPage[]): void {
  const { database } = useAccountServices();
  useQueries({
    queries: pages.map((page) => ({ ...createPageQuery(database, page), notifyOnChangeProps: [] })),
  });
}
