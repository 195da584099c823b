import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountServices } from '@/src/hooks/useServices';
import { truncateCachedFeeds } from '@/src/services/social/contentCache';
import { subscribeToSocialEvents } from '@/src/services/social/socialEvents';

export function useSocialEvents(): void {
  const { realtime } = useAccountServices();
  const queryClient = useQueryClient();
  const isCacheRestored = !useIsRestoring();

  useEffect(() => subscribeToSocialEvents(realtime, queryClient), [realtime, queryClient]);

  useEffect(() => {
    if (isCacheRestored) truncateCachedFeeds(queryClient);
  }, [isCacheRestored, queryClient]);
}
