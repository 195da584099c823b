import type { Page } from '@playwright/test';

import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { createServerClips, locateClipTiles } from './support/library';
import { openTab } from './support/navigation';

const { squat, deadlift } = BUILT_IN_TAGS;

test('acceptance 4: the PR-only filter leaves one of three clips', async ({ phone }) => {
  await importVideos(
    phone,
    ['18:00', '18:10', '18:20'].map((time) => ({ recordedAt: `2025-03-14T${time}` })),
  );
  await locateClipTiles(phone).first().click();
  await phone.getByLabel('PR', { exact: true }).first().click();
  await phone.getByRole('button', { name: /^Close/ }).click();
  await openTab(phone, 'Search');
  await expect(locateClipTiles(phone)).toHaveCount(3);

  await phone.getByRole('checkbox', { name: 'PR only' }).click();

  await expect(locateClipTiles(phone)).toHaveCount(1);
  await expect(locateClipTiles(phone)).toHaveAccessibleName(/, PR, /);
});

test.describe('with two squats and a deadlift', () => {
  let phone: Page;

  test.beforeEach(async ({ user, openPhone }) => {
    await createServerClips(user, [
      { sessionDate: '2025-03-14', tagIds: [squat.id], weight: 140, weightUnit: 'kg', reps: 3 },
      { sessionDate: '2025-04-02', tagIds: [squat.id], weight: 305, weightUnit: 'lb', reps: 5 },
      { sessionDate: '2025-03-10', tagIds: [deadlift.id], weight: 180, weightUnit: 'kg', reps: 3 },
    ]);
    phone = await openPhone(user);
    await openTab(phone, 'Search');
    await expect(locateClipTiles(phone)).toHaveCount(3);
  });

  test('typed words match the exercise and the date together', async () => {
    await phone.getByRole('searchbox').pressSequentially('squat march');

    await expect(locateClipTiles(phone)).toHaveText([/140 kg × 3/]);
  });

  test('the exercise and reps filters combine', async () => {
    await pressButton(phone, 'Exercise');
    await phone.getByRole('checkbox', { name: 'Squat' }).click();
    await pressButton(phone, 'Show 2 clips');
    await pressButton(phone, 'Reps');
    await phone.getByRole('radio', { name: '5 reps' }).click();
    await pressButton(phone, 'Show 1 clip');

    await expect(locateClipTiles(phone)).toHaveText([/138.5 kg × 5/]);
  });

  test('heaviest first sorts across units', async () => {
    await pressButton(phone, 'Newest first');

    await expect(locateClipTiles(phone)).toHaveText([/180 kg/, /140 kg/, /138.5 kg/]);
  });

  test('"No clips match" offers to clear the filters', async () => {
    await phone.getByRole('searchbox').fill('snatch');
    await expect(phone.getByRole('heading', { name: 'No clips match' })).toBeVisible();

    await pressButton(phone, 'Clear filters');

    await expect(locateClipTiles(phone)).toHaveCount(3);
  });

  test('a result opens the Player over the results', async () => {
    await phone.getByRole('searchbox').fill('squat');
    await expect(locateClipTiles(phone)).toHaveCount(2);

    await locateClipTiles(phone).last().click();

    await expect(phone.getByText('2 of 2')).toBeVisible();
  });
});
