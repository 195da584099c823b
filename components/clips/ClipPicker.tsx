import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipGrid } from '@/components/clips/ClipGrid';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { useVideoImport } from '@/src/hooks/import/useVideoImport';
import { useSearchResults } from '@/src/hooks/search/useSearchResults';
import { useUsedTags } from '@/src/hooks/search/useUsedTags';
import { spacing } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import { DEFAULT_SEARCH_FILTERS } from '@/src/utils/searchFilters';

interface ClipPickerProps {
  selectedClipIds: readonly string[];
  onToggleClip: (clip: Clip) => void;
  initialTagId?: string;
}

/** The whole library as a grid of checkboxes, with an exercise filter. It fills its parent. */
export function ClipPicker({
  selectedClipIds,
  onToggleClip,
  initialTagId,
}: ClipPickerProps): ReactElement {
  const { t } = useTranslation('clips');
  const { importFromPicker } = useVideoImport();
  const [tagId, setTagId] = useState(initialTagId);
  const results = useSearchResults({ ...DEFAULT_SEARCH_FILTERS, tagIds: tagId ? [tagId] : [] });
  const { data: tags = [] } = useUsedTags();
  // The initial filter goes first, where it is visible without scrolling.
  const orderedTags = partition(tags, (tag) => tag.id === initialTagId).flat();

  const emptyState = tagId ? (
    <EmptyState
      icon="barbell"
      isCompact
      title={t('picker.noMatchTitle')}
      message={t('picker.noMatchMessage')}
    >
      <Button
        label={t('picker.showAll')}
        variant="secondary"
        size="medium"
        onPress={() => setTagId(undefined)}
      />
    </EmptyState>
  ) : (
    <EmptyState icon="film" title={t('picker.emptyTitle')} message={t('picker.emptyMessage')}>
      <Button label={t('picker.import')} icon="add" onPress={() => importFromPicker()} />
    </EmptyState>
  );

  return (
    <View style={styles.picker}>
      <ChipGroup isScrollable>
        <Chip
          role="radio"
          label={t('picker.allExercises')}
          isSelected={!tagId}
          onPress={() => setTagId(undefined)}
        />
        {orderedTags.map((tag) => (
          <Chip
            key={tag.id}
            role="radio"
            label={tag.name}
            isSelected={tag.id === tagId}
            onPress={() => setTagId(tag.id)}
          />
        ))}
      </ChipGroup>
      <ClipGrid
        key={results.filters.tagIds.join()}
        data={results}
        tileOptions={{ selectedClipIds, onPress: onToggleClip }}
        emptyState={emptyState}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.sm },
});
