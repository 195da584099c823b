import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { ListSection } from '@/components/ui/ListSection';
import { Pressable } from '@/components/ui/Pressable';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/src/theme';
import { REPORT_REASONS, type ReportValues } from '@/src/utils/reportForm';

interface ReportReasonFieldProps {
  value: ReportValues['reason'] | undefined;
  error?: string;
  onChange: (reason: ReportValues['reason']) => void;
}

export function ReportReasonField({
  value,
  error,
  onChange,
}: ReportReasonFieldProps): ReactElement {
  const { t } = useTranslation('feed');

  return (
    <Field label={t('report.reason')} error={error}>
      <View role="radiogroup" aria-label={t('report.reason')}>
        <ListSection tone={error ? 'danger' : undefined}>
          {REPORT_REASONS.map((reason) => (
            <Pressable
              key={reason}
              role="radio"
              aria-checked={reason === value}
              onPress={() => onChange(reason)}
              style={styles.option}
            >
              <Text variant="bodyLarge" style={styles.label}>
                {t(`report.reasons.${reason}`)}
              </Text>
              <SelectionIndicator isSelected={reason === value} />
            </Pressable>
          ))}
        </ListSection>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
