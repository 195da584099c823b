import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useVideoImport } from '@/src/hooks/import/useVideoImport';
import { spacing } from '@/src/theme';

interface SearchEmptyStateProps {
  hasActiveFilters: boolean;
  onClearFilters: () => void;
}

/** Aligned to the top of the results area, where the keyboard does not cover it. */
export function SearchEmptyState({
  hasActiveFilters,
  onClearFilters,
}: SearchEmptyStateProps): ReactElement {
  const { t } = useTranslation('search');
  const { importFromPicker } = useVideoImport();
  return (
    <View style={styles.container}>
      {hasActiveFilters ? (
        <EmptyState
          icon="search"
          isCompact
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        >
          <Button
            label={t('clearFilters')}
            variant="secondary"
            size="medium"
            onPress={onClearFilters}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="search"
          title={t('emptyLibrary.title')}
          message={t('emptyLibrary.message')}
        >
          <Button label={t('emptyLibrary.import')} icon="add" onPress={() => importFromPicker()} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.lg },
});
