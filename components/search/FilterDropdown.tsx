import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/src/theme';

export interface FilterProps<Value> {
  value: Value;
  resultCount: number;
  onChange: (value: Value) => void;
}

interface FilterDropdownProps {
  name: string;
  /** The active value as text; null when the filter is off. */
  valueLabel: string | null;
  hint?: string;
  resultCount: number;
  onClear: () => void;
  /** The controls in the sheet. They apply each change immediately. */
  children: ReactNode;
}

/** A filter chip that opens a sheet. */
export function FilterDropdown({
  name,
  valueLabel,
  hint,
  resultCount,
  onClear,
  children,
}: FilterDropdownProps): ReactElement {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);

  const footer = (
    <View style={styles.buttons}>
      <Button
        label={t('filter.clear')}
        variant="secondary"
        isDisabled={valueLabel === null}
        onPress={onClear}
        style={styles.clearButton}
      />
      <Button
        label={t('filter.showResults', { count: resultCount })}
        onPress={() => setIsOpen(false)}
        style={styles.resultsButton}
      />
    </View>
  );

  return (
    <>
      <Chip
        variant="dropdown"
        label={valueLabel ?? name}
        aria-label={valueLabel === null ? name : `${name}, ${valueLabel}`}
        aria-expanded={isOpen}
        isSelected={valueLabel !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={name}
        subtitle={hint}
        isOpen={isOpen}
        footer={footer}
        onClose={() => setIsOpen(false)}
      >
        {children}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { minWidth: 100 },
  resultsButton: { flex: 1 },
});
