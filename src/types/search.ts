import type { DateRange } from '@/src/types/calendar';

export type SearchSort = 'newest' | 'heaviest';

/** Inclusive bounds. */
export interface RepRange {
  minReps: number;
  maxReps: number;
}

/** A clip matches when it satisfies every filter. */
export interface SearchFilters {
  text: string;
  /** A clip needs any one of these tags. An empty list matches every clip. */
  tagIds: string[];
  isPROnly: boolean;
  isFavoriteOnly: boolean;
  isBackedUpOnly: boolean;
  dateRange: DateRange | null;
  repRange: RepRange | null;
  sort: SearchSort;
}

/** The parts of a date that a search word specifies. An omitted part matches any value. */
export interface DatePattern {
  year?: number;
  /** January is 1. */
  month?: number;
  day?: number;
  /** Sunday is 0. */
  weekday?: number;
}

/** One word of the search text. */
export interface SearchTerm {
  /** Normalized with `normalizeSearchText`. */
  text: string;
  datePattern: DatePattern | null;
}
