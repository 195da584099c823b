import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listLinkedAssetIds } from '@/src/db/repositories/localVideoRepository';
import { PHOTO_LIBRARY_QUERY_KEY } from '@/src/hooks/import/usePhotoAccess';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { useAppServices } from '@/src/hooks/useServices';
import { type AssetDay, groupAssetsByDay } from '@/src/services/import/assetDays';

const PAGE_SIZE = 300;

interface AssetDays {
  /** Undefined while loading. */
  days: AssetDay[] | undefined;
  isError: boolean;
  retry: () => unknown;
  loadMore: () => void;
}

/** Pages through the photo library's videos. Requires full or limited access. */
export function useAssetDays(): AssetDays {
  const { photoLibrary } = useAppServices().device;
  const assetQuery = useInfiniteQuery({
    queryKey: [PHOTO_LIBRARY_QUERY_KEY, 'assets'],
    queryFn: ({ pageParam }) => photoLibrary.listAssets({ offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    networkMode: 'always',
    gcTime: 0,
  });
  const { data, hasNextPage, isFetching } = assetQuery;

  const importedQuery = useLibraryQuery(
    ['importedAssetIds', assetQuery.dataUpdatedAt],
    (database) => listLinkedAssetIds(database, data?.pages.flat().map(({ id }) => id) ?? []),
    { enabled: data !== undefined, placeholderData: keepPreviousData },
  );
  const importedIds = importedQuery.data;

  const days = useMemo(() => {
    if (!data || !importedIds) return undefined;
    const loadedDays = groupAssetsByDay(data.pages.flat(), new Set(importedIds));
    // The last day may continue on the next page, and "Select all" would miss that part.
    return hasNextPage && loadedDays.length > 1 ? loadedDays.slice(0, -1) : loadedDays;
  }, [data, importedIds, hasNextPage]);

  return {
    days,
    isError: assetQuery.isError || importedQuery.isError,
    retry: assetQuery.refetch,
    loadMore() {
      if (hasNextPage && !isFetching) void assetQuery.fetchNextPage();
    },
  };
}
