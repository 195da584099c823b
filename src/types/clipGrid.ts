import type { SearchFilters } from '@/src/types/search';
import type { SessionSize } from '@/src/types/session';

export type ClipGridSource =
  { kind: 'session'; sessionDate: string } | { kind: 'search'; filters: SearchFilters };

/** The clips of `source` that one query reads. */
export interface ClipPage {
  source: ClipGridSource;
  offset: number;
  limit: number;
}

export interface SessionHeaderRow extends SessionSize {
  type: 'sessionHeader';
  key: string;
}

/** A row of tiles. It holds no clips: a mounted row reads them from its `page`. */
export interface TileRow {
  type: 'tiles';
  key: string;
  page: ClipPage;
  /** The pages before and after `page`, which the row preloads. */
  adjacentPages: ClipPage[];
  /** The index of the row's first clip within `page`. */
  startIndex: number;
  tileCount: number;
}

export type ClipGridRow = SessionHeaderRow | TileRow;

export interface ClipGridData {
  rows: ClipGridRow[];
  status: 'pending' | 'error' | 'success';
  refetch: () => unknown;
  /** Appends rows, if the source has more. */
  loadMoreRows: () => void;
}
