import type { Page } from '@playwright/test';
import { format, subWeeks } from 'date-fns';
import { range } from 'es-toolkit';

import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { createServerClips, locateClipTiles, startSelection } from './support/library';
import { openTab } from './support/navigation';

test.describe('a library of 120 weekly sessions', () => {
  const OLD_SESSION = 'Sat 16 Mar 2024';
  let phone: Page;

  async function jumpToOldSession() {
    await pressButton(phone, 'Calendar');
    await pressButton(phone, 'December 2025, choose month and year');
    await pressButton(phone, 'Previous year');
    await pressButton(phone, 'March 2024');
    await pressButton(phone, 'Saturday 16 March 2024, Training day');
  }

  test.beforeEach(async ({ user, openPhone }) => {
    const dates = range(120).map((weekCount) => subWeeks(new Date(2025, 11, 27), weekCount));
    await createServerClips(
      user,
      dates.map((date) => ({ sessionDate: format(date, 'yyyy-MM-dd') })),
    );
    phone = await openPhone(user);
    await openTab(phone, 'Library');
  });

  test('the calendar jumps to a session beyond the loaded pages', async () => {
    await jumpToOldSession();

    await expect(phone.getByRole('heading', { name: OLD_SESSION })).toBeInViewport();
    await expect(phone.getByRole('heading', { name: 'Sat 23 Mar 2024' })).not.toBeInViewport();
  });

  test('a recent session on Home opens in the Library', async () => {
    await openTab(phone, 'Home');
    await pressButton(phone, 'Sat 29 Nov 2025 · 1 clip');

    await expect(phone.getByRole('heading', { name: 'Sat 29 Nov 2025' })).toBeInViewport();
  });

  test('a newly imported session appears at the top of the list', async () => {
    await expect(phone.getByRole('heading', { name: 'Sat 27 Dec 2025' })).toBeInViewport();

    await importVideos(phone, [{ recordedAt: '2025-12-29T18:00' }]);

    await expect(phone.getByRole('heading', { name: 'Mon 29 Dec 2025' })).toBeInViewport();
  });

  test('marking a favorite keeps the scroll position', async () => {
    await jumpToOldSession();
    const heading = phone.getByRole('heading', { name: OLD_SESSION });
    await startSelection(phone.getByRole('button', { name: `${OLD_SESSION}, 0:12` }));
    const initialBounds = await heading.boundingBox();

    await pressButton(phone, 'Favorite');

    await expect(phone.getByRole('button', { name: 'Untagged clip, Favorite' })).toBeInViewport();
    expect(await heading.boundingBox()).toMatchObject({ y: initialBounds?.y });
  });
});

test.describe('with two of three clips selected', () => {
  test.beforeEach(async ({ phone }) => {
    await importVideos(
      phone,
      ['18:00', '18:10', '18:20'].map((time) => ({ recordedAt: `2025-03-14T${time}` })),
    );
    await startSelection(locateClipTiles(phone).first());
    await locateClipTiles(phone, 'checkbox').nth(1).click();
    await expect(phone.getByRole('heading', { name: '2 selected' })).toBeVisible();
  });

  test('Tag applies an exercise to both', async ({ phone }) => {
    await pressButton(phone, 'Tag');
    await phone.getByRole('checkbox', { name: 'Deadlift', exact: true }).click();
    await pressButton(phone, 'Save');

    await expect(phone.getByRole('button', { name: /^Deadlift, / })).toHaveCount(2);
  });

  test('Move puts both in another session', async ({ phone }) => {
    await pressButton(phone, 'Move');
    await phone
      .getByRole('dialog')
      .getByRole('button', { name: /day 1 \w+ \d{4}$/ })
      .click();

    await expect(phone.getByRole('button', { name: /^Play session/ })).toHaveCount(2);
    await expect(phone.getByRole('button', { name: 'Untagged clip, Fri 14 Mar 2025' })).toHaveCount(
      1,
    );
  });

  test('Remove deletes both after a confirmation', async ({ phone }) => {
    await pressButton(phone, 'Remove');
    await pressButton(phone.getByRole('dialog', { name: 'Remove 2 clips?' }), 'Remove');

    await expect(locateClipTiles(phone)).toHaveCount(1);
  });

  test('the back button closes an open sheet before it ends the selection', async ({ phone }) => {
    await pressButton(phone, 'Move');
    await expect(phone.getByRole('dialog')).toBeVisible();

    await phone.keyboard.press('Escape');
    await expect(phone.getByRole('dialog')).toBeHidden();
    await expect(phone.getByRole('heading', { name: '2 selected' })).toBeVisible();

    await phone.keyboard.press('Escape');
    await expect(phone.getByRole('heading', { name: 'Library' })).toBeVisible();
  });
});
