import type { RealtimeClient } from '@/src/api/realtimeClient';
import type { DeviceAdapters } from '@/src/device/adapters';
import type { LocationFix } from '@/src/device/location';

import { createSpikeDetector } from './spikeDetector';

/** The server's pairing radius. A less accurate fix is still sent, but rarely matches. */
const MAX_ACCURACY_M = 100;

export type BumpStatus =
  'locating' | 'ready' | 'imprecise' | 'locationUnavailable' | 'sensorUnavailable';

interface BumpDependencies {
  device: Pick<DeviceAdapters, 'location' | 'motion'>;
  realtime: Pick<RealtimeClient, 'send' | 'getServerTimeMs'>;
}

interface BumpOptions {
  signal: AbortSignal;
  onStatusChange: (status: BumpStatus) => void;
  onBumpSent: () => void;
}

/** Sends a `bump` message with the latest location for each motion spike, until `signal` aborts. */
export async function startBumpDetection(
  { device: { location, motion }, realtime }: BumpDependencies,
  { signal, onStatusChange, onBumpSent }: BumpOptions,
): Promise<void> {
  const [hasSensor, permission] = await Promise.all([
    motion.isAvailable(),
    location.getPermission(),
  ]);
  if (signal.aborted) return;
  if (!hasSensor) return onStatusChange('sensorUnavailable');
  if (permission !== 'granted') return onStatusChange('locationUnavailable');

  let latestFix: LocationFix | null = null;
  const detectSpike = createSpikeDetector();
  onStatusChange('locating');

  const stopLocation = location.watchPosition(
    (fix) => {
      latestFix = fix;
      onStatusChange((fix.accuracyM ?? 0) > MAX_ACCURACY_M ? 'imprecise' : 'ready');
    },
    () => onStatusChange('locationUnavailable'),
  );
  const stopMotion = motion.subscribe((sample) => {
    if (!detectSpike(sample) || !latestFix) return;
    const isSent = realtime.send({
      type: 'bump',
      tappedAt: realtime.getServerTimeMs(),
      ...latestFix,
    });
    if (isSent) onBumpSent();
  });
  signal.addEventListener('abort', stopLocation);
  signal.addEventListener('abort', stopMotion);
}
