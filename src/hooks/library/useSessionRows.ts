import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { FIRST_SESSION_CURSOR, listSessionSizes } from '@/src/db/repositories/sessionRepository';
import { useFocusedLibraryQuery } from '@/src/hooks/useLibraryQuery';
import type { ClipGridData } from '@/src/types/clipGrid';
import { buildClipGridRows, findSessionRowIndex } from '@/src/utils/clipGridRows';

const SESSIONS_PER_PAGE = 40;

interface SessionRows extends ClipGridData {
  /** The row index of `targetDate`; null without a target, and until its rows are loaded. */
  targetIndex: number | null;
}

/** The rows of the library's sessions, newest first, extended as far back as `targetDate`. */
export function useSessionRows(targetDate: string | undefined): SessionRows {
  const [cursorDate, setCursorDate] = useState(FIRST_SESSION_CURSOR);
  if (targetDate !== undefined && targetDate < cursorDate) setCursorDate(targetDate);

  const {
    data: sessions,
    status,
    isFetching,
    isPlaceholderData,
    refetch,
  } = useFocusedLibraryQuery(
    ['sessionSizes', cursorDate],
    (database) => listSessionSizes(database, cursorDate, SESSIONS_PER_PAGE),
    { placeholderData: keepPreviousData },
  );

  const rows = useMemo(
    () =>
      buildClipGridRows(
        (sessions ?? []).map(({ sessionDate, clipCount }) => ({
          source: { kind: 'session', sessionDate },
          clipCount,
        })),
      ),
    [sessions],
  );

  return {
    rows,
    status,
    refetch,
    targetIndex:
      targetDate === undefined || isFetching || isPlaceholderData
        ? null
        : findSessionRowIndex(rows, targetDate),
    loadMoreRows() {
      const oldestDate = sessions?.at(-1)?.sessionDate;
      if (oldestDate !== undefined && oldestDate < cursorDate) setCursorDate(oldestDate);
    },
  };
}
