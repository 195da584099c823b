import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { TOP_THRESHOLD, type ClipGridRef } from '@/components/clips/ClipGrid';
import { LibraryEmptyState } from '@/components/library/LibraryEmptyState';
import { SessionHeader } from '@/components/library/SessionHeader';
import { SelectableClipGrid } from '@/components/selection/SelectableClipGrid';
import type { ClipSelection } from '@/components/selection/useClipSelection';
import { useSessionRows } from '@/src/hooks/library/useSessionRows';
import type { Clip } from '@/src/types/library';

interface SessionListProps {
  selection: ClipSelection;
  /** The session to scroll to. The parent resets it in `onTargetReached`. */
  targetDate: string | undefined;
  onTargetReached: () => void;
}

interface Jump {
  count: number;
  rowIndex?: number;
}

/** Counts each new `targetIndex`, and keeps the last one after the parent has reset it. */
function useLatestJump(targetIndex: number | null): Jump {
  const [jump, setJump] = useState<Jump>({ count: 0 });
  const [previousIndex, setPreviousIndex] = useState<number | null>(null);
  if (targetIndex !== previousIndex) {
    setPreviousIndex(targetIndex);
    if (targetIndex !== null) setJump({ count: jump.count + 1, rowIndex: targetIndex });
  }
  return jump;
}

export function SessionList({
  selection,
  targetDate,
  onTargetReached,
}: SessionListProps): ReactElement {
  const navigation = useNavigation();
  const gridRef = useRef<ClipGridRef>(null);
  const { targetIndex, ...gridData } = useSessionRows(targetDate);
  const jump = useLatestJump(targetIndex);
  const scrollOffsetRef = useRef(0);
  const newestRowKey = gridData.rows[0]?.key;
  useScrollToTop(gridRef);

  useEffect(() => {
    if (targetIndex === null) return;
    // The remounted grid has not reported its offset yet.
    scrollOffsetRef.current = targetIndex === 0 ? 0 : Infinity;
    onTargetReached();
  }, [targetIndex, onTargetReached]);

  // FlashList anchors the visible rows, which would hide a newly imported session above them.
  useEffect(() => {
    if (scrollOffsetRef.current <= TOP_THRESHOLD) gridRef.current?.scrollToTop({ animated: false });
  }, [newestRowKey]);

  const openClip = useCallback(
    ({ id, sessionDate }: Clip) =>
      navigation.navigate('Player', {
        source: { kind: 'session', sessionDate },
        initialClipId: id,
      }),
    [navigation],
  );

  return (
    <SelectableClipGrid
      // Remounting renders only the target's rows; `scrollToIndex` renders hundreds on its way.
      key={jump.count}
      initialRowIndex={jump.rowIndex}
      ref={gridRef}
      data={gridData}
      selection={selection}
      emptyState={<LibraryEmptyState />}
      renderSessionHeader={({ sessionDate, clipCount }) => (
        <SessionHeader sessionDate={sessionDate} clipCount={clipCount} selection={selection} />
      )}
      onOpenClip={openClip}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    />
  );
}
