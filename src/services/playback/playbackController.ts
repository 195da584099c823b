import type { StatusChangeEventPayload, TimeUpdateEventPayload, VideoPlayer } from 'expo-video';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createPlaybackState,
  type PlaybackState,
  type Timeline,
} from '@/src/services/playback/playbackState';
import { createSourceLoader } from '@/src/services/playback/sourceLoader';
import type { SourceResolver } from '@/src/services/playback/sourceResolver';
import type { PlayableClip } from '@/src/types/playback';
import { clampToRange, getAdjacentFrameTime, getPlaybackRange } from '@/src/utils/playback';

const TIME_UPDATE_INTERVAL_SEC = 0.033;
/** A native player at the very end of its file ignores `play()`, so seeks stop short of it. */
const END_MARGIN_SEC = 0.05;
/** Android's default of about 125 MB a player exhausts the heap with three players. */
const MAX_BUFFER_BYTES = 24 * 1024 * 1024;
/** By default a paused player buffers as far as a playing one, and competes with it for bandwidth. */
const PRELOAD_DURATION_SEC = 3;
/** A reloaded stream that plays this far has recovered from its error. */
const RECOVERY_DISTANCE_SEC = 1;
/** Player errors have no code: iOS reports "Cannot Decode", and Android names `MediaCodec` or the decoder. */
const DECODER_ERROR_PATTERN = /decode|codec/i;

interface PlaybackControllerDependencies {
  player: VideoPlayer;
  resolveSource: SourceResolver;
  reportError: (error: unknown) => void;
  onDecoderError?: () => void;
}

export interface PlaybackController extends Timeline {
  player: VideoPlayer;
  store: StoreApi<PlaybackState>;
  /** Returns the function that stops the controller. Call it before the player is released. */
  start(): () => void;
  /** A new version of the current clip keeps its source and position. */
  setClip(clip: PlayableClip): void;
  setPlaying(isPlaying: boolean): void;
  /** A preloading player buffers only the first seconds. */
  setPreloading(isPreloading: boolean): void;
  setLooping(isLooping: boolean): void;
  setMuted(isMuted: boolean): void;
  setRate(rate: number): void;
  markFrameRendered(): void;
  retryIfUnavailable(): void;
}

