import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';

import { backUpVideo, expectBackedUpTile, openBackupScreen, turnBackupOn } from './support/backup';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { locateClipTiles } from './support/library';
import { openTab } from './support/navigation';
import { setPhoneState } from './support/phoneState';
import { chooseMenuAction, expectPlaying, openClip } from './support/player';
import { API_URL } from './support/stackConfig';

const ORIGINAL_URL_PATTERN = /\/original\.\w+\?/;

function waitForRendition(phone: Page) {
  return phone.waitForResponse(/\/rendition\.mp4\?/);
}

test('acceptance 10: a cloud-only clip is not available offline', async ({
  phone,
  openPhone,
  user,
}) => {
  await backUpVideo(phone);
  const newPhone = await openPhone(user);
  await openTab(newPhone, 'Library');
  await expectBackedUpTile(newPhone);

  await setPhoneState(newPhone, { network: 'offline' });
  await openClip(newPhone);
  await expect(newPhone.getByText('Not available offline')).toBeVisible();

  await setPhoneState(newPhone, { network: 'wifi' });
  await expectPlaying(newPhone);
});

test('acceptance 11: a backup fails after 3 retries, and the retry button works', async ({
  phone,
}) => {
  let attemptCount = 0;
  phone.on('response', (response) => {
    if (response.url().endsWith('/upload-url') && response.request().method() === 'POST')
      attemptCount += 1;
  });
  await phone.clock.install();
  await turnBackupOn(phone);
  await setPhoneState(phone, { isStorageReachable: false });
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }]);
  await openBackupScreen(phone);

  for (const [retryIndex, delay] of ['01:00', '05:00', '30:00'].entries()) {
    await expect.poll(() => attemptCount).toBe(retryIndex + 1);
    await expect(phone.getByText('It will be tried again soon.')).toBeVisible();
    await phone.clock.fastForward(delay);
  }
  await expect(phone.getByText('Cloud storage couldn’t be reached.')).toBeVisible();
  expect(attemptCount).toBe(4);

  await setPhoneState(phone, { isStorageReachable: true });
  await phone.getByRole('button', { name: /^Retry/ }).click();
  await pressButton(phone, 'Back');
  await openTab(phone, 'Library');
  await expectBackedUpTile(phone);
});

test('an upload stops on mobile data and finishes on Wi-Fi after a restart', async ({ phone }) => {
  await turnBackupOn(phone);
  // The handler never answers, which keeps the upload in flight.
  await phone.route(ORIGINAL_URL_PATTERN, noop);
  const uploadStarted = phone.waitForRequest(ORIGINAL_URL_PATTERN, { timeout: 60_000 });
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }]);
  await uploadStarted;

  await setPhoneState(phone, { network: 'mobile' });
  await openTab(phone, 'Settings');
  await expect(phone.getByText('Waiting for Wi-Fi')).toBeVisible();

  await phone.reload();
  await phone.unrouteAll();
  await openTab(phone, 'Library');
  await setPhoneState(phone, { network: 'wifi' });
  await expectBackedUpTile(phone);
});

test('a second phone streams the clip by Range requests and receives edits', async ({
  phone,
  openPhone,
  user,
}) => {
  await backUpVideo(phone);
  const secondPhone = await openPhone(user);
  await openTab(secondPhone, 'Library');
  await expect(locateClipTiles(secondPhone).locator('img')).toHaveJSProperty('complete', true);

  const [response] = await Promise.all([waitForRendition(secondPhone), openClip(secondPhone)]);
  expect(response.status()).toBe(206);
  expect(await response.request().headerValue('range')).toBe('bytes=0-');
  await expectPlaying(secondPhone);

  await openClip(phone);
  await phone.getByRole('switch', { name: 'Favorite' }).click();
  await expect(secondPhone.getByRole('switch', { name: 'Favorite' })).toBeChecked();
});

test('a backed-up clip streams after its video is deleted from Photos, and can be saved back', async ({
  phone,
}) => {
  await backUpVideo(phone);
  await phone.evaluate(() => window.devControls.clearPhotoLibrary());

  await Promise.all([waitForRendition(phone), openClip(phone)]);
  await expectPlaying(phone);
  await expect(phone.getByText('Missing')).toHaveCount(0);

  await chooseMenuAction(phone, 'Save to Photos');
  await expect(phone.getByText('Saved to Photos')).toBeVisible();
  expect(await phone.evaluate(() => window.devControls.getState().assets)).toHaveLength(1);
});

test('importing and tagging with backup off sends no clip data', async ({ phone, user }) => {
  const writeRequests: string[] = [];
  phone.on('request', (request) => {
    if (request.url().startsWith(API_URL) && request.method() !== 'GET')
      writeRequests.push(request.url());
  });

  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }]);
  await openClip(phone);
  await pressButton(phone, 'Tags');
  await phone.getByRole('checkbox', { name: 'Squat', exact: true }).click();
  await pressButton(phone, 'Save');
  await pressButton(phone, 'Close player');
  await expect(locateClipTiles(phone)).toHaveAccessibleName(/^Squat/);
  // A background run syncs and uploads everything that is pending before it resolves.
  await phone.evaluate(() => window.devControls.runBackgroundTask());

  expect(writeRequests).toEqual([]);
  expect((await user.api.GET('/sync')).data).toMatchObject({ cursor: 0, clips: [], tags: [] });
});
