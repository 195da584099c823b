import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/src/theme';
import { formatMonth } from '@/src/utils/formatDate';
import { shiftMonth } from '@/src/utils/month';

interface CalendarMonthPickerProps {
  /** `YYYY-MM`. The picker lists the twelve months of its year. */
  month: string;
  onSelectMonth: (month: string) => void;
}

export function CalendarMonthPicker({
  month,
  onSelectMonth,
}: CalendarMonthPickerProps): ReactElement {
  const styles = useStyles();
  const january = format(parseISO(month), 'yyyy-01');
  const options = Array.from({ length: 12 }, (_, index) => shiftMonth(january, index));
  return (
    <View style={styles.grid}>
      {options.map((option) => (
        <Pressable
          key={option}
          aria-label={formatMonth(option)}
          onPress={() => onSelectMonth(option)}
          style={[styles.option, option === month && styles.selected]}
        >
          <Text variant="row" color={option === month ? 'accent' : 'text'}>
            {format(parseISO(option), 'MMM')}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    height: 62,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSelected },
}));
