import { clamp } from 'es-toolkit';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { createScrubGesture } from '@/components/playback/createScrubGesture';
import { createStyles } from '@/components/ui/createStyles';
import { useTheme } from '@/components/ui/ThemeProvider';
import { usePlaybackProgress } from '@/src/hooks/playback/usePlaybackProgress';
import type { Timeline } from '@/src/services/playback/playbackState';
import { radii, sizes, type ColorName } from '@/src/theme';
import { formatDuration } from '@/src/utils/formatDuration';
import { getRangeDuration } from '@/src/utils/playback';

const THUMB_SIZE = 14;
const ACCESSIBILITY_STEP_SEC = 1;

interface ScrubberProps {
  timeline: Timeline;
  label: string;
  color?: ColorName;
  /** Without it, the thumb shows only during a drag. */
  hasThumb?: boolean;
}

export function Scrubber({
  timeline,
  label,
  color = 'onVideo',
  hasThumb = false,
}: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const [isDragging, setIsDragging] = useState(false);
  const range = useStore(timeline.store, (state) => state.range);
  const elapsedSec = useStore(timeline.store, (state) =>
    Math.floor(state.positionSec - state.range.startSec),
  );
  const progress = usePlaybackProgress(timeline.store);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  const colorStyle = { backgroundColor: colors[color] };

  // A gesture does not finalize when its view unmounts, which would leave playback suspended.
  useLayoutEffect(() => () => timeline.setScrubbing(false), [timeline]);

  function seekToOffset(x: number): void {
    timeline.seekTo(range.startSec + clamp(x / trackWidth, 0, 1) * getRangeDuration(range));
  }

  function setDragging(isActive: boolean): void {
    setIsDragging(isActive);
    timeline.setScrubbing(isActive);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    timeline.seekTo(timeline.store.getState().positionSec + direction * ACCESSIBILITY_STEP_SEC);
  }

  const gesture = createScrubGesture({ onScrubbingChange: setDragging, onMove: seekToOffset });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives role="slider" no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(getRangeDuration(range))}
        aria-valuenow={elapsedSec}
        aria-valuetext={formatDuration(elapsedSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setTrackWidth(Math.max(event.nativeEvent.layout.width, 1))}
        style={styles.target}
      >
        <View style={[styles.track, isDragging && styles.draggedTrack]}>
          <Animated.View style={[styles.fill, colorStyle, fillStyle]}>
            {(hasThumb || isDragging) && (
              <View style={[styles.thumb, colorStyle, isDragging && styles.draggedThumb]} />
            )}
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: 4,
    borderRadius: radii.full,
    pointerEvents: 'none',
    backgroundColor: colors.videoTrack,
  },
  draggedTrack: { height: 8 },
  fill: { height: '100%', justifyContent: 'center', borderRadius: radii.full },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
  },
  draggedThumb: { transform: [{ scale: 1.4 }] },
}));
