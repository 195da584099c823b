import type { Page } from '@playwright/test';

import { editClipDetails, locateTagChip } from './support/clipDetails';
import { locateField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { locateClipTiles } from './support/library';
import { openTab } from './support/navigation';
import { setPhoneState } from './support/phoneState';
import { expectPlaying, openClip } from './support/player';

function locateRows(phone: Page) {
  return phone.getByTestId('collection-clip');
}

/** Creates a collection of both clips, picked newest first, and ends on its screen. */
async function createCollection(phone: Page, kind: 'Highlight' | 'Transformation') {
  await openTab(phone, 'Collections');
  await pressButton(phone, 'New collection');
  await locateField(phone, 'Name').fill('Road to 180');
  await phone.getByRole('radio', { name: kind }).click();
  await pressButton(phone, 'Choose clips');
  await locateClipTiles(phone, 'checkbox').nth(0).click();
  await locateClipTiles(phone, 'checkbox').nth(1).click();
  await pressButton(phone, 'Create with 2 clips');
  await expect(locateRows(phone)).toHaveCount(2);
}

test.beforeEach(({ phone }) =>
  importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }, { recordedAt: '2026-06-20T18:00' }]),
);

test('tagging, searching and building a collection work offline', async ({ phone }) => {
  await setPhoneState(phone, { network: 'offline' });
  await openClip(phone);
  await editClipDetails(phone, () => locateTagChip(phone, 'Deadlift').click());
  await pressButton(phone, 'Close player');

  await openTab(phone, 'Search');
  await phone.getByLabel('Search clips').fill('deadlift');
  await expect(locateClipTiles(phone)).toHaveCount(1);

  await createCollection(phone, 'Highlight');
  await pressButton(phone, 'Play all');
  await expectPlaying(phone);
});

test('a transformation starts in date order', async ({ phone }) => {
  await createCollection(phone, 'Transformation');

  await expect(locateRows(phone)).toHaveText([/14 Mar/, /20 Jun/]);
});

test('dragging a clip reorders the collection', async ({ phone }) => {
  await createCollection(phone, 'Highlight');
  const row = locateRows(phone).first();
  const box = await row.boundingBox();

  await row.hover();
  await phone.mouse.down();
  // The row grows when the long press starts the drag.
  await expect.poll(() => row.boundingBox()).not.toEqual(box);
  await phone.mouse.move(box.x + box.width / 2, box.y + 2 * box.height, { steps: 20 });
  await phone.mouse.up();

  await expect(locateRows(phone)).toHaveText([/14 Mar/, /20 Jun/]);
});

test('a clip is removed from a collection through its menu', async ({ phone }) => {
  await createCollection(phone, 'Highlight');

  await phone.getByRole('button', { name: 'Move or remove clip' }).first().press('Enter');
  await pressButton(phone, 'Remove from collection');

  await expect(locateRows(phone)).toHaveText([/14 Mar/]);
});

test('a collection can be renamed', async ({ phone }) => {
  await createCollection(phone, 'Highlight');

  await pressButton(phone, 'Edit Road to 180');
  await pressButton(phone, 'Rename');
  await locateField(phone, 'Name').fill('  October   meet ');
  await pressButton(phone, 'Save');

  await expect(phone.getByRole('heading', { name: 'October meet' })).toBeVisible();
});

test('a clip is added to a new collection from the Player', async ({ phone }) => {
  await openClip(phone);

  await pressButton(phone, 'Collect');
  await pressButton(phone, 'New collection');
  await locateField(phone, 'Name').fill('Best lifts');
  await pressButton(phone, 'Create');

  await pressButton(phone, 'Close player');
  await openTab(phone, 'Collections');
  await expect(phone.getByRole('button', { name: 'Best lifts, Highlight · 1 clip' })).toBeVisible();
});
