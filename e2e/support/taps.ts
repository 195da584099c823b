import type { Page } from '@playwright/test';

/** Counts the taps that reach the page from now on, and returns the function that reads the count. */
export async function startCountingTaps(phone: Page): Promise<() => Promise<number>> {
  const counter = await phone.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}
