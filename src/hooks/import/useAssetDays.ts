import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listLinkedAssetIds } from '@/src/db/repositories/localVideoRepository';
import { PHOTO_LIBRARY_QUERY_KEY } from '@/src/hooks/import/usePhotoAccess';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { useAppServices } from '@/src/hooks/useServices';
import { type AssetDay, groupAssetsByDay, loadAssetPage } from '@/src/services/import/assetDays';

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
    queryFn: ({ pageParam }) => loadAssetPage(photoLibrary, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    networkMode: 'always',
    gcTime: 0,
  });
  const { data, hasNextPage, isFetching } = assetQuery;
  const assets = useMemo(() => data?.pages.flatMap((page) => page.assets), [data]);

  const importedQuery = useLibraryQuery(
    ['importedAssetIds', assetQuery.dataUpdatedAt],
    (database) => listLinkedAssetIds(database, assets?.map(({ id }) => id) ?? []),
    { enabled: assets !== undefined, placeholderData: keepPreviousData },
  );
  const importedIds = importedQuery.data;

  const days = useMemo(
    () => assets && importedIds && groupAssetsByDay(assets, new Set(importedIds)),
    [assets, importedIds],
  );

  return {
    days,
    isError: assetQuery.isError || importedQuery.isError,
    retry: assetQuery.refetch,
    loadMore() {
      if (hasNextPage && !isFetching) void assetQuery.fetchNextPage();
    },
  };
}
