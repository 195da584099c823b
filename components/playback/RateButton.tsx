import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Pressable } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { radii, sizes } from '@/src/theme';
import type { PlaybackRate } from '@/src/types/playback';
import { getNextPlaybackRate } from '@/src/utils/playback';

interface RateButtonProps {
  rate: PlaybackRate;
  onRateChange: (rate: PlaybackRate) => void;
}

/** Cycles through full, half and quarter speed. */
export function RateButton({ rate, onRateChange }: RateButtonProps): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const isSlowed = rate !== 1;

  function selectNextRate(): void {
    playSelectionHaptic();
    onRateChange(getNextPlaybackRate(rate));
  }

  return (
    <Pressable
      aria-label={t('controls.speed', { rate })}
      onPress={selectNextRate}
      style={styles.target}
    >
      <View style={[styles.pill, isSlowed && styles.slowed]}>
        <Text
          variant="label"
          weight="bold"
          color={isSlowed ? 'onAccent' : 'onVideo'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('controls.rate', { rate })}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    width: 56,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.videoHighlight,
  },
  slowed: { backgroundColor: colors.accent },
}));
