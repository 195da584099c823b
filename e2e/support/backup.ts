import { expect, type Page } from '@playwright/test';

import { pressButton } from './controls';
import { importVideos } from './importVideos';
import { locateClipTiles } from './library';
import { openTab } from './navigation';

/** Covers the upload and ffmpeg while other tests share the worker. */
export const PROCESSING_TIMEOUT_MS = 90_000;

export async function turnBackupOn(phone: Page) {
  await openTab(phone, 'Settings');
  await phone.getByRole('switch', { name: 'Cloud backup' }).click();
  await pressButton(phone, 'Not now');
}

export async function openBackupScreen(phone: Page) {
  await openTab(phone, 'Settings');
  await phone.getByRole('button', { name: 'Storage and uploads' }).click();
}

export async function expectBackedUpTile(phone: Page) {
  await expect(locateClipTiles(phone)).toHaveAccessibleName(/Backed up/, {
    timeout: PROCESSING_TIMEOUT_MS,
  });
}

/** Turns backup on and backs up one imported video. Ends on the Library tab. */
export async function backUpVideo(phone: Page) {
  await turnBackupOn(phone);
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }]);
  await expectBackedUpTile(phone);
}
