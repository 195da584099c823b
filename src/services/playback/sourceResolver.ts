import { ApiError, NetworkError } from '@/src/api/errors';
import { StorageFullError, VideoUnavailableError } from '@/src/device/errors';
import { getLocalVideo, type LocalVideo } from '@/src/device/localVideo';
import type { PhotoLibrary } from '@/src/device/photoLibrary';
import type { PlayUrlCache } from '@/src/services/playback/playUrlCache';
import type { LibraryOrigin, PlayableClip, UnavailableReason } from '@/src/types/playback';

/** The cached URL, then one refreshed URL. */
const MAX_STREAM_ATTEMPTS = 2;

const REASONS_BY_STATUS: Partial<Record<number, UnavailableReason>> = {
  403: 'revoked',
  404: 'revoked',
  409: 'notReady',
  410: 'revoked',
};

export type PlaybackSource =
  | { kind: 'local' | 'localFallback'; uri: string }
  | { kind: 'stream'; uri: string; expiresAtMs: number };

export type SourceKind = PlaybackSource['kind'];

export type SourceResolution = PlaybackSource | { kind: 'unavailable'; reason: UnavailableReason };

type ClipReference = Pick<PlayableClip, 'id' | 'origin' | 'poster'>;

/** Returns the best source that remains after `failedKinds`, which has one entry per failed attempt. */
export type SourceResolver = (
  clip: ClipReference,
  failedKinds: readonly SourceKind[],
) => Promise<SourceResolution>;

interface SourceResolverDependencies {
  photoLibrary: Pick<
    PhotoLibrary,
    'getAccess' | 'getAsset' | 'getPlaybackUri' | 'createFallbackPlaybackUri'
  >;
  playUrls: PlayUrlCache;
  isOnline: () => boolean;
}

function toUnavailable(reason: UnavailableReason): SourceResolution {
  return { kind: 'unavailable', reason };
}

/** Sources in order of preference: the local video, its fallback copy, the stream. */
export function createSourceResolver({
  photoLibrary,
  playUrls,
  isOnline,
}: SourceResolverDependencies): SourceResolver {
  /** An asset that exists but does not load while offline has been offloaded to iCloud. */
  function explainLocalFailure(video: LocalVideo): SourceResolution {
    return toUnavailable(video.kind === 'asset' && !isOnline() ? 'offline' : 'playbackError');
  }

  async function resolveFallbackSource(video: LocalVideo): Promise<SourceResolution> {
    try {
      return { kind: 'localFallback', uri: await photoLibrary.createFallbackPlaybackUri(video) };
    } catch (error) {
      if (error instanceof VideoUnavailableError) return explainLocalFailure(video);
      if (error instanceof StorageFullError) return toUnavailable('playbackError');
      throw error;
    }
  }

  async function resolveLocalSource(
    origin: LibraryOrigin,
    failedKinds: readonly SourceKind[],
  ): Promise<SourceResolution> {
    if (origin.localAvailability === 'missing') return toUnavailable('missing');
    const video = getLocalVideo(origin);
    if (video === null) return toUnavailable('otherDevice');

    // `localAvailability` is as old as the last scan of the photo library.
    if (video.kind === 'asset' && (await photoLibrary.getAsset(video.assetId)) === null) {
      return toUnavailable(
        (await photoLibrary.getAccess()) === 'full' ? 'missing' : 'accessRequired',
      );
    }
    if (!failedKinds.includes('local'))
      return { kind: 'local', uri: photoLibrary.getPlaybackUri(video) };
    if (!failedKinds.includes('localFallback')) return resolveFallbackSource(video);
    return explainLocalFailure(video);
  }

  async function resolveStreamSource(
    { id, origin, poster }: ClipReference,
    failedKinds: readonly SourceKind[],
  ): Promise<SourceResolution> {
    if (!isOnline()) return toUnavailable('offline');
    const failureCount = failedKinds.filter((kind) => kind === 'stream').length;
    if (failureCount >= MAX_STREAM_ATTEMPTS) return toUnavailable('playbackError');

    // A friend's rendition and poster are both replaced when the owner changes the trim.
    const revision = origin.kind === 'friend' ? poster?.cacheKey : undefined;
    try {
      // Player errors carry no HTTP status, so any of them may be an expired signature.
      const playUrl = await (failureCount === 0
        ? playUrls.getUrl(id, revision)
        : playUrls.refreshUrl(id, revision));
      return { kind: 'stream', uri: playUrl.url, expiresAtMs: playUrl.expiresAtMs };
    } catch (error) {
      if (error instanceof ApiError)
        return toUnavailable(REASONS_BY_STATUS[error.status] ?? 'serverUnreachable');
      if (error instanceof NetworkError)
        return toUnavailable(isOnline() ? 'serverUnreachable' : 'offline');
      throw error;
    }
  }

  return async (clip, failedKinds) => {
    const { origin } = clip;
    if (origin.kind === 'library') {
      const localSource = await resolveLocalSource(origin, failedKinds);
      if (localSource.kind !== 'unavailable' || !origin.isBackedUp) return localSource;
    }
    return resolveStreamSource(clip, failedKinds);
  };
}
