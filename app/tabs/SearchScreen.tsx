import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClipGridRef } from '@/components/clips/ClipGrid';
import { ResultSummary } from '@/components/search/ResultSummary';
import { SearchControls } from '@/components/search/SearchControls';
import { SearchEmptyState } from '@/components/search/SearchEmptyState';
import { SelectableClipGrid } from '@/components/selection/SelectableClipGrid';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useClipSelection } from '@/components/selection/useClipSelection';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { Screen } from '@/components/ui/Screen';
import { useSearchFilters } from '@/src/hooks/search/useSearchFilters';
import { useSearchResults } from '@/src/hooks/search/useSearchResults';
import type { Clip } from '@/src/types/library';
import type { TabScreenProps } from '@/src/types/navigation';
import type { SearchFilters } from '@/src/types/search';
import { CLEARED_FILTERS, hasActiveFilters } from '@/src/utils/searchFilters';

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('search');
  const requestedTagId = route.params?.tagId;
  const { filters, debouncedFilters, updateFilters } = useSearchFilters(requestedTagId);
  const results = useSearchResults(debouncedFilters);
  const selection = useClipSelection();
  const gridRef = useRef<ClipGridRef>(null);
  useScrollToTop(gridRef);

  // Consuming the parameter lets a later navigation request the same tag again.
  useEffect(() => {
    if (requestedTagId) navigation.setParams({ tagId: undefined });
  }, [navigation, requestedTagId]);

  useEffect(() => {
    gridRef.current?.scrollToTop({ animated: false });
  }, [results.filters]);

  const openClip = useCallback(
    (clip: Clip) =>
      navigation.navigate('Player', {
        source: { kind: 'search', filters: results.filters },
        initialClipId: clip.id,
      }),
    [navigation, results.filters],
  );

  function changeFilters(changes: Partial<SearchFilters>): void {
    // A bulk action must not reach selected clips that the new filters hide.
    selection.clearSelection();
    updateFilters(changes);
  }

  return (
    <Screen
      header={
        selection.isActive ? (
          <SelectionHeader selection={selection} />
        ) : (
          <LargeTitleHeader title={t('title')} />
        )
      }
    >
      <SearchControls filters={filters} resultCount={results.clipCount} onChange={changeFilters} />
      {(results.clipCount > 0 || results.status === 'pending') && (
        <ResultSummary filters={filters} resultCount={results.clipCount} onChange={changeFilters} />
      )}
      <SelectableClipGrid
        ref={gridRef}
        data={results}
        selection={selection}
        emptyState={
          <SearchEmptyState
            hasActiveFilters={hasActiveFilters(results.filters)}
            onClearFilters={() => changeFilters(CLEARED_FILTERS)}
          />
        }
        onOpenClip={openClip}
      />
    </Screen>
  );
}