/** Drives one reusable player: source loading, trim bounds, looping and seeking. */
export function createPlaybackController(
  dependencies: PlaybackControllerDependencies,
): PlaybackController {
  const { player, onDecoderError } = dependencies;
  const store = createStore(() => createPlaybackState({ startSec: 0, endSec: 0 }));
  const settings = { isPlaying: false, isLooping: true, isScrubbing: false, rate: 1 };
  let currentClip: PlayableClip | null = null;
  let loadPositionSec = 0;
  let isEmittingTime = false;

  const loader = createSourceLoader({
    ...dependencies,
    onLoadStart() {
      store.setState({ isLoaded: false, isBuffering: true, unavailableReason: null });
      applySettings();
    },
    onLoad() {
      loadPositionSec = store.getState().positionSec;
      if (loadPositionSec > 0) player.currentTime = loadPositionSec;
      player.playbackRate = settings.rate;
      store.setState({ isLoaded: true });
      applySettings();
    },
    onUnavailable: (unavailableReason) =>
      store.setState({ unavailableReason, isBuffering: false, hasFrame: false }),
  });

  function shouldPlay(): boolean {
    const { isLoaded, hasEnded } = store.getState();
    return isLoaded && !hasEnded && settings.isPlaying && !settings.isScrubbing;
  }

  function applySettings(): void {
    if (shouldPlay()) player.play();
    else player.pause();
    if (shouldPlay() === isEmittingTime) return;
    isEmittingTime = shouldPlay();
    player.timeUpdateEventInterval = isEmittingTime ? TIME_UPDATE_INTERVAL_SEC : 0;
  }

  function getMaximumSeekTime(): number {
    return player.duration > 0 ? player.duration - END_MARGIN_SEC : Infinity;
  }

  function seekTo(timeSec: number): void {
    const { range, isLoaded } = store.getState();
    const positionSec = clampToRange(timeSec, range);
    if (isLoaded) player.currentTime = Math.min(positionSec, getMaximumSeekTime());
    store.setState({ positionSec, hasEnded: false });
    applySettings();
  }

  function handleEnd(): void {
    if (!shouldPlay()) return;
    const { range } = store.getState();
    if (settings.isLooping) return seekTo(range.startSec);
    store.setState({ positionSec: range.endSec, hasEnded: true });
    applySettings();
  }

  function handleTimeUpdate({ currentTime }: TimeUpdateEventPayload): void {
    const { range, isBuffering } = store.getState();
    // A player that is loading a refreshed URL reports 0, which would overwrite the position.
    if (!shouldPlay() || isBuffering) return;
    if (currentClip?.trim && currentTime >= range.endSec) return handleEnd();
    if (Math.abs(currentTime - loadPositionSec) >= RECOVERY_DISTANCE_SEC)
      loader.resetStreamFailures();
    store.setState({ positionSec: clampToRange(currentTime, range), hasFrame: true });
  }

  function handleStatusChange({ status, error }: StatusChangeEventPayload): void {
    if (!loader.hasSource()) return;
    if (status === 'error') {
      if (DECODER_ERROR_PATTERN.test(error?.message ?? '')) onDecoderError?.();
      return loader.loadNextSource();
    }
    loader.setBuffering(status === 'loading');
    store.setState({ isBuffering: status === 'loading' });
  }

  function setClip(clip: PlayableClip): void {
    const previousClip = currentClip;
    const range = getPlaybackRange(clip);
    currentClip = clip;
    if (clip.id !== previousClip?.id) {
      store.setState(createPlaybackState(range));
      return loader.load(clip);
    }
    if (!shallow(range, store.getState().range)) {
      const { positionSec } = store.getState();
      store.setState({ range });
      if (positionSec !== clampToRange(positionSec, range)) seekTo(positionSec);
    }
    if (!shallow(clip.origin, previousClip.origin)) retryIfUnavailable();
  }

  function setPlaying(isPlaying: boolean): void {
    if (isPlaying === settings.isPlaying) return;
    const { range, positionSec, hasEnded, isBuffering } = store.getState();
    const wasAdvancing = shouldPlay() && !isBuffering;
    settings.isPlaying = isPlaying;
    if (isPlaying && hasEnded) seekTo(range.startSec);
    else if (isPlaying && positionSec > getMaximumSeekTime()) seekTo(positionSec);
    if (isPlaying && currentClip && loader.hasExpiredSource()) loader.load(currentClip);
    applySettings();
    // Frame stepping starts from the paused frame, which is later than the last time update.
    if (wasAdvancing) store.setState({ positionSec: clampToRange(player.currentTime, range) });
  }

  function setPreloading(isPreloading: boolean): void {
    player.bufferOptions = {
      maxBufferBytes: MAX_BUFFER_BYTES,
      ...(isPreloading && { preferredForwardBufferDuration: PRELOAD_DURATION_SEC }),
    };
  }

  function retryIfUnavailable(): void {
    if (currentClip && store.getState().unavailableReason !== null) loader.load(currentClip);
  }

  function start(): () => void {
    player.audioMixingMode = 'mixWithOthers';
    setPreloading(false);
    const subscriptions = [
      player.addListener('statusChange', handleStatusChange),
      player.addListener('timeUpdate', handleTimeUpdate),
      player.addListener('playToEnd', handleEnd),
    ];
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      loader.cancel();
      currentClip = null;
      store.setState({ isLoaded: false });
      applySettings();
    };
  }

  return {
    player,
    store,
    start,
    setClip,
    setPlaying,
    setPreloading,
    seekTo,
    retryIfUnavailable,
    setLooping(isLooping) {
      settings.isLooping = isLooping;
    },
    setScrubbing(isScrubbing) {
      settings.isScrubbing = isScrubbing;
      player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
      applySettings();
    },
    setMuted(isMuted) {
      player.muted = isMuted;
    },
    setRate(rate) {
      if (rate === settings.rate) return;
      settings.rate = rate;
      player.playbackRate = rate;
      // Assigning the rate starts a paused player on iOS.
      applySettings();
    },
    stepFrame: (direction) =>
      seekTo(
        getAdjacentFrameTime(store.getState().positionSec, direction, player.videoTrack?.frameRate),
      ),
    markFrameRendered: () => store.setState({ hasFrame: loader.hasSource() }),
  };
}
