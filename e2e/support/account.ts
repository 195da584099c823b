import { expect, type Page } from '@playwright/test';

import { openTab } from './navigation';
import type { Credentials } from './users';

export async function submitSignUp(phone: Page, { email, password }: Credentials) {
  await phone.getByRole('button', { name: 'Create an account' }).click();
  await phone.getByLabel('Email', { exact: true }).fill(email);
  await phone.getByLabel('Password', { exact: true }).fill(password);
  await phone.getByRole('button', { name: 'Create account' }).click();
}

export async function completeOnboarding(phone: Page, displayName: string) {
  await phone.getByLabel('Display name').fill(displayName);
  await phone.getByRole('button', { name: 'Continue' }).click();
  await expect(phone.getByRole('heading', { name: 'How do you train?' })).toBeVisible();
  await phone.getByRole('button', { name: 'Continue' }).click();
  await phone.getByRole('button', { name: 'Allow access' }).click();
}

export async function openSetting(phone: Page, name: string) {
  await openTab(phone, 'Settings');
  await phone.getByRole('button', { name }).click();
}

export async function signOut(phone: Page) {
  await openSetting(phone, 'Sign out');
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getByRole('button', { name: 'Create an account' })).toBeVisible();
}
