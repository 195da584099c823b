import type { Page } from '@playwright/test';

import { locateTagChip } from './support/clipDetails';
import { locateField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addAssets, pickVideos } from './support/importVideos';
import { openTab } from './support/navigation';
import { expectPlaying } from './support/player';
import { startCountingTaps } from './support/taps';

const SQUAT_TRIPLES = [
  { recordedAt: '2026-03-14T18:00', weight: '140' },
  { recordedAt: '2026-06-20T18:00', weight: '155' },
  { recordedAt: '2026-09-03T18:00', weight: '150' },
];

async function openSquatProgress(phone: Page) {
  await openTab(phone, 'Library');
  await phone.getByText('Lifts', { exact: true }).click();
  await phone.getByRole('button', { name: /^Squat Best/ }).click();
}

test.beforeEach(async ({ phone }) => {
  await pickVideos(phone, await addAssets(phone, SQUAT_TRIPLES));
  await pressButton(phone, 'Quick tag');
  await locateTagChip(phone, 'Squat').click();
  await locateField(phone, 'Reps').fill('3');
  for (const [index, { weight }] of SQUAT_TRIPLES.entries()) {
    await expect(phone.getByText(`Clip ${index + 1} of 3`)).toBeVisible();
    await locateField(phone, 'Weight').fill(weight);
    await phone.getByRole('button', { name: /^Save and/ }).click();
  }
  await openTab(phone, 'Home');
});

test('the best squat triple plays four taps from Home', async ({ phone }) => {
  const getTapCount = await startCountingTaps(phone);

  await openSquatProgress(phone);
  await phone.getByRole('button', { name: /^Best 155 kg × 3/ }).click();

  await expectPlaying(phone);
  expect(await getTapCount()).toBe(4);
});

test('a comparison with an earlier squat plays four taps from Home', async ({ phone }) => {
  const getTapCount = await startCountingTaps(phone);

  await openSquatProgress(phone);
  await phone.getByRole('button', { name: 'Then and now' }).click();

  await expectPlaying(phone, 2);
  expect(await getTapCount()).toBe(4);
});

test('a transformation plays four taps from Home', async ({ phone }) => {
  const getTapCount = await startCountingTaps(phone);

  await openSquatProgress(phone);
  await phone.getByRole('button', { name: 'Make a transformation' }).click();

  await expectPlaying(phone);
  expect(await getTapCount()).toBe(4);
});

test('a chart point opens its clip', async ({ phone }) => {
  await openSquatProgress(phone);
  await phone.getByRole('radio', { name: 'All time' }).click();

  await phone.getByRole('slider', { name: 'Best estimated 1RM' }).click();

  await expect(phone.getByRole('heading', { name: /20 Jun/ })).toBeVisible();
  await expectPlaying(phone);
});
