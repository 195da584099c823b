import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

import type { DisplayOptions } from './support/fixtures';

/**
 * Writes `screenshots/<project>/<size>/<area>.<state>.png`.
 * To capture one area in one theme: `npm run screenshots -- library --project dark`.
 */
export default defineConfig<DisplayOptions>(baseConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  // One test walks through many states, since starting a phone costs more than capturing one.
  timeout: 600_000,
  expect: { timeout: 45_000 },
  use: { actionTimeout: 45_000, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'dark', use: { themeName: 'dark' } },
    { name: 'black', use: { themeName: 'black' } },
    { name: 'large-text', use: { themeName: 'dark', fontScale: 2 } },
  ],
});
