import { expect, type Locator, type Page } from '@playwright/test';

import { locateField, pressButton } from './controls';

export function locateTagChip(phone: Page, name: string): Locator {
  return phone.getByRole('checkbox', { name, exact: true });
}

export async function submitNewTag(phone: Page, name: string): Promise<void> {
  await pressButton(phone, 'New tag');
  await locateField(phone, 'Tag name').fill(name);
  await pressButton(phone, 'Add tag');
}

/** Opens Clip details from the Player, runs `editFields`, and saves. */
export async function editClipDetails(phone: Page, editFields: () => Promise<void>): Promise<void> {
  await pressButton(phone, 'Tags');
  await editFields();
  await pressButton(phone, 'Save');
  await expect(phone.getByRole('dialog')).toHaveCount(0);
}
