import { useCallback, useState, type ReactElement } from 'react';

import { ClipGrid, type ClipGridProps } from '@/components/clips/ClipGrid';
import { SELECTION_ACTION_HEIGHT } from '@/components/selection/SelectionAction';
import { SelectionToolbar } from '@/components/selection/SelectionToolbar';
import type { ClipSelection } from '@/components/selection/useClipSelection';
import { ClipDetailsSheet } from '@/components/tags/ClipDetailsSheet';
import type { Clip } from '@/src/types/library';

interface SelectableClipGridProps extends Omit<ClipGridProps, 'tileOptions'> {
  selection: ClipSelection;
  onOpenClip: (clip: Clip) => void;
}

/** The grid of Library and Search: a press opens a clip, and a long press starts a selection. */
export function SelectableClipGrid({
  selection,
  onOpenClip,
  ...gridProps
}: SelectableClipGridProps): ReactElement {
  const [editedClip, setEditedClip] = useState<Clip | null>(null);
  const { toggleClips } = selection;
  const toggleClip = useCallback((clip: Clip) => toggleClips([clip.id]), [toggleClips]);
  const modeOptions = selection.isActive
    ? { selectedClipIds: selection.clipIds, onPress: toggleClip }
    : { onPress: onOpenClip, onAddTags: setEditedClip };
  return (
    <>
      {/* Without `onLongPress` in selection mode, releasing the first long press would deselect. */}
      <ClipGrid
        {...gridProps}
        bottomInset={selection.isActive ? SELECTION_ACTION_HEIGHT : 0}
        tileOptions={{ ...modeOptions, onLongPress: toggleClip }}
      />
      {selection.isActive && <SelectionToolbar selection={selection} />}
      {editedClip && (
        <ClipDetailsSheet isOpen clip={editedClip} onClose={() => setEditedClip(null)} />
      )}
    </>
  );
}
