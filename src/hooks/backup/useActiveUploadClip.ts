import { keepPreviousData } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { findClipById } from '@/src/db/repositories/clipRepository';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { useAccountServices } from '@/src/hooks/useServices';
import type { Clip } from '@/src/types/library';

/** Returns the previous clip while the next one loads, so that its row does not flicker. */
export function useActiveUploadClip(): Clip | null {
  const { progressStore } = useAccountServices().uploadQueue;
  const clipId = useStore(progressStore, (progress) => progress.activeClipId);
  const { data: clip } = useLibraryQuery(
    ['activeUploadClip', clipId],
    async (database) => (clipId === null ? null : findClipById(database, clipId)),
    { placeholderData: keepPreviousData },
  );
  return clip ?? null;
}
