import { isEqual } from 'es-toolkit';

import type { SearchFilters } from '@/src/types/search';

export const DEFAULT_SEARCH_FILTERS: SearchFilters = {
  text: '',
  tagIds: [],
  isPROnly: false,
  isFavoriteOnly: false,
  isBackedUpOnly: false,
  dateRange: null,
  repRange: null,
  sort: 'newest',
};

/** Whether `filters` can exclude a clip. The sort order and blank text cannot. */
export function hasActiveFilters(filters: SearchFilters): boolean {
  return !isEqual(
    { ...filters, text: filters.text.trim() },
    { ...DEFAULT_SEARCH_FILTERS, sort: filters.sort },
  );
}
