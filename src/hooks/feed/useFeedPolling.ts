import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAuthStatus } from '@/src/hooks/auth/useAuthStatus';
import { useIsScreenActive } from '@/src/hooks/playback/useIsScreenActive';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAccountServices } from '@/src/hooks/useServices';
import { socialKeys } from '@/src/services/social/queryKeys';

/** Short enough that a shared clip arrives within 10 s without the WebSocket. */
const POLLING_INTERVAL_MS = 8_000;

/** Polls while the calling screen is visible and the WebSocket is down. */
export function useFeedPolling(): void {
  const { realtime } = useAccountServices();
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const { isConnected } = useStore(realtime.statusStore);
  const hasValidTokens = useAuthStatus() === 'signedIn';
  const isPolling = isScreenActive && isOnline && hasValidTokens && !isConnected;

  useEffect(() => {
    if (!isPolling) return;
    const timer = setInterval(() => {
      // A request slower than the interval must be allowed to finish.
      void queryClient.invalidateQueries({ queryKey: socialKeys.all }, { cancelRefetch: false });
    }, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling, queryClient]);
}
