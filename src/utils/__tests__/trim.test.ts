import { moveTrimBound, toTrimFields } from '@/src/utils/trim';

const range = { startSec: 2, endSec: 8 };

describe('moveTrimBound', () => {
  it.each([
    ['rounds to hundredths', 'startSec', 3.14159, { startSec: 3.14, endSec: 8 }],
    ['stops the start at the beginning of the video', 'startSec', -4, { startSec: 0, endSec: 8 }],
    ['stops the start one second before the end', 'startSec', 9, { startSec: 7, endSec: 8 }],
    ['stops the end one second after the start', 'endSec', 0, { startSec: 2, endSec: 3 }],
    ['stops the end exactly at the duration', 'endSec', 10.334, { startSec: 2, endSec: 10.333 }],
  ] as const)('%s', (_name, bound, timeSec, expectedRange) => {
    expect(moveTrimBound(range, bound, timeSec, 10.333)).toEqual(expectedRange);
  });

  it('leaves a video shorter than the minimum whole', () => {
    expect(moveTrimBound({ startSec: 0, endSec: 0.6 }, 'startSec', 0.5, 0.6)).toEqual({
      startSec: 0,
      endSec: 0.6,
    });
  });
});

describe('toTrimFields', () => {
  it('stores both bounds when only one has moved', () => {
    expect(toTrimFields({ startSec: 0, endSec: 8 }, 10)).toEqual({
      trimStartSec: 0,
      trimEndSec: 8,
    });
  });

  it('stores no trim for the whole video', () => {
    expect(toTrimFields({ startSec: 0, endSec: 10 }, 10)).toEqual({
      trimStartSec: null,
      trimEndSec: null,
    });
  });
});
