import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { importVideos, pickVideos } from './support/importVideos';
import { locateClipTiles } from './support/library';
import { openTab } from './support/navigation';
import { setPhoneState } from './support/phoneState';

const THREE_VIDEOS = [
  { recordedAt: '2025-03-14T18:00', sampleName: 'squat' },
  // Before 04:00, so it belongs to the same session.
  { recordedAt: '2025-03-15T00:30', sampleName: 'bench-press' },
  { recordedAt: '2025-03-12T07:15', sampleName: 'deadlift' },
];

function getTiles(phone: Page, name: RegExp) {
  return locateClipTiles(phone).and(phone.getByRole('button', { name }));
}

test('acceptance 1: videos from two dates form two sessions', async ({ phone }) => {
  await importVideos(phone, THREE_VIDEOS);

  await expect(phone.getByRole('heading', { name: /2025/ })).toHaveCount(2);
  await expect(getTiles(phone, /14 Mar 2025/)).toHaveCount(2);
  await expect(getTiles(phone, /12 Mar 2025/)).toHaveCount(1);
});

test('acceptance 2: importing a video again adds no clip', async ({ phone }) => {
  const assetIds = await importVideos(phone, THREE_VIDEOS);

  await pickVideos(phone, assetIds.slice(0, 1));

  await expect(phone.getByText('1 already imported', { exact: true })).toBeVisible();
  await expect(getTiles(phone, /2025/)).toHaveCount(3);
});

test('importing from the photo library stores thumbnails and no video', async ({ phone }) => {
  await importVideos(phone, THREE_VIDEOS);

  const paths = await phone.evaluate(() => window.devControls.listStoredPaths());
  expect(paths.map((path) => path.split('.').at(-1))).toEqual(['jpg', 'jpg', 'jpg']);
});

test('empty and corrupt files are reported, and the rest import', async ({ phone }) => {
  const video = readFileSync('dev/samples/row.mp4');
  await openTab(phone, 'Library');
  await phone.getByRole('button', { name: 'Import', exact: true }).click();

  await phone.getByLabel('Choose files').setInputFiles([
    { name: 'empty.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(0) },
    { name: 'truncated.mp4', mimeType: 'video/mp4', buffer: video.subarray(0, 200) },
    { name: 'row.mp4', mimeType: 'video/mp4', buffer: video },
  ]);
  await phone.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(phone.getByText('1 imported · 2 failed')).toBeVisible();
  await expect(getTiles(phone, /Untagged/)).toHaveCount(1);
});

test('a clip shows "Missing" once its source video is deleted', async ({ phone }) => {
  const [assetId] = await importVideos(phone, THREE_VIDEOS);

  await phone.evaluate((id) => window.devControls.deleteAsset(id), assetId!);

  await expect(getTiles(phone, /Missing/)).toHaveCount(1);
});

test('limited access makes clips ask for access instead of showing "Missing"', async ({
  phone,
}) => {
  await importVideos(phone, THREE_VIDEOS);

  await setPhoneState(phone, { photoAccess: 'limited' });

  await expect(getTiles(phone, /Needs photo access/)).toHaveCount(3);
});
