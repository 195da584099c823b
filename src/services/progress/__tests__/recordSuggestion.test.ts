import { findRecordSuggestion } from '@/src/services/progress/recordSuggestion';

import { createLiftDatabase, SQUAT_ID } from './liftFactory';

const TRIPLE = {
  id: 'current',
  tagIds: [SQUAT_ID],
  sessionDate: '2026-06-01',
  recordedAt: '2026-06-01T18:00:00.000Z',
  weight: 142.5,
  weightUnit: 'kg',
  reps: 3,
};

async function findMargin(history, lift = TRIPLE) {
  const suggestion = await findRecordSuggestion(await createLiftDatabase(history), lift);
  return suggestion?.margin ?? null;
}

test.each([
  ['a lighter triple', [{ weight: 140, reps: 3 }], 2.5],
  ['a lighter triple in pounds', [{ weight: 305, weightUnit: 'lb', reps: 3 }], 4],
  ['an equal triple', [{ weight: 142.5, reps: 3 }], null],
  ['no lift', [], null],
])('a 142.5 kg triple after %s', async (_history, history, expectedMargin) => {
  expect(await findMargin(history)).toBe(expectedMargin);
});

test.each([
  ['a heavier set of more reps prevents it', { weight: 145, reps: 5 }, null],
  ['a heavier set of fewer reps is ignored', { weight: 170, reps: 1 }, 2.5],
  ['a later lift is ignored', { weight: 150, reps: 3, sessionDate: '2026-07-01' }, 2.5],
  ["the clip's own stored values are ignored", { id: 'current', weight: 150, reps: 3 }, 2.5],
])('for a suggestion, %s', async (_rule, otherLift, expectedMargin) => {
  expect(await findMargin([{ weight: 140, reps: 3 }, otherLift])).toBe(expectedMargin);
});

test('a rounded conversion does not turn a lighter lift into a record', async () => {
  const history = [{ weight: 135, weightUnit: 'lb', reps: 3 }];
  expect(await findMargin(history, { ...TRIPLE, weight: 61.1 })).toBeNull();
});

test('a lift without a weight has its margin in reps', async () => {
  expect(await findMargin([{ reps: 10 }], { ...TRIPLE, weight: null, reps: 12 })).toBe(2);
});
