import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, PREVIEW_URL } from './e2e/support/stackConfig';

// The headless shell needs half the CPU time of the full browser.
const executablePath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: require.resolve('./e2e/support/exportPreview'),
  webServer: {
    command: 'npm run test:stack',
    url: `${API_URL}/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
});
