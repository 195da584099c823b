import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { countMatchingClips } from '@/src/db/repositories/searchRepository';
import { usePreloadedClipPages } from '@/src/hooks/clips/useClipPage';
import { useFocusedLibraryQuery } from '@/src/hooks/useLibraryQuery';
import type { ClipGridData } from '@/src/types/clipGrid';
import type { SearchFilters } from '@/src/types/search';
import { buildClipGridRows, CLIPS_PER_PAGE } from '@/src/utils/clipGridRows';

const CLIP_LIMIT_INCREMENT = 10 * CLIPS_PER_PAGE;

export interface SearchResults extends ClipGridData {
  clipCount: number;
  /** The filters that produced `rows`. They lag behind the argument while a search runs. */
  filters: SearchFilters;
}

export function useSearchResults(filters: SearchFilters): SearchResults {
  const [clipLimit, setClipLimit] = useState(CLIP_LIMIT_INCREMENT);
  // Loads beside the count, so that new results replace the old ones without placeholders.
  usePreloadedClipPages([
    { source: { kind: 'search', filters }, offset: 0, limit: CLIPS_PER_PAGE },
  ]);
  const { data, status, refetch } = useFocusedLibraryQuery(
    ['searchCount', filters],
    async (database) => ({ filters, clipCount: await countMatchingClips(database, filters) }),
    { placeholderData: keepPreviousData },
  );

  const rows = useMemo(() => {
    if (!data) return [];
    return buildClipGridRows([
      {
        source: { kind: 'search', filters: data.filters },
        clipCount: Math.min(data.clipCount, clipLimit),
      },
    ]);
  }, [data, clipLimit]);

  const clipCount = data?.clipCount ?? 0;
  return {
    rows,
    status,
    refetch,
    clipCount,
    filters: data?.filters ?? filters,
    loadMoreRows() {
      if (clipLimit < clipCount) setClipLimit(clipLimit + CLIP_LIMIT_INCREMENT);
    },
  };
}
