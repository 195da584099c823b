import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { sizes, spacing } from '@/src/theme';
import type { SearchFilters } from '@/src/types/search';
import { CLEARED_FILTERS, hasActiveFilters } from '@/src/utils/searchFilters';

interface ResultSummaryProps {
  filters: SearchFilters;
  resultCount: number;
  onChange: (changes: Partial<SearchFilters>) => void;
}

export function ResultSummary({
  filters,
  resultCount,
  onChange,
}: ResultSummaryProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  return (
    <View style={styles.summary}>
      <Text aria-live="polite" color="textMuted">
        {resultCount > 0 && t('common:clipCount', { count: resultCount })}
      </Text>
      {hasActiveFilters(filters) && (
        <TextButton label={t('clearFilters')} onPress={() => onChange(CLEARED_FILTERS)} />
      )}
      <TextButton
        icon="swap-vertical"
        label={t(`sort.${filters.sort}`)}
        accessibilityHint={t('sort.hint')}
        onPress={() => onChange({ sort: filters.sort === 'newest' ? 'heaviest' : 'newest' })}
        style={styles.sortButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
  },
  sortButton: { marginLeft: 'auto' },
});
