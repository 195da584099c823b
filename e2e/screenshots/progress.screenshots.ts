import { formatISO, subDays } from 'date-fns';

import { pressButton } from '@/e2e/support/controls';
import { createServerClips } from '@/e2e/support/library';
import { unwrapResponse } from '@/src/api/client';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

import { openExerciseList, pressFirstButton } from './support/actions';
import { captureState, captureWithPosters } from './support/capture';
import { test } from './support/fixtures';

function formatDaysAgo(dayCount: number) {
  return formatISO(subDays(new Date(), dayCount), { representation: 'date' });
}

test('months of training', async ({ demoPhone: phone }) => {
  await openExerciseList(phone);
  await captureWithPosters(phone, 'lifts', 'Best');
  await pressFirstButton(phone, /^Squat Best/);
  await captureWithPosters(phone, 'exercise', 'Best by reps');
  await phone
    .getByRole('button', { name: /\d:\d\d$/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureState(phone, 'exercise-end', 'Latest clips');
});

test('exercises with little data', async ({ openPhone, user }) => {
  const { squat, pullUp, row } = BUILT_IN_TAGS;
  await createServerClips(user, [
    { sessionDate: formatDaysAgo(120), tagIds: [squat.id], weight: 140, weightUnit: 'kg', reps: 3 },
    { sessionDate: formatDaysAgo(40), tagIds: [pullUp.id], reps: 8 },
    { sessionDate: formatDaysAgo(2), tagIds: [pullUp.id], reps: 9 },
    { sessionDate: formatDaysAgo(1), tagIds: [row.id] },
  ]);
  const phone = await openPhone(user);
  await openExerciseList(phone);
  await pressFirstButton(phone, /^Squat/);
  await captureState(phone, 'one-point', 'to see a trend');
  await phone.getByRole('radio', { name: '3 months' }).click();
  await captureState(phone, 'empty-range', 'No sessions in this range');
  await pressButton(phone, 'Back');
  await pressFirstButton(phone, /^Pull-up/);
  await captureState(phone, 'reps-only', 'Most reps in a set');
  await pressButton(phone, 'Back');
  await pressFirstButton(phone, /^Row/);
  await captureState(phone, 'no-numbers', 'Your chart starts here');

  for (const { id } of unwrapResponse(await user.api.GET('/sync')).clips) {
    await user.api.DELETE('/clips/{id}', { params: { path: { id } } });
  }
  await captureState(phone, 'no-clips', 'No clips have this tag');
});
