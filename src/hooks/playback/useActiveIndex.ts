import { useState } from 'react';

/**
 * Tracks the visible clip by id, so that changes elsewhere in `clipIds` do not move the page.
 * When the visible clip is removed, the clip that takes over its index becomes active.
 */
export function useActiveIndex(
  clipIds: readonly string[],
  initialClipId?: string,
): [activeIndex: number, setActiveIndex: (index: number) => void] {
  const [selection, setSelection] = useState({ clipId: initialClipId, index: 0 });
  const foundIndex = selection.clipId === undefined ? -1 : clipIds.indexOf(selection.clipId);
  const lastIndex = Math.max(clipIds.length - 1, 0);
  const activeIndex = foundIndex === -1 ? Math.min(selection.index, lastIndex) : foundIndex;

  function setActiveIndex(index: number): void {
    setSelection({ clipId: clipIds[index], index });
  }

  const isSelectionStale = selection.index !== activeIndex || foundIndex === -1;
  if (clipIds.length > 0 && isSelectionStale) setActiveIndex(activeIndex);

  return [activeIndex, setActiveIndex];
}
