import type { Page } from '@playwright/test';

import { TEST_LOGIN_PASSWORD } from '@/dev/testLogins';
import { test as base, expect } from '@/e2e/support/fixtures';
import { signIn } from '@/e2e/support/navigation';
import type { ThemeName } from '@/src/theme';

import { emulateFontScale, freezeVideos, hideCaptureArtifacts, setDefaultTheme } from './emulation';

const READ_RECEIPT_URL_PATTERN = /\/(clips\/[^/]+\/view|notifications\/read)$/;

export interface DisplayOptions {
  themeName: ThemeName;
  fontScale: number;
}

interface Fixtures {
  /** A phone with the demo account, which all tests share and none may change. */
  demoPhone: Page;
}

export const test = base.extend<DisplayOptions & Fixtures>({
  themeName: ['dark', { option: true }],
  fontScale: [1, { option: true }],
  openPhone: ({ openPhone, themeName, fontScale }, provide) =>
    provide(async (credentials) => {
      const phone = await openPhone();
      await hideCaptureArtifacts(phone);
      await freezeVideos(phone);
      await setDefaultTheme(phone, themeName);
      if (fontScale !== 1) await emulateFontScale(phone, fontScale);
      if (credentials) await signIn(phone, credentials);
      return phone;
    }),
  demoPhone: async ({ openPhone }, provide) => {
    const phone = await openPhone();
    await phone.route(READ_RECEIPT_URL_PATTERN, (route) => route.fulfill({ status: 204 }));
    await signIn(phone, { email: 'sam@example.com', password: TEST_LOGIN_PASSWORD });
    await expect(phone.getByRole('button', { name: /^[^,]+ · \d+ clips/ })).toHaveCount(5);
    await provide(phone);
  },
});

export { expect };
