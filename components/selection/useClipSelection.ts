import { useFocusEffect } from '@react-navigation/native';
import { difference, isSubset, union } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { useBackHandler } from '@/components/ui/useBackHandler';

export interface ClipSelection {
  /** In the order of selection. */
  clipIds: string[];
  isActive: boolean;
  /** Deselects `clipIds` if all of them are selected, and selects them otherwise. */
  toggleClips: (clipIds: readonly string[]) => void;
  clearSelection: () => void;
}

/** Selection mode ends with its last clip, on Android's back button and when the screen blurs. */
export function useClipSelection(): ClipSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isActive = selectedIds.length > 0;

  const clearSelection = useCallback(() => setSelectedIds([]), []);
  const toggleClips = useCallback((clipIds: readonly string[]) => {
    playSelectionHaptic();
    Keyboard.dismiss();
    setSelectedIds((currentIds) =>
      isSubset(currentIds, clipIds) ? difference(currentIds, clipIds) : union(currentIds, clipIds),
    );
  }, []);

  useBackHandler(isActive, clearSelection);
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  return { clipIds: selectedIds, isActive, toggleClips, clearSelection };
}
