import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsScreenActive } from '@/src/hooks/playback/useIsScreenActive';
import { useAccountServices } from '@/src/hooks/useServices';
import { startBumpDetection, type BumpStatus } from '@/src/services/pairing/bumpDetection';

/** Asks for location access once, then runs the sensors while the screen is visible. */
export function useBumpDetection(onBumpSent: () => void): BumpStatus {
  const services = useAccountServices();
  const [status, setStatus] = useState<BumpStatus>('locating');
  const handleBumpSent = useEffectEvent(onBumpSent);
  const permissionRequest = useQuery({
    queryKey: ['locationPermissionRequest'],
    queryFn: () => services.device.location.requestPermission(),
    // Android backgrounds the app under its prompt, and the return must not prompt again.
    staleTime: Infinity,
    gcTime: 0,
  });
  const isEnabled = useIsScreenActive() && !permissionRequest.isPending;

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    startBumpDetection(services, {
      signal: controller.signal,
      onStatusChange: setStatus,
      onBumpSent: () => handleBumpSent(),
    }).catch((error: unknown) => {
      services.crashReporter.reportError(error);
      setStatus('sensorUnavailable');
    });
    return () => controller.abort();
  }, [isEnabled, services]);

  return status;
}
