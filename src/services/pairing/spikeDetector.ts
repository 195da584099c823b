import type { AccelerometerSample } from '@/src/device/motion';

/** Within `WINDOW_MS`, shaking a phone or setting it down changes acceleration by under 1.7 g. */
const MIN_CHANGE_G = 2;
/** Covers one sample interval at 100 Hz and two at 200 Hz, with jitter. */
const WINDOW_MS = 12;
/** A phone keeps vibrating after an impact, which must not count as further spikes. */
const DEBOUNCE_MS = 200;

function computeChange(first: AccelerometerSample, second: AccelerometerSample): number {
  return Math.hypot(second.x - first.x, second.y - first.y, second.z - first.z);
}

/**
 * Returns a function that takes consecutive samples, in g, and returns true at the start of each
 * spike. It measures the change in acceleration, so gravity and orientation have no effect.
 */
export function createSpikeDetector(): (sample: AccelerometerSample) => boolean {
  let recentSamples: AccelerometerSample[] = [];
  let lastSpikeMs = -Infinity;

  return (sample) => {
    // The preceding sample always stays, for sensors slower than 100 Hz.
    const baseline = recentSamples.filter(
      ({ timestampMs }, index) => index === 0 || sample.timestampMs - timestampMs <= WINDOW_MS,
    );
    recentSamples = [sample, ...baseline];
    const isSpike =
      sample.timestampMs - lastSpikeMs > DEBOUNCE_MS &&
      baseline.some((earlier) => computeChange(earlier, sample) >= MIN_CHANGE_G);
    if (isSpike) lastSpikeMs = sample.timestampMs;
    return isSpike;
  };
}
