import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { listFailedClipIds } from '@/src/db/repositories/backupRepository';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { useAccountServices } from '@/src/hooks/useServices';
import type { Clip } from '@/src/types/library';

const PAGE_SIZE = 5;

interface FailedUploads {
  /** The newest of the `totalCount` failed clips. */
  clips: Clip[];
  totalCount: number;
  loadMore(): void;
  retryClip(clipId: string): void;
  retryAll(): void;
}

export function useFailedUploads(): FailedUploads {
  const { uploadQueue } = useAccountServices();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: { clipIds, clips } = { clipIds: [], clips: [] } } = useLibraryQuery(
    ['failedUploads', limit],
    async (database) => {
      const failedIds = await listFailedClipIds(database);
      return {
        clipIds: failedIds,
        clips: await findClipsByIds(database, failedIds.slice(0, limit)),
      };
    },
    { placeholderData: keepPreviousData },
  );
  const retry = useMutation({ mutationFn: (ids: string[]) => uploadQueue.retryClips(ids) });

  return {
    clips,
    totalCount: clipIds.length,
    loadMore: () => setLimit(limit * 2),
    retryClip: (clipId) => retry.mutate([clipId]),
    retryAll: () => retry.mutate(clipIds),
  };
}
