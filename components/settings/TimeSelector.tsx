import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIs24HourClock } from '@/src/hooks/settings/useReminder';
import { radii, spacing } from '@/src/theme';
import { formatReminderTime, shiftReminderTime } from '@/src/utils/reminderTime';

interface TimeSelectorProps {
  /** "HH:mm". */
  value: string;
  onChange: (time: string) => void;
}

interface TimeStepperProps extends TimeSelectorProps {
  label: string;
  /** The date-fns pattern of the part of `value` that this stepper shows. */
  pattern: string;
  stepMinutes: number;
}

function TimeStepper({
  label,
  pattern,
  stepMinutes,
  value,
  onChange,
}: TimeStepperProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const text = formatReminderTime(value, pattern);

  function shiftTime(offsetMinutes: number): void {
    playSelectionHaptic();
    onChange(shiftReminderTime(value, offsetMinutes));
  }

  return (
    <View>
      <IconButton
        icon="chevron-up"
        color="accent"
        label={t('field.increase', { label })}
        onPress={() => shiftTime(stepMinutes)}
      />
      <View accessible aria-label={`${label}, ${text}`} aria-live="polite" style={styles.value}>
        <Text variant="display" align="center" isTabular>
          {text}
        </Text>
      </View>
      <IconButton
        icon="chevron-down"
        color="accent"
        label={t('field.decrease', { label })}
        onPress={() => shiftTime(-stepMinutes)}
      />
    </View>
  );
}

export function TimeSelector(props: TimeSelectorProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'reminder' });
  const styles = useStyles();
  const is24HourClock = useIs24HourClock();
  return (
    <Card hasPadding={false} style={styles.card}>
      <TimeStepper
        {...props}
        label={t('hour')}
        pattern={is24HourClock ? 'HH' : 'h'}
        stepMinutes={60}
      />
      <Text aria-hidden variant="display" color="textMuted" maxFontSizeMultiplier={1}>
        :
      </Text>
      <TimeStepper {...props} label={t('minute')} pattern="mm" stepMinutes={5} />
      {!is24HourClock && (
        <TimeStepper {...props} label={t('dayPeriod')} pattern="a" stepMinutes={12 * 60} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  value: {
    minWidth: 80,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
