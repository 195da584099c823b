import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FrameStepButton } from '@/components/playback/FrameStepButton';
import { PlayPauseButton } from '@/components/playback/PlayPauseButton';
import { RateButton } from '@/components/playback/RateButton';
import { Scrubber } from '@/components/playback/Scrubber';
import { Timecode } from '@/components/playback/Timecode';
import type { PlaybackController } from '@/src/services/playback/playbackController';
import { sizes, spacing } from '@/src/theme';
import type { PlaybackRate } from '@/src/types/playback';

interface PlaybackControlsProps {
  controller: PlaybackController;
  isPaused: boolean;
  onTogglePause: () => void;
  rate: PlaybackRate;
  onRateChange: (rate: PlaybackRate) => void;
}

/** While paused, the frame-step buttons replace the two times, so the layout does not shift. */
export function PlaybackControls({
  controller,
  isPaused,
  onTogglePause,
  rate,
  onRateChange,
}: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation('player');

  return (
    <View style={styles.row}>
      <PlayPauseButton isPlaying={!isPaused} onPress={onTogglePause} />
      {isPaused ? (
        <FrameStepButton timeline={controller} direction={-1} />
      ) : (
        <Timecode timeline={controller} value="elapsed" style={styles.time} />
      )}
      <View style={styles.scrubber}>
        {isPaused && (
          <Timecode
            timeline={controller}
            value="elapsed"
            isPrecise
            variant="label"
            style={styles.preciseTime}
          />
        )}
        <Scrubber timeline={controller} label={t('controls.position')} hasThumb={isPaused} />
      </View>
      {isPaused ? (
        <FrameStepButton timeline={controller} direction={1} />
      ) : (
        <Timecode timeline={controller} value="duration" style={styles.time} />
      )}
      <RateButton rate={rate} onRateChange={onRateChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  time: { minWidth: sizes.touchTarget },
  scrubber: { flex: 1, flexDirection: 'row', marginHorizontal: spacing.xs },
  preciseTime: { position: 'absolute', top: -spacing.xs, left: 0, right: 0 },
});
