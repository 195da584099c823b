import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { updateClips } from '@/src/db/repositories/clipRepository';
import { listCommonTagIds, summarizeClips } from '@/src/db/repositories/selectionRepository';
import { useLibraryMutation } from '@/src/hooks/useLibraryMutation';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import type { ClipChanges } from '@/src/types/library';

interface SelectionSummary {
  areAllFavorites: boolean;
  commonTagIds: string[];
}

export function useSelectionSummary(clipIds: readonly string[]): UseQueryResult<SelectionSummary> {
  return useLibraryQuery(
    ['selectionSummary', clipIds],
    async (database) => {
      const { clipCount, favoriteCount } = await summarizeClips(database, clipIds);
      return {
        areAllFavorites: favoriteCount === clipCount,
        commonTagIds: await listCommonTagIds(database, clipIds),
      };
    },
    { placeholderData: keepPreviousData },
  );
}

export function useUpdateSelectedClips(
  clipIds: readonly string[],
): UseMutationResult<void, Error, ClipChanges> {
  return useLibraryMutation((transaction, changes: ClipChanges) =>
    updateClips(transaction, clipIds, changes),
  );
}
