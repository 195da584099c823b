import { expect, type Page } from '@playwright/test';

import type { NewAsset } from '@/dev/devControls';

import { openTab } from './navigation';

export function addAssets(phone: Page, assets: NewAsset[]): Promise<string[]> {
  return phone.evaluate((newAssets) => window.devControls.addAssets(newAssets), assets);
}

/** Opens the system picker from the Library tab and submits `assetIds`. */
export async function pickVideos(phone: Page, assetIds: string[]): Promise<void> {
  await openTab(phone, 'Library');
  await phone.getByRole('button', { name: 'Import', exact: true }).click();
  const picker = phone.getByRole('dialog', { name: 'Video picker' });
  for (const assetId of assetIds) await picker.locator(`[data-asset-id="${assetId}"]`).click();
  await picker.getByRole('button', { name: 'Add', exact: true }).click();
}

/** Adds `assets` to the photo library and imports them. Ends on the Library tab, without a toast. */
export async function importVideos(phone: Page, assets: NewAsset[]): Promise<string[]> {
  const assetIds = await addAssets(phone, assets);
  await pickVideos(phone, assetIds);
  const toast = phone.getByRole('status').filter({ hasText: `${assets.length} imported` });
  await toast.getByRole('button', { name: 'Dismiss' }).click();
  await expect(toast).toHaveCount(0);
  return assetIds;
}
