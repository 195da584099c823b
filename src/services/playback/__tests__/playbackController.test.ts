import { buildPlayableClip, flushPromises, loadTestController } from './support/playbackFixtures';

jest.useFakeTimers();

const trim = { startSec: 4, endSec: 9 };

it("mixes with the user's music", async () => {
  const { player } = await loadTestController();
  expect(player.audioMixingMode).toBe('mixWithOthers');
});

it('stays paused when the speed changes', async () => {
  const { controller, player } = await loadTestController();
  controller.setRate(0.25);
  expect([player.playbackRate, player.playing]).toEqual([0.25, false]);
});

it('keeps the position when the same clip is set again', async () => {
  const { controller, player } = await loadTestController();
  controller.seekTo(6);
  controller.setClip(buildPlayableClip());
  await flushPromises();
  expect(player.currentTime).toBe(6);
});

it('pauses for the duration of a scrub', async () => {
  const { controller, player } = await loadTestController();
  controller.setPlaying(true);
  controller.setScrubbing(true);
  expect(player.playing).toBe(false);
  controller.setScrubbing(false);
  expect(player.playing).toBe(true);
});

it('stops a seek short of the end of the file', async () => {
  const { controller, player } = await loadTestController();
  controller.seekTo(20);
  expect(player.currentTime).toBe(19.95);
});

it('stops at the end when looping is off', async () => {
  const { controller, player } = await loadTestController();
  controller.setLooping(false);
  controller.setPlaying(true);
  player.emitEnd();
  expect(controller.store.getState()).toMatchObject({ hasEnded: true, positionSec: 20 });
});

describe('a trimmed clip', () => {
  it('starts at the start of the trim', async () => {
    const { player } = await loadTestController({ trim });
    expect(player.currentTime).toBe(4);
  });

  it('loops at the end of the trim', async () => {
    const { controller, player } = await loadTestController({ trim });
    controller.setPlaying(true);
    player.emitTime(9.02);
    expect(player).toMatchObject({ currentTime: 4, playing: true });
  });

  it('limits a seek to the trim', async () => {
    const { controller, player } = await loadTestController({ trim });
    controller.seekTo(15);
    expect(player.currentTime).toBe(9);
  });

  it('moves into a new trim that excludes the position', async () => {
    const { controller, player } = await loadTestController();
    controller.setClip(buildPlayableClip({ trim }));
    expect(player.currentTime).toBe(4);
  });
});

describe('frame stepping', () => {
  it("uses the video's frame rate", async () => {
    const { controller, player } = await loadTestController();
    player.videoTrack = { frameRate: 50 };
    controller.seekTo(2.01);
    controller.stepFrame(1);
    controller.stepFrame(1);
    expect(player.currentTime).toBeCloseTo(2.05, 5);
  });

  it('starts from the paused frame, not from the last time update', async () => {
    const { controller, player } = await loadTestController();
    player.videoTrack = { frameRate: 50 };
    controller.setPlaying(true);
    player.emitTime(2);
    player.currentTime = 2.045;
    controller.setPlaying(false);
    controller.stepFrame(-1);
    expect(player.currentTime).toBeCloseTo(2.03, 5);
  });
});
