import { FakeVideoPlayer } from './support/FakeVideoPlayer';
import {
  buildOrigin,
  buildPlayableClip,
  CLOUD_ORIGIN,
  flushPromises,
  HOUR_MS,
  loadTestController,
} from './support/playbackFixtures';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

async function streamUntil(positionSec: number) {
  const playback = await loadTestController({ origin: CLOUD_ORIGIN });
  playback.controller.setPlaying(true);
  playback.player.emitTime(positionSec);
  return playback;
}

async function failSource(player: FakeVideoPlayer) {
  player.emitError();
  await flushPromises();
}

describe('URL refresh', () => {
  it('continues from the same position with a new URL after an error', async () => {
    const { player } = await streamUntil(7.5);
    await failSource(player);
    expect(player).toMatchObject({
      source: { uri: 'https://store.test/clip?signature=2' },
      currentTime: 7.5,
      playing: true,
    });
  });

  it('replaces a URL that expired during a pause before resuming', async () => {
    const { controller, player } = await streamUntil(7.5);
    controller.setPlaying(false);
    jest.advanceTimersByTime(2 * HOUR_MS);
    controller.setPlaying(true);
    await flushPromises();
    expect(player).toMatchObject({
      source: { uri: 'https://store.test/clip?signature=2' },
      currentTime: 7.5,
      playing: true,
    });
  });

  it('reports a playback error when the refreshed URL also fails', async () => {
    const { controller, player } = await streamUntil(7.5);
    await failSource(player);
    await failSource(player);
    expect(controller.store.getState().unavailableReason).toBe('playbackError');
  });

  it('refreshes again once the stream has recovered', async () => {
    const { player } = await streamUntil(7.5);
    await failSource(player);
    player.emitTime(12);
    await failSource(player);
    expect(player.source?.uri).toBe('https://store.test/clip?signature=3');
  });

  it('resumes at the same position on a retry', async () => {
    const { controller, player } = await streamUntil(7.5);
    await failSource(player);
    await failSource(player);
    controller.retryIfUnavailable();
    await flushPromises();
    expect(player).toMatchObject({ currentTime: 7.5, playing: true });
  });
});

describe('source loading', () => {
  it('reports a stream that stalls without a network as offline', async () => {
    const { controller, player, environment } = await streamUntil(3);
    environment.isOnline = false;
    player.emitStatus('loading');
    await jest.advanceTimersByTimeAsync(15_000);
    expect(controller.store.getState().unavailableReason).toBe('offline');
  });

  it('plays a copy of a slow-motion asset that the player rejects', async () => {
    const player = new FakeVideoPlayer();
    player.rejectedUris = ['ph://asset'];
    await loadTestController({}, player);
    expect(player.source?.uri).toBe('file:///cache/copy.mov');
  });

  it("does not cache a friend's video", async () => {
    const { player } = await loadTestController({ origin: { kind: 'friend' } });
    expect(player.source?.useCaching).toBe(false);
  });

  it('ignores the URL of a clip that was replaced while it was resolving', async () => {
    const { controller, player } = await loadTestController();
    controller.setClip(buildPlayableClip({ id: 'streamed', origin: CLOUD_ORIGIN }));
    controller.setClip(buildPlayableClip({ id: 'local' }));
    await flushPromises();
    expect(player.source?.uri).toBe('ph://asset');
  });

  it('starts streaming a missing clip when it becomes backed up', async () => {
    const origin = buildOrigin({ localAvailability: 'missing' });
    const { controller, player } = await loadTestController({ origin });
    controller.setClip(buildPlayableClip({ origin: { ...origin, isBackedUp: true } }));
    await flushPromises();
    expect(player.source?.uri).toBe('https://store.test/clip?signature=1');
  });
});
