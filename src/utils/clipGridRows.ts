import { compact, range } from 'es-toolkit';

import type { ClipGridRow, ClipGridSource } from '@/src/types/clipGrid';

export const GRID_COLUMN_COUNT = 3;
export const CLIPS_PER_PAGE = 10 * GRID_COLUMN_COUNT;

export interface ClipGridSection {
  source: ClipGridSource;
  clipCount: number;
}

/**
 * Lays out a grid from clip counts alone, so that the list has its full height while only the
 * pages near the viewport are in memory. A session gets a header row.
 */
export function buildClipGridRows(sections: readonly ClipGridSection[]): ClipGridRow[] {
  const entries = sections.flatMap(({ source, clipCount }) =>
    range(0, clipCount, CLIPS_PER_PAGE).map((offset) => ({
      clipCount,
      page: { source, offset, limit: CLIPS_PER_PAGE },
    })),
  );

  return entries.flatMap(({ page, clipCount }, index) => {
    const { source, offset } = page;
    const sectionKey = source.kind === 'session' ? source.sessionDate : source.kind;
    const pageLength = Math.min(CLIPS_PER_PAGE, clipCount - offset);
    const adjacentPages = compact([entries[index - 1]?.page, entries[index + 1]?.page]);
    const rows = range(0, pageLength, GRID_COLUMN_COUNT).map((startIndex): ClipGridRow => ({
      type: 'tiles',
      key: `${sectionKey}:${offset + startIndex}`,
      page,
      adjacentPages,
      startIndex,
      tileCount: Math.min(GRID_COLUMN_COUNT, pageLength - startIndex),
    }));
    if (source.kind !== 'session' || offset > 0) return rows;
    return [
      { type: 'sessionHeader', key: sectionKey, sessionDate: source.sessionDate, clipCount },
      ...rows,
    ];
  });
}

/** Returns the index of the header of `sessionDate`, else of the next older session or last row. */
export function findSessionRowIndex(rows: readonly ClipGridRow[], sessionDate: string): number {
  const index = rows.findIndex(
    (row) => row.type === 'sessionHeader' && row.sessionDate <= sessionDate,
  );
  return index === -1 ? rows.length - 1 : index;
}
