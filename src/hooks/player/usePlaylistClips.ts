import { keepPreviousData } from '@tanstack/react-query';
import { difference, union } from 'es-toolkit';
import { useState } from 'react';

import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { useActiveIndex } from '@/src/hooks/playback/useActiveIndex';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import type { Clip } from '@/src/types/library';

/** Wider than the pager's neighbors, so that a row is loaded before its page mounts. */
const ROW_WINDOW_RADIUS = 4;

export const PLAYLIST_CLIPS_QUERY_KEY = 'playlistClips';

export interface PlaylistRows {
  clips: Clip[];
  removedIds: string[];
}

interface PlaylistClips {
  clipCount: number;
  activeIndex: number;
  setActiveIndex: (index: number) => void;
  /** Returns the first clip and those near the active one; undefined for the others. */
  getClip: (index: number) => Clip | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Keeps the rows around the active clip current, and drops clips that left the library. */
export function usePlaylistClips(initialClipIds: string[], initialClipId?: string): PlaylistClips {
  const [clipIds, setClipIds] = useState(initialClipIds);
  const [activeIndex, setActiveIndex] = useActiveIndex(clipIds, initialClipId);
  const nearbyIds = clipIds.slice(
    Math.max(activeIndex - ROW_WINDOW_RADIUS, 0),
    activeIndex + ROW_WINDOW_RADIUS + 1,
  );
  const requestedIds = union(clipIds.slice(0, 1), nearbyIds);

  const { data, isError, refetch } = useLibraryQuery<PlaylistRows>(
    [PLAYLIST_CLIPS_QUERY_KEY, requestedIds],
    async (database) => {
      const clips = await findClipsByIds(database, requestedIds);
      const foundIds = clips.map((clip) => clip.id);
      return { clips, removedIds: difference(requestedIds, foundIds) };
    },
    { placeholderData: keepPreviousData },
  );

  if (data?.removedIds.some((clipId) => requestedIds.includes(clipId))) {
    setClipIds(difference(clipIds, data.removedIds));
  }

  return {
    clipCount: clipIds.length,
    activeIndex,
    setActiveIndex,
    getClip: (index) => data?.clips.find((clip) => clip.id === clipIds[index]),
    isError,
    refetch,
  };
}
