import type { AccelerometerSample, MotionSensor } from '@/src/device/motion';

import { createListenerSet } from '@/dev/fakes/listenerSet';

const SAMPLE_INTERVAL_MS = 10;
const AT_REST_G: number[] = Array(50).fill(1);
/** Acceleration along z: half a second at rest, one damped knock, and rest again. */
const BUMP_WAVEFORM_G = [...AT_REST_G, 3.4, 0.2, 1.4, 0.9, ...AT_REST_G];

export interface FakeMotion extends MotionSensor {
  emitBump(): void;
}

export function createFakeMotion(): FakeMotion {
  const { subscribe, emit } = createListenerSet<AccelerometerSample>();
  let timestampMs = 0;

  return {
    isAvailable: async () => true,
    subscribe,
    emitBump() {
      timestampMs = Math.max(timestampMs, performance.now());
      for (const z of BUMP_WAVEFORM_G) {
        timestampMs += SAMPLE_INTERVAL_MS;
        emit({ x: 0, y: 0, z, timestampMs });
      }
    },
  };
}
