import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  getDayMarks,
  listRecentSessions,
  summarizeSession,
} from '@/src/db/repositories/sessionRepository';
import { useFocusedLibraryQuery, useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import type { DayMarks } from '@/src/types/calendar';
import type { RecentSession, SessionSummary } from '@/src/types/session';

export const RECENT_SESSION_COUNT = 5;

export function useRecentSessions(): UseQueryResult<RecentSession[]> {
  return useLibraryQuery(['recentSessions'], (database) =>
    listRecentSessions(database, RECENT_SESSION_COUNT),
  );
}

export function useSessionSummary(sessionDate: string): UseQueryResult<SessionSummary> {
  return useFocusedLibraryQuery(['sessionSummary', sessionDate], (database) =>
    summarizeSession(database, sessionDate),
  );
}

/** `month` is `YYYY-MM`. */
export function useDayMarks(month: string): UseQueryResult<DayMarks> {
  return useLibraryQuery(['dayMarks', month], (database) => getDayMarks(database, month), {
    placeholderData: keepPreviousData,
  });
}
