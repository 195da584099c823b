import { computeAlignment } from '@/src/utils/alignment';

const leaderRange = { startSec: 0, endSec: 20 };
const followerRange = { startSec: 3, endSec: 11 };

it.each([
  [0, { startSec: 0, endSec: 8 }],
  [2, { startSec: 0, endSec: 6 }],
  [-15, { startSec: 15, endSec: 20 }],
])('covers the overlap at an offset of %d s', (offsetSec, expectedRange) => {
  expect(computeAlignment(leaderRange, followerRange, offsetSec).range).toEqual(expectedRange);
});

it('limits an offset that would leave no overlap', () => {
  expect(computeAlignment(leaderRange, followerRange, 8).offsetSec).toBe(7.5);
});
