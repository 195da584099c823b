import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { Icon } from '@/components/ui/Icon';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { spacing } from '@/src/theme';
import { computeLoadChange, formatPeriod, type Lift } from '@/src/utils/loadChange';

/** "+22.5 kg in 10 months", or as much of it as the two lifts allow. */
export function LoadChangeSummary({ from, to }: { from: Lift; to: Lift }): ReactElement | null {
  const { t } = useTranslation('player');
  const change = computeLoadChange(from, to, useUnits());
  const period = formatPeriod(from.sessionDate, to.sessionDate);
  if (!change && !period) return null;

  const color = change?.isIncrease ? 'success' : 'onVideoMuted';
  const trendIcon = change?.isIncrease ? 'trending-up' : 'trending-down';
  return (
    <View style={styles.row}>
      <Icon name={change ? trendIcon : 'time-outline'} size={20} color={color} />
      <OverlayText variant="row" style={styles.text}>
        {change && (
          <OverlayText variant="row" color={color}>
            {change.text}{' '}
          </OverlayText>
        )}
        {period && t(change ? 'period.within' : 'period.later', { period })}
      </OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'none' },
  text: { flexShrink: 1 },
});
