import { expect, type Page } from '@playwright/test';

import { openTab } from '@/e2e/support/navigation';

/** Presses the first button whose accessible name contains `name`. */
export function pressFirstButton(phone: Page, name: string | RegExp) {
  return phone.getByRole('button', { name }).first().click();
}

export async function openExerciseList(phone: Page) {
  await openTab(phone, 'Library');
  await phone.getByRole('radio', { name: 'Lifts' }).click();
}

export async function dismissToast(phone: Page) {
  const button = phone.getByRole('button', { name: 'Dismiss' });
  await button.click();
  await expect(button).toHaveCount(0);
}
