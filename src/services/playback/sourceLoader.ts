import type { VideoPlayer } from 'expo-video';

import { isExpired } from '@/src/services/playback/playUrlCache';
import type {
  PlaybackSource,
  SourceKind,
  SourceResolver,
} from '@/src/services/playback/sourceResolver';
import type { PlayableClip, UnavailableReason } from '@/src/types/playback';

/** Players wait indefinitely for a stream whose connection has dropped. */
const STALL_TIMEOUT_MS = 15_000;

interface SourceLoaderDependencies {
  player: Pick<VideoPlayer, 'replaceAsync'>;
  resolveSource: SourceResolver;
  reportError: (error: unknown) => void;
  onLoadStart: () => void;
  onLoad: () => void;
  onUnavailable: (reason: UnavailableReason) => void;
}

export interface SourceLoader {
  /** Loads the best source of `clip`, superseding any load in progress. */
  load(clip: PlayableClip): void;
  cancel(): void;
  /** Marks the current source as failed and loads the next one. */
  loadNextSource(): void;
  /** Allows another URL refresh, once the stream has played since the last one. */
  resetStreamFailures(): void;
  setBuffering(isBuffering: boolean): void;
  hasSource(): boolean;
  hasExpiredSource(): boolean;
}

/** Puts a clip's video into one player, falling back through its sources as they fail. */
export function createSourceLoader(dependencies: SourceLoaderDependencies): SourceLoader {
  const { player, resolveSource, reportError, onLoadStart, onLoad, onUnavailable } = dependencies;
  let current: { clip: PlayableClip; source: PlaybackSource } | null = null;
  let failedKinds: SourceKind[] = [];
  let latestAttemptId = 0;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    latestAttemptId += 1;
    current = null;
    clearTimeout(stallTimer);
  }

  async function runAttempt(clip: PlayableClip, attemptId: number): Promise<void> {
    const source = await resolveSource(clip, failedKinds);
    if (attemptId !== latestAttemptId) return;
    if (source.kind === 'unavailable') return onUnavailable(source.reason);

    current = { clip, source };
    setBuffering(true);
    // A friend's video must not stay on disk after it is unshared.
    const useCaching = source.kind === 'stream' && clip.origin.kind === 'library';
    await player.replaceAsync({ uri: source.uri, useCaching });
    if (attemptId === latestAttemptId) onLoad();
  }

  function startAttempt(clip: PlayableClip): void {
    cancel();
    const attemptId = latestAttemptId;
    onLoadStart();
    runAttempt(clip, attemptId).catch((error: unknown) => {
      if (attemptId !== latestAttemptId) return;
      // `replaceAsync` rejected the source, as it does for iOS slow-motion assets.
      if (current) return loadNextSource();
      reportError(error);
      onUnavailable('playbackError');
    });
  }

  function loadNextSource(): void {
    if (!current) return;
    failedKinds = [...failedKinds, current.source.kind];
    startAttempt(current.clip);
  }

  function setBuffering(isBuffering: boolean): void {
    clearTimeout(stallTimer);
    if (isBuffering && current?.source.kind === 'stream')
      stallTimer = setTimeout(loadNextSource, STALL_TIMEOUT_MS);
  }

  return {
    load(clip) {
      failedKinds = [];
      startAttempt(clip);
    },
    cancel,
    loadNextSource,
    resetStreamFailures() {
      failedKinds = failedKinds.filter((kind) => kind !== 'stream');
    },
    setBuffering,
    hasSource: () => current !== null,
    hasExpiredSource: () =>
      current?.source.kind === 'stream' && isExpired(current.source.expiresAtMs),
  };
}
