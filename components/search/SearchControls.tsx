import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateRangeFilter } from '@/components/search/DateRangeFilter';
import { ExerciseFilter } from '@/components/search/ExerciseFilter';
import { RepsFilter } from '@/components/search/RepsFilter';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { sizes, spacing } from '@/src/theme';
import type { SearchFilters } from '@/src/types/search';
import { MAX_NOTE_LENGTH } from '@/src/utils/limits';

interface SearchControlsProps {
  filters: SearchFilters;
  resultCount: number;
  onChange: (changes: Partial<SearchFilters>) => void;
}

/** The search field and the row of filter chips. */
export function SearchControls({
  filters,
  resultCount,
  onChange,
}: SearchControlsProps): ReactElement {
  const { t } = useTranslation('search');
  const { text, isPROnly, isFavoriteOnly, isBackedUpOnly } = filters;
  return (
    <>
      <TextField
        role="searchbox"
        label={t('field.label')}
        isLabelHidden
        icon="search"
        placeholder={t('field.placeholder')}
        value={text}
        maxLength={MAX_NOTE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={(typedText) => onChange({ text: typedText })}
        trailing={
          text !== '' && (
            <IconButton
              icon="close-circle"
              iconSize={20}
              color="textMuted"
              label={t('field.clear')}
              onPress={() => onChange({ text: '' })}
            />
          )
        }
        style={styles.field}
      />
      <ChipGroup isScrollable>
        <ExerciseFilter
          value={filters.tagIds}
          resultCount={resultCount}
          onChange={(tagIds) => onChange({ tagIds })}
        />
        <Chip
          label={t('filter.personalRecords')}
          icon={isPROnly ? 'trophy' : 'trophy-outline'}
          isSelected={isPROnly}
          onPress={() => onChange({ isPROnly: !isPROnly })}
        />
        <Chip
          label={t('filter.favorites')}
          icon={isFavoriteOnly ? 'star' : 'star-outline'}
          isSelected={isFavoriteOnly}
          onPress={() => onChange({ isFavoriteOnly: !isFavoriteOnly })}
        />
        <DateRangeFilter
          value={filters.dateRange}
          resultCount={resultCount}
          onChange={(dateRange) => onChange({ dateRange })}
        />
        <RepsFilter
          value={filters.repRange}
          resultCount={resultCount}
          onChange={(repRange) => onChange({ repRange })}
        />
        <Chip
          label={t('filter.backedUp')}
          icon={isBackedUpOnly ? 'cloud-done' : 'cloud-done-outline'}
          isSelected={isBackedUpOnly}
          onPress={() => onChange({ isBackedUpOnly: !isBackedUpOnly })}
        />
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: sizes.screenPadding, marginBottom: spacing.sm },
});
