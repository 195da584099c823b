import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ClipPoster } from '@/components/playback/ClipPoster';
import { PagerHeader } from '@/components/playback/PagerHeader';
import { PagerSlot } from '@/components/playback/PagerSlot';
import { PlaybackPage, type PageContent } from '@/components/playback/PlaybackPage';
import { StorySegments } from '@/components/playback/StorySegments';
import { createStyles } from '@/components/ui/createStyles';
import { usePagerGesture } from '@/src/hooks/playback/usePagerGesture';
import type { PlaybackController } from '@/src/services/playback/playbackController';
import type { PlaybackRate, StepDirection } from '@/src/types/playback';

/** The player pool. Each slot keeps one player and takes every third page. */
const SLOT_INDEXES = [0, 1, 2];

interface PlaybackPagerProps {
  clipCount: number;
  /** Usually from `useActiveIndex`. */
  activeIndex: number;
  onActiveIndexChange: (index: number) => void;
  /** Called for the active index and its two neighbors. Returns null while the clip is loading. */
  getPage: (index: number) => PageContent | null;
  /** Stays in place above the pages. */
  header: ReactNode;
  /** Shows the scrubber, speed and frame-stepping controls. */
  hasControls?: boolean;
  /** Pauses playback, as under a report sheet. */
  isSuspended?: boolean;
  /** Shows progress segments and advances at the end of each clip instead of looping it. */
  sequence?: {
    /** Loops the active clip for now, so that an open sheet keeps its subject. */
    isHeld?: boolean;
    /** Limits the segments to part of the sequence, such as one friend's stories. */
    segments?: { clipCount: number; activeIndex: number };
    onEnd: () => void;
  };
}

/** Returns the offset, from -1 to 1, between the slot's page and the active page. */
function getSlotOffset(slotIndex: number, pageNumber: number): number {
  const slotCount = SLOT_INDEXES.length;
  return ((((slotIndex - pageNumber + 1) % slotCount) + slotCount) % slotCount) - 1;
}

/** A full-screen vertical pager that plays the active clip and preloads its two neighbors. */
export function PlaybackPager(props: PlaybackPagerProps): ReactElement {
  const { clipCount, activeIndex, onActiveIndexChange, getPage, header, sequence } = props;
  const styles = useStyles();
  const [pageHeight, setPageHeight] = useState(useWindowDimensions().height);
  // Counts page turns only, so the active clip keeps its slot when clips before it are removed.
  const [pageNumber, setPageNumber] = useState(0);
  const [rate, setRate] = useState<PlaybackRate>(1);
  const [activeController, setActiveController] = useState<PlaybackController | null>(null);
  const [hasDecoderError, setHasDecoderError] = useState(false);
  const handleDecoderError = useCallback(() => setHasDecoderError(true), []);
  // The first clip has the network and the decoder to itself until it starts.
  const [hasStarted, setHasStarted] = useState(false);
  const handleBufferingEnd = useCallback(() => setHasStarted(true), []);
  // The neighbors' players are released for a screen on top, which may need two of its own.
  const canPreload = useIsFocused() && hasStarted && !hasDecoderError;
  const hasPrevious = activeIndex > 0;
  const hasNext = activeIndex < clipCount - 1;

  function turnPage(direction: StepDirection): void {
    if (!(direction === 1 ? hasNext : hasPrevious)) return;
    setPageNumber(pageNumber + direction);
    onActiveIndexChange(activeIndex + direction);
  }

  const { gesture, position } = usePagerGesture({
    pageNumber,
    pageHeight,
    hasPrevious,
    hasNext,
    onTurnPage: turnPage,
  });

  function renderPage(offset: number): ReactNode {
    const index = activeIndex + offset;
    const content = index >= 0 && index < clipCount ? getPage(index) : null;
    if (!content) return null;
    if (offset !== 0 && !canPreload) return <ClipPoster clip={content.clip} />;
    return (
      <PlaybackPage
        content={content}
        isActive={offset === 0}
        isSuspended={props.isSuspended ?? false}
        isLooping={!sequence || (sequence.isHeld ?? false)}
        hasControls={props.hasControls ?? false}
        rate={rate}
        onRateChange={setRate}
        onTurnPage={turnPage}
        onActivate={setActiveController}
        onEnd={() => (hasNext ? turnPage(1) : sequence?.onEnd())}
        onBufferingEnd={handleBufferingEnd}
        onDecoderError={handleDecoderError}
      />
    );
  }

  return (
    <View
      style={styles.pager}
      onLayout={(event) => setPageHeight(event.nativeEvent.layout.height || pageHeight)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.pages}>
          {SLOT_INDEXES.map((slotIndex) => {
            const offset = getSlotOffset(slotIndex, pageNumber);
            return (
              <PagerSlot
                key={slotIndex}
                pageNumber={pageNumber + offset}
                pageHeight={pageHeight}
                position={position}
                isActive={offset === 0}
              >
                {renderPage(offset)}
              </PagerSlot>
            );
          })}
        </View>
      </GestureDetector>
      <PagerHeader>
        {sequence && (
          <StorySegments
            clipCount={clipCount}
            activeIndex={activeIndex}
            {...sequence.segments}
            controller={activeController}
          />
        )}
        {header}
      </PagerHeader>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pager: { flex: 1, backgroundColor: colors.videoBackground },
  pages: { flex: 1, overflow: 'hidden' },
}));
