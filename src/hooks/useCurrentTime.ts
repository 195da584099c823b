import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Re-renders once a minute, for relative times on a screen that stays mounted. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}
