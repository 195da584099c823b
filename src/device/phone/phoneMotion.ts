import { Accelerometer } from 'expo-sensors';

import type { MotionSensor } from '@/src/device/motion';

/** A knock lasts about 20 ms. Android needs HIGH_SAMPLING_RATE_SENSORS for this rate. */
const SAMPLE_INTERVAL_MS = 5;

export const phoneMotion: MotionSensor = {
  isAvailable: () => Accelerometer.isAvailableAsync(),
  subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, timestampMs: timestamp * 1000 }),
    );
    return () => subscription.remove();
  },
};
