import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { updateClips } from '@/src/db/repositories/clipRepository';
import { useLibraryMutation } from '@/src/hooks/useLibraryMutation';
import type { Clip } from '@/src/types/library';
import type { TimeRange } from '@/src/types/playback';
import { getTrimRange } from '@/src/utils/playback';
import { isWholeVideo, toTrimFields } from '@/src/utils/trim';

interface TrimDraft {
  range: TimeRange;
  setRange: (range: TimeRange) => void;
  resetRange: () => void;
  isTrimmed: boolean;
  hasUnsavedChanges: boolean;
  saveRange: () => void;
  isSaving: boolean;
  isSaved: boolean;
}

export function useTrimDraft(clip: Clip): TrimDraft {
  const wholeRange = { startSec: 0, endSec: clip.durationSec };
  const savedRange = getTrimRange(clip) ?? wholeRange;
  const [editedRange, setRange] = useState<TimeRange | null>(null);
  const range = editedRange ?? savedRange;
  const { mutate, isPending, isSuccess } = useLibraryMutation((transaction) =>
    updateClips(transaction, [clip.id], toTrimFields(range, clip.durationSec)),
  );

  return {
    range,
    setRange,
    resetRange: () => setRange(wholeRange),
    isTrimmed: !isWholeVideo(range, clip.durationSec),
    hasUnsavedChanges: !isSuccess && !isEqual(range, savedRange),
    saveRange: () => mutate(),
    isSaving: isPending,
    isSaved: isSuccess,
  };
}
