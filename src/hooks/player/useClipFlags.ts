import { useQueryClient } from '@tanstack/react-query';

import { updateClips } from '@/src/db/repositories/clipRepository';
import { PLAYLIST_CLIPS_QUERY_KEY, type PlaylistRows } from '@/src/hooks/player/usePlaylistClips';
import { useLibraryMutation } from '@/src/hooks/useLibraryMutation';
import { LIBRARY_QUERY_KEY } from '@/src/hooks/useLibraryQuery';
import { celebratePersonalRecord } from '@/src/store/celebrationStore';
import type { Clip, ClipChanges } from '@/src/types/library';

interface ClipFlagActions {
  toggleFavorite: (clip: Clip) => void;
  togglePersonalRecord: (clip: Clip) => void;
  setLiked: (clip: Clip, liked: boolean) => void;
}

/** Shows each change before it commits, since background work may hold the connection. */
export function useClipFlags(): ClipFlagActions {
  const queryClient = useQueryClient();
  const filters = { queryKey: [LIBRARY_QUERY_KEY, PLAYLIST_CLIPS_QUERY_KEY] };
  const { mutate } = useLibraryMutation<{ clip: Clip; changes: ClipChanges }>(
    (transaction, { clip, changes }) => updateClips(transaction, [clip.id], changes),
    {
      async onMutate({ clip, changes }) {
        await queryClient.cancelQueries(filters);
        const applyChanges = (row: Clip): Clip =>
          row.id === clip.id ? { ...row, ...changes } : row;
        queryClient.setQueriesData<PlaylistRows>(
          filters,
          (rows) => rows && { ...rows, clips: rows.clips.map(applyChanges) },
        );
      },
      onSettled: () => queryClient.invalidateQueries(filters),
      onSuccess(_result, { changes }) {
        if (changes.isPR) celebratePersonalRecord();
      },
    },
  );

  return {
    toggleFavorite: (clip) => mutate({ clip, changes: { isFavorite: !clip.isFavorite } }),
    togglePersonalRecord: (clip) => mutate({ clip, changes: { isPR: !clip.isPR } }),
    setLiked: (clip, liked) => mutate({ clip, changes: { liked } }),
  };
}
