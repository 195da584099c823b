import { QueryClient } from '@tanstack/react-query';
import createClient from 'openapi-fetch';

import type { paths } from '@/src/api/schema';
import type { PhotoLibraryAccess, VideoAsset } from '@/src/device/photoLibrary';
import { createPlaybackController } from '@/src/services/playback/playbackController';
import { createPlayUrlCache } from '@/src/services/playback/playUrlCache';
import { createSourceResolver } from '@/src/services/playback/sourceResolver';
import type { LibraryOrigin, PlayableClip } from '@/src/types/playback';

import { FakeVideoPlayer } from './FakeVideoPlayer';

export const HOUR_MS = 3_600_000;

export function buildOrigin(overrides: Partial<LibraryOrigin> = {}): LibraryOrigin {
  return {
    kind: 'library',
    localAssetId: 'asset',
    localFilePath: null,
    localAvailability: 'available',
    isBackedUp: false,
    ...overrides,
  };
}

export const CLOUD_ORIGIN = buildOrigin({
  localAssetId: null,
  localAvailability: 'otherDevice',
  isBackedUp: true,
});

export function buildPlayableClip(overrides: Partial<PlayableClip> = {}): PlayableClip {
  return {
    id: 'clip',
    origin: buildOrigin(),
    durationSec: 20,
    trim: null,
    width: 1080,
    height: 1920,
    poster: null,
    ...overrides,
  };
}

/** A resolver whose phone and server follow `environment`. Each signed URL has the next number. */
export function createTestResolver() {
  const environment = { isOnline: true, hasAsset: true, access: 'full' as PhotoLibraryAccess };
  const fetchMock = jest.fn(async (): Promise<Response> =>
    Response.json({
      url: `https://store.test/clip?signature=${fetchMock.mock.calls.length}`,
      expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
    }),
  );
  const photoLibrary = {
    getAccess: async () => environment.access,
    getAsset: async () => (environment.hasAsset ? ({} as VideoAsset) : null),
    getPlaybackUri: () => 'ph://asset',
    createFallbackPlaybackUri: jest.fn(async () => 'file:///cache/copy.mov'),
  };
  const api = createClient<paths>({ baseUrl: 'https://api.test', fetch: fetchMock });
  const resolveSource = createSourceResolver({
    photoLibrary,
    playUrls: createPlayUrlCache(api, new QueryClient()),
    isOnline: () => environment.isOnline,
  });
  return { resolveSource, environment, fetchMock, photoLibrary };
}

/** Requires fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns a started controller that has loaded the clip and is paused. */
export async function loadTestController(
  overrides: Partial<PlayableClip> = {},
  player = new FakeVideoPlayer(),
) {
  const resolver = createTestResolver();
  const onDecoderError = jest.fn();
  const controller = createPlaybackController({
    player: player.asVideoPlayer(),
    resolveSource: resolver.resolveSource,
    reportError: (error) => {
      throw error;
    },
    onDecoderError,
  });
  controller.start();
  controller.setClip(buildPlayableClip(overrides));
  await flushPromises();
  return { ...resolver, controller, player, onDecoderError };
}
