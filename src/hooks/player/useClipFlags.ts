import { updateClips } from '@/src/db/repositories/clipRepository';
import { useLibraryMutation } from '@/src/hooks/useLibraryMutation';
import { celebratePersonalRecord } from '@/src/store/celebrationStore';
import type { Clip, ClipChanges } from '@/src/types/library';

interface ClipFlagActions {
  toggleFavorite: (clip: Clip) => void;
  togglePersonalRecord: (clip: Clip) => void;
  setLiked: (clip: Clip, liked: boolean) => void;
}

export function useClipFlags(): ClipFlagActions {
  const { mutate } = useLibraryMutation<{ clip: Clip; changes: ClipChanges }>(
    (transaction, { clip, changes }) => updateClips(transaction, [clip.id], changes),
    {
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
