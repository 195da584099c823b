import { isEqual } from 'es-toolkit';

import { i18n } from '@/src/i18n';
import type { ClipTag } from '@/src/types/library';
import type { RepRange, SearchFilters } from '@/src/types/search';
import { MAX_REPS } from '@/src/utils/limits';

/** Clearing the filters keeps the sort order. */
export const CLEARED_FILTERS: Omit<SearchFilters, 'sort'> = {
  text: '',
  tagIds: [],
  isPROnly: false,
  isFavoriteOnly: false,
  isBackedUpOnly: false,
  dateRange: null,
  repRange: null,
};

export const DEFAULT_SEARCH_FILTERS: SearchFilters = { ...CLEARED_FILTERS, sort: 'newest' };

export const REP_RANGES: readonly RepRange[] = [
  ...[1, 2, 3, 4, 5].map((reps) => ({ minReps: reps, maxReps: reps })),
  { minReps: 6, maxReps: 8 },
  { minReps: 9, maxReps: 12 },
  { minReps: 13, maxReps: MAX_REPS },
];

/** Whether `filters` can exclude a clip. The sort order and blank text cannot. */
export function hasActiveFilters(filters: SearchFilters): boolean {
  return !isEqual({ ...filters, text: filters.text.trim() }, { ...filters, ...CLEARED_FILTERS });
}

/** "3 reps", "6–8 reps" or "13+ reps". */
export function formatRepRange({ minReps, maxReps }: RepRange): string {
  if (minReps === maxReps) return i18n.t('repCount', { count: minReps });
  return i18n.t(maxReps === MAX_REPS ? 'search:reps.atLeast' : 'search:reps.between', {
    minReps,
    maxReps,
  });
}

/** "Squat" or "Squat +2"; null for no tags. */
export function formatTagSelection([firstTag, ...otherTags]: readonly ClipTag[]): string | null {
  if (!firstTag) return null;
  return otherTags.length === 0 ? firstTag.name : `${firstTag.name} +${otherTags.length}`;
}
