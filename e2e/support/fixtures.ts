import { test as base, expect } from '@playwright/test';
import type { BrowserContext, Page } from '@playwright/test';

import { signIn } from './navigation';
import { API_URL, PHOTO_LIBRARY_URL, PREVIEW_URL } from './stackConfig';
import { createUser } from './users';
import type { Credentials, TestUser } from './users';

/** Chromium's lines for failed requests, which tests provoke, and one library's notice. */
const IGNORED_MESSAGE =
  /^(Failed to load resource|WebSocket connection to|\[Reanimated] Reduced motion setting)/;

interface Fixtures {
  /** Opens the app on a new phone (a browser context), signed in if `credentials` are given. */
  openPhone: (credentials?: Credentials) => Promise<Page>;
  /** A new, onboarded account. */
  user: TestUser;
  /** A phone on which `user` is signed in. */
  phone: Page;
}

function recordConsoleProblems(page: Page, problems: string[]) {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !IGNORED_MESSAGE.test(message.text())) problems.push(message.text());
  });
}

/** Every test also fails if one of its phones logs an error or a warning. */
export const test = base.extend<Fixtures>({
  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];
    const localStorage = [
      { name: 'dev.serverUrl', value: API_URL },
      { name: 'dev.photoLibraryUrl', value: PHOTO_LIBRARY_URL },
    ];

    await provide(async (credentials) => {
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      recordConsoleProblems(page, consoleProblems);
      await page.goto('/');
      if (credentials) await signIn(page, credentials);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  user: async ({}, provide) => provide(await createUser()),
  phone: async ({ openPhone, user }, provide) => provide(await openPhone(user)),
});

export { expect };
