import type { Page } from '@playwright/test';

import { locateTagChip } from './support/clipDetails';
import { locateField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addAssets, importVideos } from './support/importVideos';
import { locateClipTiles } from './support/library';
import { openTab } from './support/navigation';
import { startCountingTaps } from './support/taps';

const EXERCISE_BY_POSITION = { 1: 'Squat', 5: 'Bench press', 9: 'Deadlift' };

function buildWorkout(clipCount: number) {
  return Array.from({ length: clipCount }, (_, index) => ({
    recordedAt: `2026-03-14T18:${10 + index}`,
  }));
}

/** Tags the first of two clips as a squat of 140 kg × 3, and ends on the second. */
async function tagFirstClip(phone: Page) {
  await importVideos(phone, buildWorkout(2));
  await phone.getByRole('button', { name: /^Quick tag, / }).click();
  await locateTagChip(phone, 'Squat').click();
  await locateField(phone, 'Weight').fill('140');
  await locateField(phone, 'Reps').fill('3');
  await pressButton(phone, 'Save and next');
  await expect(phone.getByText('Clip 2 of 2')).toBeVisible();
}

test('importing 12 clips and tagging three exercises takes at most 30 taps', async ({ phone }) => {
  await phone.evaluate(() => window.devControls.clearPhotoLibrary());
  await addAssets(phone, buildWorkout(12));
  const getTapCount = await startCountingTaps(phone);

  await openTab(phone, 'Library');
  await phone.getByRole('button', { name: 'Browse by day' }).first().click();
  await pressButton(phone, 'Allow access');
  await phone.getByRole('button', { name: /^Select all/ }).click();
  await pressButton(phone, 'Import 12 videos');
  await pressButton(phone, 'Quick tag');
  for (let position = 1; position <= 12; position += 1) {
    await expect(phone.getByText(`Clip ${position} of 12`)).toBeVisible();
    const exercise = EXERCISE_BY_POSITION[position];
    if (exercise) await locateTagChip(phone, exercise).click();
    await phone.getByRole('button', { name: /^Save and/ }).click();
  }

  for (const exercise of Object.values(EXERCISE_BY_POSITION)) {
    await expect(locateClipTiles(phone).filter({ hasText: exercise })).toHaveCount(4);
  }
  expect(await getTapCount()).toBe(21);
});

test('the tag, weight and reps carry over to the next clip', async ({ phone }) => {
  await tagFirstClip(phone);

  await pressButton(phone, 'Save and finish');

  await expect(phone.getByRole('button', { name: /^Squat, 140 kg × 3/ })).toHaveCount(2);
});

test('a heavier triple is offered as a PR, with its margin', async ({ phone }) => {
  await tagFirstClip(phone);

  await pressButton(phone, 'Increase weight');
  await expect(phone.getByText(/^2.5 kg more than 14 Mar/)).toBeVisible();
  await pressButton(phone, 'Mark as PR');
  await pressButton(phone, 'Save and finish');

  await expect(phone.getByRole('button', { name: /^Squat, 142.5 kg × 3, PR/ })).toBeVisible();
});
