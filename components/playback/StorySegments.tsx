import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '@/components/ui/createStyles';
import { usePlaybackProgress } from '@/src/hooks/playback/usePlaybackProgress';
import type { PlaybackController } from '@/src/services/playback/playbackController';
import { radii } from '@/src/theme';

/** A longer sequence shows the group of segments that contains the active clip. */
const MAX_SEGMENT_COUNT = 30;

interface StorySegmentsProps {
  clipCount: number;
  activeIndex: number;
  controller: PlaybackController | null;
}

export function StorySegments({
  clipCount,
  activeIndex,
  controller,
}: StorySegmentsProps): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const progress = usePlaybackProgress(controller?.store ?? null);
  const activeFillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  const firstIndex = activeIndex - (activeIndex % MAX_SEGMENT_COUNT);
  const segmentCount = Math.min(clipCount - firstIndex, MAX_SEGMENT_COUNT);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('sequenceProgress', { position: activeIndex + 1, clipCount })}
      aria-valuemin={1}
      aria-valuemax={clipCount}
      aria-valuenow={activeIndex + 1}
      style={styles.row}
    >
      {Array.from({ length: segmentCount }, (_, offset) => firstIndex + offset).map((index) => (
        <View key={index} style={[styles.segment, index < activeIndex && styles.filled]}>
          {index === activeIndex && (
            <Animated.View style={[StyleSheet.absoluteFill, styles.filled, activeFillStyle]} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: 3,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.videoTrack,
  },
  filled: { backgroundColor: colors.onVideo },
}));
