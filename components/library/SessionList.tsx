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

export function SessionList({
  selection,
  targetDate,
  onTargetReached,
}: SessionListProps): ReactElement {
  const navigation = useNavigation();
  const gridRef = useRef<ClipGridRef>(null);
  const [isGridLoaded, setIsGridLoaded] = useState(false);
  const { targetIndex, ...gridData } = useSessionRows(targetDate);
  const scrollOffsetRef = useRef(0);
  const newestRowKey = gridData.rows[0]?.key;
  useScrollToTop(gridRef);

  // FlashList anchors the visible rows, which would hide a newly imported session above them.
  useEffect(() => {
    if (scrollOffsetRef.current <= TOP_THRESHOLD) gridRef.current?.scrollToTop({ animated: false });
  }, [newestRowKey]);

  useEffect(() => {
    if (!isGridLoaded || targetIndex === null) return;
    void gridRef.current?.scrollToIndex({ index: targetIndex });
    onTargetReached();
  }, [isGridLoaded, targetIndex, onTargetReached]);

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
      onLoad={() => setIsGridLoaded(true)}
    />
  );
}
