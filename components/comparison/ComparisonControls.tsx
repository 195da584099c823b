import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FrameStepButton } from '@/components/playback/FrameStepButton';
import { PlayPauseButton } from '@/components/playback/PlayPauseButton';
import { RateButton } from '@/components/playback/RateButton';
import { Scrubber } from '@/components/playback/Scrubber';
import { Timecode } from '@/components/playback/Timecode';
import { Chip } from '@/components/ui/Chip';
import type { ComparisonController } from '@/src/services/playback/comparisonController';
import { spacing } from '@/src/theme';
import type { PlaybackRate } from '@/src/types/playback';
import { formatOffset } from '@/src/utils/alignment';

interface ComparisonControlsProps {
  comparison: ComparisonController;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
  rate: PlaybackRate;
  onRateChange: (rate: PlaybackRate) => void;
  onAlign: () => void;
}

export function ComparisonControls({
  comparison,
  isPaused,
  onPausedChange,
  rate,
  onRateChange,
  onAlign,
}: ComparisonControlsProps): ReactElement {
  const { t } = useTranslation('player');
  const offsetSec = useStore(comparison.store, (state) => state.offsetSec);
  const offset = offsetSec === 0 ? null : formatOffset(offsetSec);
  const pause = (): void => onPausedChange(true);

  return (
    <>
      <View style={styles.timeline}>
        <Timecode timeline={comparison} value="elapsed" isPrecise />
        <Scrubber timeline={comparison} label={t('controls.position')} color="accent" hasThumb />
        <Timecode timeline={comparison} value="duration" isPrecise />
      </View>
      <View style={styles.buttons}>
        <View style={styles.leading}>
          <RateButton rate={rate} onRateChange={onRateChange} />
        </View>
        <View style={styles.transport}>
          <FrameStepButton timeline={comparison} direction={-1} variant="bordered" onStep={pause} />
          <PlayPauseButton
            isPlaying={!isPaused}
            variant="accent"
            size={60}
            iconSize={26}
            onPress={() => onPausedChange(!isPaused)}
          />
          <FrameStepButton timeline={comparison} direction={1} variant="bordered" onStep={pause} />
        </View>
        <View style={styles.trailing}>
          <Chip
            variant="action"
            label={offset ? t('comparison.offset', { offset }) : t('comparison.align')}
            aria-label={offset ? t('comparison.aligned', { offset }) : t('comparison.align')}
            isSelected={offset !== null}
            onPress={onAlign}
            style={offset ? styles.offsetChip : null}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  offsetChip: { paddingHorizontal: spacing.sm },
});
