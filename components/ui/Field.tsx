import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { sizes, spacing, typography } from '@/src/theme';

const LABEL_OVERLAP = (sizes.touchTarget - typography.label.lineHeight) / 2;

export interface FieldProps {
  label: string;
  /** Omits the visible label; the control still uses `label` as its accessible name. */
  isLabelHidden?: boolean;
  /** A remark after the label, such as "Optional". */
  hint?: string;
  /** A counter or a `TextButton` at the end of the label row. */
  labelAccessory?: ReactNode;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a form control and the error message below it. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  labelAccessory,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="label" color="textMuted" style={styles.label}>
            {label}
            {hint ? <Text variant="caption" color="textMuted">{` · ${hint}`}</Text> : null}
          </Text>
          {labelAccessory}
        </View>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // Fits an accessory's full touch target without making the row look taller than its label.
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -LABEL_OVERLAP,
    pointerEvents: 'box-none',
  },
  label: { flex: 1, marginVertical: LABEL_OVERLAP },
});
