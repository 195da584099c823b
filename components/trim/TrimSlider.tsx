import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createScrubGesture } from '@/components/playback/createScrubGesture';
import { Filmstrip } from '@/components/trim/Filmstrip';
import { HANDLE_WIDTH, TrimHandle } from '@/components/trim/TrimHandle';
import { createStyles } from '@/components/ui/createStyles';
import { usePlaybackProgress } from '@/src/hooks/playback/usePlaybackProgress';
import type { Timeline } from '@/src/services/playback/playbackState';
import { radii } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import type { TimeRange } from '@/src/types/playback';
import type { TrimBound } from '@/src/utils/trim';

const TRIM_BOUNDS: TrimBound[] = ['startSec', 'endSec'];

interface TrimSliderProps {
  clip: Clip;
  range: TimeRange;
  timeline: Timeline;
  onMoveBound: (bound: TrimBound, timeSec: number) => void;
}

export function TrimSlider({ clip, range, timeline, onMoveBound }: TrimSliderProps): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const progress = usePlaybackProgress(timeline.store);
  const playheadStyle = useAnimatedStyle(() => ({ left: `${progress.get() * 100}%` }));
  const pointsPerSecond = trackWidth / clip.durationSec;
  const startX = range.startSec * pointsPerSecond;
  const endX = range.endSec * pointsPerSecond;
  const scrubGesture = createScrubGesture({
    onScrubbingChange: timeline.setScrubbing,
    onMove: (x) => timeline.seekTo(x / pointsPerSecond),
  });

  return (
    <View style={styles.slider}>
      <GestureDetector gesture={scrubGesture}>
        <View
          onLayout={(event) => setTrackWidth(Math.max(event.nativeEvent.layout.width, 1))}
          style={styles.track}
        >
          <Filmstrip clip={clip} />
          <View style={[styles.excluded, { left: 0, width: startX }]} />
          <View style={[styles.excluded, { left: endX, right: 0 }]} />
          <View style={[styles.selection, { left: startX, width: endX - startX }]}>
            <Animated.View style={[styles.playhead, playheadStyle]} />
          </View>
        </View>
      </GestureDetector>
      {TRIM_BOUNDS.map((bound) => (
        <TrimHandle
          key={bound}
          bound={bound}
          range={range}
          durationSec={clip.durationSec}
          pointsPerSecond={pointsPerSecond}
          onDraggingChange={timeline.setScrubbing}
          onMove={(timeSec) => onMoveBound(bound, timeSec)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { height: 64, borderRadius: radii.md, backgroundColor: colors.card },
  track: { flex: 1, marginHorizontal: HANDLE_WIDTH },
  excluded: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.scrim },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.accent,
  },
  playhead: {
    position: 'absolute',
    top: -7,
    bottom: -7,
    width: 4,
    marginLeft: -2,
    borderRadius: radii.full,
    backgroundColor: colors.onVideo,
  },
}));
