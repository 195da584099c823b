import { getAdjacentFrameTime, getContentFit } from '@/src/utils/playback';

it.each([
  [1080, 1920, 'cover'],
  [1920, 1080, 'contain'],
  [1080, 1080, 'contain'],
  [null, null, 'contain'],
])('fits a %s x %s video with %s', (width, height, expectedFit) => {
  expect(getContentFit({ width, height })).toBe(expectedFit);
});

it.each([null, -1])('steps at 30 frames a second when the frame rate is %s', (frameRate) => {
  expect(getAdjacentFrameTime(1, 1, frameRate)).toBeCloseTo(1.05, 5);
});
