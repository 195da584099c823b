import { createComparisonController } from '@/src/services/playback/comparisonController';

import { loadTestController } from './support/playbackFixtures';

jest.useFakeTimers();

/** The leader plays 0-20 s of its file, and the follower 3-11 s. */
async function startComparison() {
  const leader = await loadTestController();
  const follower = await loadTestController({ trim: { startSec: 3, endSec: 11 } });
  const comparison = createComparisonController(leader.controller, follower.controller);
  comparison.start();
  const getTimes = () => [leader.player.currentTime, follower.player.currentTime];
  return { comparison, leader, follower, getTimes };
}

it('seeks both clips relative to their trims', async () => {
  const { comparison, getTimes } = await startComparison();
  comparison.seekTo(2);
  expect(getTimes()).toEqual([2, 5]);
});

it('keeps aligned frames simultaneous', async () => {
  const { comparison, leader, follower, getTimes } = await startComparison();
  leader.controller.seekTo(10);
  follower.controller.seekTo(5);
  comparison.alignCurrentFrames();
  comparison.seekTo(12);
  expect(getTimes()).toEqual([12, 7]);
});

it('restarts both clips when the shorter one ends', async () => {
  const { comparison, leader, follower, getTimes } = await startComparison();
  comparison.setPlaying(true);
  leader.player.currentTime = 7.99;
  follower.player.emitTime(11);
  expect(getTimes()).toEqual([0, 3]);
  expect([leader.player.playing, follower.player.playing]).toEqual([true, true]);
});

it('holds one clip while the other buffers', async () => {
  const { comparison, leader, follower } = await startComparison();
  comparison.setPlaying(true);
  follower.player.emitStatus('loading');
  expect(leader.player.playing).toBe(false);
  follower.player.emitStatus('readyToPlay');
  expect(leader.player.playing).toBe(true);
});

it('starts both clips together once a seek has finished in both', async () => {
  const { comparison, leader, follower } = await startComparison();
  comparison.setPlaying(true);
  comparison.seekTo(2);
  leader.player.emitStatus('loading');
  follower.player.emitStatus('loading');
  leader.player.emitStatus('readyToPlay');
  expect([leader.player.playing, follower.player.playing]).toEqual([false, false]);
  follower.player.emitStatus('readyToPlay');
  expect([leader.player.playing, follower.player.playing]).toEqual([true, true]);
});

describe('drift correction', () => {
  it.each([
    ['slows a follower that is ahead', 5.06, 0.8],
    ['speeds up a follower that is behind', 4.94, 1.2],
    ['ignores drift within the tolerance', 5.01, 1],
  ])('%s', async (_name, followerTimeSec, expectedRate) => {
    const { comparison, leader, follower } = await startComparison();
    comparison.setPlaying(true);
    follower.player.currentTime = followerTimeSec;
    leader.player.emitTime(2);
    expect(follower.player.playbackRate).toBeCloseTo(expectedRate, 5);
  });

  it('seeks after a large drift', async () => {
    const { comparison, leader, getTimes } = await startComparison();
    comparison.setPlaying(true);
    leader.player.emitTime(2);
    expect(getTimes()).toEqual([2, 5]);
  });

  it('rewinds a clip that ran on while the other stalled', async () => {
    const { comparison, leader, follower, getTimes } = await startComparison();
    comparison.setPlaying(true);
    leader.player.currentTime = 2.25;
    follower.player.currentTime = 5;
    follower.player.emitStatus('loading');
    expect(getTimes()).toEqual([2, 5]);
  });

  it('removes the remaining drift on pause', async () => {
    const { comparison, leader, follower, getTimes } = await startComparison();
    comparison.setPlaying(true);
    leader.player.currentTime = 2;
    follower.player.currentTime = 5.04;
    comparison.setPlaying(false);
    expect(getTimes()).toEqual([2, 5]);
  });
});
