import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { openTab } from './support/navigation';
import { setPhoneState } from './support/phoneState';
import {
  chooseMenuAction,
  dragBy,
  expectPlaying,
  getPlaybackTime,
  getVideoSurface,
  getVisibleVideo,
  openClip,
  pausePlayback,
  seekToFraction,
  swipeToClip,
} from './support/player';

/** Imports one session of six-second clips. */
function importSession(phone: Page, clipCount: number) {
  const assets = Array.from({ length: clipCount }, (_, index) => ({
    recordedAt: `2026-03-14T18:0${index}`,
  }));
  return importVideos(phone, assets);
}

test('opens on the tapped clip and swipes through the session', async ({ phone }) => {
  await importSession(phone, 5);
  await openClip(phone, 1);
  await expect(phone.getByText('2 of 5')).toBeVisible();
  await expectPlaying(phone);

  await swipeToClip(phone, 'next');
  await expect(phone.getByText('3 of 5')).toBeVisible();
  await expectPlaying(phone);
  await expect(phone.locator('video')).toHaveCount(3);

  await swipeToClip(phone, 'previous');
  await expect(phone.getByText('2 of 5')).toBeVisible();

  await phone.getByRole('button', { name: 'Close player' }).click();
  await expect(phone.locator('video')).toHaveCount(0);
});

test('a double tap only ever sets the like, and the menu removes it', async ({ phone }) => {
  await importSession(phone, 1);
  await openClip(phone);
  const likedIndicator = phone.getByRole('img', { name: 'Liked' });

  await getVideoSurface(phone).dblclick();
  await expect(likedIndicator).toBeVisible();
  await getVideoSurface(phone).dblclick();

  await chooseMenuAction(phone, 'Remove like');
  await expect(likedIndicator).toBeHidden();
});

test('an edit keeps the page and the position when the clip stops matching the search', async ({
  phone,
}) => {
  await importSession(phone, 2);
  const favoriteSwitch = phone.getByRole('switch', { name: 'Favorite' });
  for (const tileIndex of [0, 1]) {
    await openClip(phone, tileIndex);
    await favoriteSwitch.click();
    await expect(favoriteSwitch).toBeChecked();
    await phone.getByRole('button', { name: 'Close player' }).click();
  }
  await openTab(phone, 'Search');
  await phone.getByRole('checkbox', { name: 'Favorites' }).click();
  await openClip(phone);
  await expectPlaying(phone);
  await pausePlayback(phone);
  await seekToFraction(phone, 0.5);

  await favoriteSwitch.click();

  await expect(favoriteSwitch).not.toBeChecked();
  await expect(phone.getByText('1 of 2')).toBeVisible();
  expect(await getPlaybackTime(phone)).toBeCloseTo(3, 1);
});

test('reviews form at quarter speed and frame by frame', async ({ phone }) => {
  await importSession(phone, 1);
  await openClip(phone);
  await phone.getByRole('button', { name: 'Speed 1×' }).click();
  await phone.getByRole('button', { name: 'Speed 0.5×' }).click();
  await expect.poll(() => getVisibleVideo(phone)).toMatchObject({ playbackRate: 0.25 });

  await getVideoSurface(phone).click();
  await expect(getVideoSurface(phone)).toHaveAccessibleName('Video, paused');
  await seekToFraction(phone, 0.5);
  await phone.getByRole('button', { name: 'Previous frame' }).click();
  const previousFrameTime = await getPlaybackTime(phone);
  await phone.getByRole('button', { name: 'Next frame' }).click();

  expect((await getPlaybackTime(phone)) - previousFrameTime).toBeCloseTo(0.0333, 3);
});

test('a scrub that drifts upward does not turn the page', async ({ phone }) => {
  await importSession(phone, 2);
  await openClip(phone);
  await expectPlaying(phone);
  await pausePlayback(phone);

  await dragBy(phone.getByRole('slider', { name: 'Playback position' }), { x: 150, y: -200 });

  await expect.poll(() => getPlaybackTime(phone)).toBeCloseTo(5.95, 2);
  await expect(phone.getByText('1 of 2')).toBeVisible();
});

test('the mute choice survives a restart', async ({ phone }) => {
  await importSession(phone, 1);
  await openClip(phone);
  await phone.getByRole('button', { name: 'Mute' }).click();

  await phone.reload();
  await openTab(phone, 'Library');
  await openClip(phone);

  await expect.poll(() => getVisibleVideo(phone)).toMatchObject({ isMuted: true, isPaused: false });
});

test('removing a clip continues with the next one', async ({ phone }) => {
  await importSession(phone, 3);
  await openClip(phone, 1);

  await chooseMenuAction(phone, 'Remove clip');
  await phone.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(phone.getByText('2 of 2')).toBeVisible();
  await expectPlaying(phone);
});

test('a video deleted from the photo library is missing', async ({ phone }) => {
  const [assetId] = await importSession(phone, 1);
  await phone.evaluate((id) => window.devControls.deleteAsset(id), assetId!);

  await openClip(phone);

  await expect(phone.getByRole('alert')).toContainText('Missing');
});

test('a clip plays as soon as photo access is granted', async ({ phone }) => {
  await importSession(phone, 1);
  await setPhoneState(phone, { photoAccess: 'undetermined' });
  await openClip(phone);

  await phone.getByRole('button', { name: 'Allow access' }).click();

  await expectPlaying(phone);
});
