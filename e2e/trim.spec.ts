import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { locateClipTiles } from './support/library';
import {
  chooseMenuAction,
  dragBy,
  expectPlaying,
  getPlaybackTime,
  openClip,
  pausePlayback,
} from './support/player';

/** Drags the start handle as far as it goes, which leaves the last second of the six. */
async function selectLastSecond(phone: Page) {
  await chooseMenuAction(phone, 'Trim');
  const startHandle = phone.getByRole('slider', { name: 'Trim start' });
  await dragBy(startHandle, { x: 340 });
  await expect(startHandle).toHaveAttribute('aria-valuetext', '0:05.00');
}

async function saveAndClosePlayer(phone: Page) {
  await phone.getByRole('button', { name: 'Save' }).click();
  await phone.getByRole('button', { name: 'Close player' }).click();
}

test.beforeEach(async ({ phone }) => {
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }]);
  await openClip(phone);
});

test('playback stays within the saved trim', async ({ phone }) => {
  await selectLastSecond(phone);
  await saveAndClosePlayer(phone);
  await expect(locateClipTiles(phone)).toHaveAccessibleName(/0:01$/);

  await openClip(phone);
  await expectPlaying(phone);
  await pausePlayback(phone);

  expect(await getPlaybackTime(phone)).toBeGreaterThanOrEqual(5);
});

test('the thumbnail follows the trim', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Close player' }).click();
  const thumbnail = locateClipTiles(phone).locator('img').last();
  const untrimmedUri = await thumbnail.getAttribute('src');

  await openClip(phone);
  await selectLastSecond(phone);
  await saveAndClosePlayer(phone);

  await expect(thumbnail).not.toHaveAttribute('src', untrimmedUri!);
});

test('reset restores the whole clip', async ({ phone }) => {
  await selectLastSecond(phone);
  await phone.getByRole('button', { name: 'Save' }).click();

  await chooseMenuAction(phone, 'Trim');
  await phone.getByRole('button', { name: 'Reset' }).click();
  await saveAndClosePlayer(phone);

  await expect(locateClipTiles(phone)).toHaveAccessibleName(/0:06$/);
});

test('closing with an unsaved trim asks first', async ({ phone }) => {
  await selectLastSecond(phone);

  await phone.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(phone.getByText('Discard changes?')).toBeVisible();
});
