import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useTags } from '@/src/hooks/tags/useTags';
import type { SearchFilters } from '@/src/types/search';
import { DEFAULT_SEARCH_FILTERS } from '@/src/utils/searchFilters';

const TEXT_DEBOUNCE_MS = 150;

interface SearchFilterState {
  /** The values of the controls. */
  filters: SearchFilters;
  /** The values to query with: `filters` with debounced text. */
  debouncedFilters: SearchFilters;
  updateFilters: (changes: Partial<SearchFilters>) => void;
}

/** Each time `requestedTagId` changes to a tag, that tag replaces all filters. */
export function useSearchFilters(requestedTagId: string | undefined): SearchFilterState {
  const [storedFilters, setStoredFilters] = useState(DEFAULT_SEARCH_FILTERS);
  const [appliedTagId, setAppliedTagId] = useState<string>();
  const [debouncedText] = useDebounce(storedFilters.text, TEXT_DEBOUNCE_MS);
  const { data: tags } = useTags();

  if (requestedTagId !== appliedTagId) {
    setAppliedTagId(requestedTagId);
    if (requestedTagId) setStoredFilters({ ...DEFAULT_SEARCH_FILTERS, tagIds: [requestedTagId] });
  }

  // A deleted tag has no chip, so the user could not turn its filter off.
  const tagIds = storedFilters.tagIds.filter(
    (tagId) => tags?.some((tag) => tag.id === tagId) ?? true,
  );
  const filters = { ...storedFilters, tagIds };

  return {
    filters,
    debouncedFilters: filters.text === '' ? filters : { ...filters, text: debouncedText },
    updateFilters: (changes) => setStoredFilters((current) => ({ ...current, ...changes })),
  };
}
