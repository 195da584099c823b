import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import {
  chooseMenuAction,
  expectPlaying,
  getPlaybackTime,
  getVisibleVideos,
  openClip,
  pausePlayback,
  seekToFraction,
  tapSlider,
} from './support/player';

async function expectOffsetWithin100Ms(phone: Page, expectedOffsetSec: number) {
  await expect
    .poll(async () => {
      const [reference, subject] = await getVisibleVideos(phone);
      return Math.abs(subject!.currentTime - reference!.currentTime - expectedOffsetSec);
    })
    .toBeLessThan(0.1);
}

test.beforeEach(async ({ phone }) => {
  await importVideos(phone, [
    { recordedAt: '2025-03-14T18:00' },
    { recordedAt: '2025-02-14T18:00' },
    { recordedAt: '2025-01-14T18:00' },
  ]);
  await openClip(phone);
  await chooseMenuAction(phone, 'Compare');
  await phone.getByRole('button', { name: 'Choose a clip' }).click();
  await phone.getByRole('checkbox', { name: /14 Jan/ }).click();
  await expectPlaying(phone, 2);
});

test('two clips stay within 100 ms through play, pause and seek', async ({ phone }) => {
  await expect.poll(() => getPlaybackTime(phone)).toBeGreaterThan(2);
  await expectOffsetWithin100Ms(phone, 0);

  await pausePlayback(phone);
  await expectOffsetWithin100Ms(phone, 0);

  await seekToFraction(phone, 0.25);
  expect(await getPlaybackTime(phone)).toBeCloseTo(1.5, 1);
  await expectOffsetWithin100Ms(phone, 0);

  await phone.getByRole('button', { name: 'Play', exact: true }).click();
  await expect.poll(() => getPlaybackTime(phone)).toBeGreaterThan(3);
  await expectOffsetWithin100Ms(phone, 0);
});

test('an alignment offset holds during playback', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Align' }).click();
  await tapSlider(phone.getByRole('slider', { name: 'Position in 14 Jan' }), 0.25);
  await tapSlider(phone.getByRole('slider', { name: 'Position in 14 Mar' }), 0.5);
  await phone.getByRole('button', { name: 'Done' }).click();

  await expect.poll(() => getPlaybackTime(phone)).toBeGreaterThan(2.5);
  await expectOffsetWithin100Ms(phone, 1.5);
});

test('replacing one clip keeps the other', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Replace 14 Mar' }).click();
  await phone.getByRole('checkbox', { name: /14 Feb/ }).click();

  await expect(phone.getByRole('button', { name: 'Replace 14 Feb' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Replace 14 Jan' })).toBeVisible();
  await expectPlaying(phone, 2);
});

test('swapping moves the earlier clip to the right half', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Swap sides' }).click();

  const earlierClipButton = phone.getByRole('button', { name: 'Replace 14 Jan' });
  await expect.poll(async () => (await earlierClipButton.boundingBox())?.x).toBeGreaterThan(195);
});
