const INITIAL_DELAY_MS = 1000;

/**
 * Doubles the delay for each earlier failure, up to `maxDelayMs`. Jitter of up to half keeps
 * devices from all returning at once after an outage.
 */
export function computeBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return delayMs * (1 - Math.random() / 2);
}
