import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { radii, sizes, tones, type ColorName } from '@/src/theme';
import type { DayMark } from '@/src/types/calendar';
import { formatFullDate } from '@/src/utils/formatDate';

interface CalendarDayProps {
  date: string;
  mark?: DayMark;
  isToday: boolean;
  isSelected: boolean;
  isInRange: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function selectTextColor({ mark, isSelected, isDisabled }: CalendarDayProps): ColorName {
  if (isSelected) return 'onAccent';
  if (mark) return mark === 'personalRecordDay' ? 'gold' : 'accent';
  return isDisabled ? 'textDisabled' : 'text';
}

export function CalendarDay(props: CalendarDayProps): ReactElement {
  const { date, mark, isToday, isSelected, isInRange, isDisabled, onPress } = props;
  const { t } = useTranslation('common');
  const styles = useStyles();
  const label = compact([
    formatFullDate(date),
    mark && t(`calendar.${mark}`),
    (isSelected || isInRange) && t('calendar.selected'),
  ]).join(', ');
  return (
    <Pressable aria-label={label} isDisabled={isDisabled} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          mark && styles[mark],
          isInRange && styles.inRange,
          isSelected && styles.selected,
        ]}
      >
        <Text
          color={selectTextColor(props)}
          weight={mark || isSelected ? 'bold' : 'medium'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
        {mark === 'personalRecordDay' && (
          <View style={styles.trophy}>
            <Icon name="trophy" size={9} color="onAccent" />
          </View>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    opacity: 1,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.full,
  },
  today: { borderWidth: 1.5, borderColor: colors.textMuted },
  trainingDay: {
    borderWidth: 1,
    borderColor: tones.accent.border,
    backgroundColor: tones.accent.background,
  },
  personalRecordDay: {
    borderWidth: 1,
    borderColor: tones.gold.border,
    backgroundColor: tones.gold.background,
  },
  inRange: { backgroundColor: colors.accentSelected },
  selected: { borderWidth: 0, backgroundColor: colors.accent },
  trophy: {
    position: 'absolute',
    top: -4,
    right: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: 15,
    height: 15,
    borderRadius: radii.full,
    backgroundColor: colors.gold,
  },
}));
