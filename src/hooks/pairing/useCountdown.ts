import { useEffect, useState } from 'react';

import { useAccountServices } from '@/src/hooks/useServices';

/** Returns the whole seconds until `expiresAt` on the server's clock, and 0 afterwards. */
export function useCountdown(expiresAt: string): number {
  const { realtime } = useAccountServices();
  const [nowMs, setNowMs] = useState(() => realtime.getServerTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(realtime.getServerTimeMs()), 1000);
    return () => clearInterval(timer);
  }, [realtime]);
  return Math.max(0, Math.round((Date.parse(expiresAt) - nowMs) / 1000));
}
