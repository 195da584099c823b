import { useCallback, useEffect, useState } from 'react';

import type { FeedQuery } from './useFeed';

/**
 * Returns the function that requests the page after the loaded items. The request waits for a
 * running refetch, which `fetchNextPage` would cancel.
 */
export function useNextPageRequest(feed: FeedQuery): () => void {
  const { data: items, hasNextPage, fetchStatus, isError, fetchNextPage } = feed;
  const itemCount = items?.length ?? 0;
  const [requestedItemCount, setRequestedItemCount] = useState(1);
  const shouldFetch =
    itemCount < requestedItemCount && hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return useCallback(() => setRequestedItemCount(itemCount + 1), [itemCount]);
}
