import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { unwrapResponse } from '@/src/api/client';
import { useAccountServices } from '@/src/hooks/useServices';
import { flattenFeedPages } from '@/src/services/social/feedItems';
import { socialKeys } from '@/src/services/social/queryKeys';
import type { FeedItem, SharedCollectionDetail } from '@/src/services/social/types';

export type FeedQuery = UseInfiniteQueryResult<FeedItem[]>;

/** What all friends have shared, or only the friend `ownerId`, newest first. */
export function useFeed(ownerId?: string): FeedQuery {
  const { api } = useAccountServices();

  return useInfiniteQuery({
    queryKey: [...socialKeys.feeds, { ownerId }],
    queryFn: async ({ pageParam: cursor }) =>
      unwrapResponse(await api.GET('/feed', { params: { query: { cursor, ownerId } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenFeedPages,
    meta: { isPersisted: true },
  });
}

/** The data is null once the collection is no longer shared with this user. */
export function useSharedCollection(
  collectionId: string,
): UseQueryResult<SharedCollectionDetail | null> {
  const { api } = useAccountServices();

  return useQuery({
    queryKey: [...socialKeys.collections, collectionId],
    async queryFn() {
      const result = await api.GET('/shared-collections/{id}', {
        params: { path: { id: collectionId } },
      });
      return result.response.status === 403 ? null : unwrapResponse(result);
    },
  });
}
