import type { UseQueryResult } from '@tanstack/react-query';

import { findClipById } from '@/src/db/repositories/clipRepository';
import type { Clip } from '@/src/types/library';

import { useLibraryQuery } from './useLibraryQuery';

/** The data is null if `clipId` is null or the clip was removed. */
export function useClip(clipId: string | null): UseQueryResult<Clip | null> {
  return useLibraryQuery(['clip', clipId], async (database) =>
    clipId === null ? null : findClipById(database, clipId),
  );
}
