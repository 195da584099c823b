import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import type { TimeRange } from '@/src/types/playback';
import { formatPreciseDuration } from '@/src/utils/formatDuration';
import { getRangeDuration } from '@/src/utils/playback';

export function TrimTimes({ range }: { range: TimeRange }): ReactElement {
  const { t } = useTranslation('player');
  const columns = [
    { label: t('trim.start'), timeSec: range.startSec, align: 'left', color: 'text' },
    { label: t('trim.length'), timeSec: getRangeDuration(range), align: 'center', color: 'accent' },
    { label: t('trim.end'), timeSec: range.endSec, align: 'right', color: 'text' },
  ] as const;

  return (
    <View style={styles.row}>
      {columns.map(({ label, timeSec, align, color }) => (
        <View key={label} accessible style={styles.column}>
          <Text
            variant="caption"
            color="textMuted"
            align={align}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
          <Text
            variant="section"
            color={color}
            align={align}
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatPreciseDuration(timeSec)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
