import { format } from 'date-fns';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { AlignmentControls } from '@/components/comparison/AlignmentControls';
import { ComparisonControls } from '@/components/comparison/ComparisonControls';
import { ComparisonPane, type ComparisonSide } from '@/components/comparison/ComparisonPane';
import { LoadChangeSummary } from '@/components/playback/LoadChangeSummary';
import type { ComparisonRole } from '@/src/hooks/comparison/useComparisonClips';
import { useComparisonController } from '@/src/hooks/comparison/useComparisonController';
import { useIsScreenActive } from '@/src/hooks/playback/useIsScreenActive';
import { usePlayableClipMapper } from '@/src/hooks/playback/usePlayableClipMapper';
import { usePlaybackController } from '@/src/hooks/playback/usePlaybackController';
import { sizes, spacing } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import type { PlaybackRate } from '@/src/types/playback';
import { formatSessionDate } from '@/src/utils/formatDate';
import { isPortrait } from '@/src/utils/playback';

/** Height over width. A taller pane would crop more of the bar than the Player does. */
const MAX_PANE_ASPECT_RATIO = 2.3;

interface ComparisonPlayerProps {
  clips: Record<ComparisonRole, Clip>;
  isSwapped: boolean;
  isSuspended: boolean;
  onReplace: (role: ComparisonRole) => void;
}

/** Labels a clip by its date, or by its time when both clips are from one session. */
function useComparisonSide(clip: Clip, otherClip: Clip): ComparisonSide {
  const controller = usePlaybackController(usePlayableClipMapper()(clip));
  const label =
    clip.sessionDate === otherClip.sessionDate
      ? format(clip.recordedAt, 'p')
      : formatSessionDate(clip.sessionDate, 'short');
  return { clip, controller, label };
}

export function ComparisonPlayer({
  clips: { subject, reference },
  isSwapped,
  isSuspended,
  onReplace,
}: ComparisonPlayerProps): ReactElement {
  const referenceSide = useComparisonSide(reference, subject);
  const subjectSide = useComparisonSide(subject, reference);
  const comparison = useComparisonController(referenceSide.controller, subjectSide.controller);
  const [isPaused, setIsPaused] = useState(false);
  const [isAligning, setIsAligning] = useState(false);
  const [rate, setRate] = useState<PlaybackRate>(1);
  const isPlaying = useIsScreenActive() && !isPaused && !isAligning && !isSuspended;

  useEffect(() => comparison.setRate(rate), [comparison, rate]);
  useEffect(() => comparison.setPlaying(isPlaying), [comparison, isPlaying]);

  const paneWidth = useWindowDimensions().width / 2;
  const isSideBySide = isPortrait(subject) && isPortrait(reference);
  const contentFit = isSideBySide ? 'cover' : 'contain';
  const layoutStyle: ViewStyle = isSideBySide
    ? {
        flexDirection: isSwapped ? 'row-reverse' : 'row',
        flexBasis: paneWidth * MAX_PANE_ASPECT_RATIO,
      }
    : { flexDirection: isSwapped ? 'column-reverse' : 'column', flexBasis: '100%' };
  const [earlierClip, laterClip] =
    reference.sessionDate <= subject.sessionDate ? [reference, subject] : [subject, reference];

  return (
    <>
      <View style={[styles.panes, layoutStyle]}>
        <ComparisonPane
          {...referenceSide}
          contentFit={contentFit}
          onReplace={() => onReplace('reference')}
        />
        <ComparisonPane
          {...subjectSide}
          contentFit={contentFit}
          onReplace={() => onReplace('subject')}
        />
      </View>
      <View style={styles.controls}>
        {isAligning ? (
          <AlignmentControls
            comparison={comparison}
            sides={isSwapped ? [subjectSide, referenceSide] : [referenceSide, subjectSide]}
            onDone={() => setIsAligning(false)}
          />
        ) : (
          <>
            <View style={styles.summary}>
              <LoadChangeSummary from={earlierClip} to={laterClip} />
            </View>
            <ComparisonControls
              comparison={comparison}
              isPaused={isPaused}
              onPausedChange={setIsPaused}
              rate={rate}
              onRateChange={setRate}
              onAlign={() => setIsAligning(true)}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flexShrink: 1, gap: spacing.xxs },
  controls: {
    flexGrow: 1,
    minHeight: 216,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.sm,
  },
  summary: { alignItems: 'center' },
});
