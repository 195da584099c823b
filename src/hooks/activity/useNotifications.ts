import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { difference, union } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import { unwrapResponse } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';
import { useIsScreenActive } from '@/src/hooks/playback/useIsScreenActive';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAccountServices } from '@/src/hooks/useServices';
import { restartQueries } from '@/src/services/social/contentCache';
import { socialKeys } from '@/src/services/social/queryKeys';

/** Reactions to the user's PR clips, newest first. */
export function useNotifications(): UseQueryResult<Schemas['Notification'][]> {
  const { api } = useAccountServices();

  return useQuery({
    queryKey: socialKeys.notifications,
    queryFn: async () => unwrapResponse(await api.GET('/notifications')).results,
    meta: { isPersisted: true },
  });
}

export function useUnreadNotificationIds(): string[] {
  const { data: notifications } = useNotifications();

  return useMemo(
    () => notifications?.filter(({ readAt }) => readAt === null).map(({ id }) => id) ?? [],
    [notifications],
  );
}

/**
 * Marks notifications as read while the calling screen is visible. Returns the ids of all that were
 * unread since it mounted, so that their rows stay highlighted.
 */
export function useMarkNotificationsRead(): string[] {
  const { api } = useAccountServices();
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const unreadIds = useUnreadNotificationIds();
  const [highlightedIds, setHighlightedIds] = useState(unreadIds);
  const { mutate } = useMutation({
    mutationFn: async (ids: string[]) =>
      unwrapResponse(await api.POST('/notifications/read', { body: { ids } })),
    onSuccess: () => restartQueries(queryClient, socialKeys.notifications),
    // A failure only leaves the badge on until the next visit.
    meta: { handlesError: true },
  });

  if (difference(unreadIds, highlightedIds).length > 0) {
    setHighlightedIds(union(highlightedIds, unreadIds));
  }

  useEffect(() => {
    if (isScreenActive && isOnline && unreadIds.length > 0) mutate(unreadIds);
  }, [isScreenActive, isOnline, unreadIds, mutate]);

  return highlightedIds;
}
