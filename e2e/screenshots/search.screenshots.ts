import { pressButton } from '@/e2e/support/controls';
import { openTab } from '@/e2e/support/navigation';

import { captureDialog, captureState, captureWithPosters } from './support/capture';
import { expect, test } from './support/fixtures';
import { LONGEST } from './support/longestContent';

test('results and filters', async ({ demoPhone: phone }) => {
  await openTab(phone, 'Search');
  await phone.getByRole('checkbox', { name: 'PR only' }).click();
  await phone.getByRole('searchbox').fill('squat');
  await expect(phone.getByRole('button', { name: /^(?!Squat).*, \d+:\d\d$/ })).toHaveCount(0);
  await captureWithPosters(phone, 'results', 'kg ×');

  await pressButton(phone, 'Exercise');
  await phone.getByRole('checkbox', { name: 'Squat', exact: true }).click();
  await captureDialog(phone, 'filter-exercise', 'Exercise');
  await pressButton(phone, 'Date range');
  await phone.getByRole('radio', { name: '30 days' }).click();
  await captureDialog(phone, 'filter-date', 'Date range');
  await pressButton(phone, 'Reps');
  await captureDialog(phone, 'filter-reps', 'Reps');
  await phone.getByRole('searchbox').fill(LONGEST.note);
  await captureState(phone, 'no-match', 'No clips match');
});

test('empty library', async ({ phone }) => {
  await openTab(phone, 'Search');
  await captureState(phone, 'empty', 'Nothing to search yet');
});
