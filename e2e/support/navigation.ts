import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { TabParamList } from '@/src/types/navigation';

import type { Credentials } from './users';

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page: Page, credentials: Credentials) {
  await submitSignIn(page, credentials);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function openTab(page: Page, name: keyof TabParamList) {
  await page.getByRole('tab', { name }).click();
}
