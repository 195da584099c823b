import { NetworkError } from '@/src/api/errors';
import { VideoUnavailableError } from '@/src/device/errors';

import {
  buildOrigin,
  buildPlayableClip,
  CLOUD_ORIGIN,
  createTestResolver,
  HOUR_MS,
} from './support/playbackFixtures';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const localClip = buildPlayableClip();
const backedUpClip = buildPlayableClip({ origin: buildOrigin({ isBackedUp: true }) });
const cloudClip = buildPlayableClip({ origin: CLOUD_ORIGIN });
const friendClip = buildPlayableClip({ origin: { kind: 'friend' } });

describe('a clip with a local video', () => {
  it('plays the local video even when it is backed up', async () => {
    const { resolveSource } = createTestResolver();
    expect(await resolveSource(backedUpClip, [])).toEqual({ kind: 'local', uri: 'ph://asset' });
  });

  it('falls back to a copy after the asset fails', async () => {
    const { resolveSource } = createTestResolver();
    expect(await resolveSource(localClip, ['local'])).toEqual({
      kind: 'localFallback',
      uri: 'file:///cache/copy.mov',
    });
  });

  it('streams after both local sources fail', async () => {
    const { resolveSource } = createTestResolver();
    expect(await resolveSource(backedUpClip, ['local', 'localFallback'])).toMatchObject({
      kind: 'stream',
    });
  });

  it('is offline when its asset is offloaded to iCloud and there is no network', async () => {
    const { resolveSource, environment, photoLibrary } = createTestResolver();
    environment.isOnline = false;
    photoLibrary.createFallbackPlaybackUri.mockRejectedValue(new VideoUnavailableError());
    expect(await resolveSource(localClip, ['local'])).toMatchObject({ reason: 'offline' });
  });
});

describe('a clip whose asset does not resolve', () => {
  it.each([
    ['full', 'missing'],
    ['limited', 'accessRequired'],
    ['denied', 'accessRequired'],
  ] as const)('under %s access is %s', async (access, expectedReason) => {
    const { resolveSource, environment } = createTestResolver();
    Object.assign(environment, { hasAsset: false, access });
    expect(await resolveSource(localClip, [])).toEqual({
      kind: 'unavailable',
      reason: expectedReason,
    });
  });

  it('streams when it is backed up', async () => {
    const { resolveSource, environment } = createTestResolver();
    environment.hasAsset = false;
    expect(await resolveSource(backedUpClip, [])).toMatchObject({
      kind: 'stream',
      uri: 'https://store.test/clip?signature=1',
    });
  });

  it('is on another device when it was synchronized without its video', async () => {
    const { resolveSource } = createTestResolver();
    const origin = { ...CLOUD_ORIGIN, isBackedUp: false };
    expect(await resolveSource(buildPlayableClip({ origin }), [])).toMatchObject({
      reason: 'otherDevice',
    });
  });
});

describe('a streamed clip', () => {
  it('is unavailable offline', async () => {
    const { resolveSource, environment } = createTestResolver();
    environment.isOnline = false;
    expect(await resolveSource(cloudClip, [])).toMatchObject({ reason: 'offline' });
  });

  it('reuses its URL before the expiry', async () => {
    const { resolveSource } = createTestResolver();
    await resolveSource(cloudClip, []);
    jest.advanceTimersByTime(HOUR_MS / 2);
    expect(await resolveSource(cloudClip, [])).toMatchObject({
      uri: 'https://store.test/clip?signature=1',
    });
  });

  it("gets a new URL when a friend's clip is cut again", async () => {
    const { resolveSource } = createTestResolver();
    await resolveSource({ ...friendClip, poster: { cacheKey: 'whole' } }, []);
    expect(await resolveSource({ ...friendClip, poster: { cacheKey: 'cut' } }, [])).toMatchObject({
      uri: 'https://store.test/clip?signature=2',
    });
  });

  it('gets a new URL in the last minute before the expiry', async () => {
    const { resolveSource } = createTestResolver();
    await resolveSource(cloudClip, []);
    jest.advanceTimersByTime(HOUR_MS - 30_000);
    expect(await resolveSource(cloudClip, [])).toMatchObject({
      uri: 'https://store.test/clip?signature=2',
    });
  });

  it.each([
    [403, 'revoked'],
    [409, 'notReady'],
    [500, 'serverUnreachable'],
  ])('maps status %d to %s', async (status, expectedReason) => {
    const { resolveSource, fetchMock } = createTestResolver();
    fetchMock.mockResolvedValue(Response.json({ code: 'error', message: 'Error' }, { status }));
    expect(await resolveSource(friendClip, [])).toMatchObject({ reason: expectedReason });
  });

  it('reports an unreachable server while the phone is online', async () => {
    const { resolveSource, fetchMock } = createTestResolver();
    fetchMock.mockRejectedValue(new NetworkError());
    expect(await resolveSource(cloudClip, [])).toMatchObject({ reason: 'serverUnreachable' });
  });
});
