import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { radii, spacing } from '@/src/theme';

/** Above this count, segments are too narrow to read and one bar replaces them. */
const MAX_SEGMENT_COUNT = 24;

interface ProgressSegmentsProps {
  stepCount: number;
  /** One-based. The segments up to and including this step are filled. */
  currentStep: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressSegments({
  stepCount,
  currentStep,
  style,
}: ProgressSegmentsProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const label = t('stepProgress', { currentStep, stepCount });
  if (stepCount > MAX_SEGMENT_COUNT) {
    return <ProgressBar label={label} progress={currentStep / stepCount} style={style} />;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentStep}
      style={[styles.row, style]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < currentStep && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.track },
  filled: { backgroundColor: colors.accent },
}));
