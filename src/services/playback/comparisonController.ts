import { clamp, throttle } from 'es-toolkit';
import type { TimeUpdateEventPayload } from 'expo-video';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlaybackController } from '@/src/services/playback/playbackController';
import type { PlaybackState, Timeline, TimelineState } from '@/src/services/playback/playbackState';
import { computeAlignment } from '@/src/utils/alignment';
import { combineCleanups } from '@/src/utils/combineCleanups';
import { clampToRange, getAdjacentFrameTime } from '@/src/utils/playback';

/** Reading a player's position blocks on the main thread on Android, so it is done sparingly. */
const DRIFT_CHECK_INTERVAL_MS = 150;
const DRIFT_TOLERANCE_SEC = 0.02;
const HELD_DRIFT_TOLERANCE_SEC = 0.05;
/** Smaller drift is removed by a change of speed over `CORRECTION_DURATION_SEC`, because a seek stutters. */
const DRIFT_SEEK_THRESHOLD_SEC = 0.5;
const CORRECTION_DURATION_SEC = 0.3;

interface ComparisonState extends TimelineState {
  /** How much further into its clip the follower is than the leader. */
  offsetSec: number;
}

export interface ComparisonController extends Timeline {
  /** Positions are in the leader's time; `range` is the part that both clips cover. */
  store: StoreApi<ComparisonState>;
  start(): () => void;
  setPlaying(isPlaying: boolean): void;
  setRate(rate: number): void;
  /** Makes the two clips' current frames simultaneous. */
  alignCurrentFrames(): void;
  resetAlignment(): void;
}

function isWaiting({ isLoaded, isBuffering }: PlaybackState): boolean {
  return !isLoaded || isBuffering;
}

function getElapsedSec(controller: PlaybackController): number {
  const { positionSec, range } = controller.store.getState();
  return positionSec - range.startSec;
}

/** Plays two clips as one looping timeline, and keeps `follower` in time with `leader`. */
export function createComparisonController(
  leader: PlaybackController,
  follower: PlaybackController,
): ComparisonController {
  const store = createStore<ComparisonState>(() => ({
    range: { startSec: 0, endSec: 0 },
    positionSec: 0,
    offsetSec: 0,
  }));
  const settings = { isPlaying: false, rate: 1 };
  const controllers = [leader, follower];
  let followerShiftSec = 0;
  let isRepositioning = false;

  function seekTo(timeSec: number): void {
    const positionSec = clampToRange(timeSec, store.getState().range);
    isRepositioning = true;
    follower.seekTo(positionSec + followerShiftSec);
    leader.seekTo(positionSec);
    store.setState({ positionSec });
  }

  function seekToStart(): void {
    seekTo(store.getState().range.startSec);
  }

  function setOffset(requestedOffsetSec: number): void {
    const { range, offsetSec, shiftSec } = computeAlignment(
      leader.store.getState().range,
      follower.store.getState().range,
      requestedOffsetSec,
    );
    followerShiftSec = shiftSec;
    store.setState({ range, offsetSec });
  }

  function resetAlignment(): void {
    setOffset(0);
    seekToStart();
  }

  /**
   * After a load or a seek, both clips wait and then start together. A clip that stalls later stays
   * unpaused, because iOS reports a paused player as ready before it has buffered.
   */
  function applyPlaying(): void {
    const isReady = areBothReady();
    for (const controller of [follower, leader]) {
      const isStalled = !isRepositioning && isWaiting(controller.store.getState());
      controller.setPlaying(settings.isPlaying && (isReady || isStalled));
    }
  }

  function areBothReady(): boolean {
    return !controllers.some((controller) => isWaiting(controller.store.getState()));
  }

  /** Positive when the follower is ahead. */
  function measureDrift(): number {
    return follower.player.currentTime - followerShiftSec - leader.player.currentTime;
  }

  /** A held clip has run on for as long as the other's stall took to be reported. */
  function rewindHeldClip(): void {
    const driftSec = measureDrift();
    const controllerAhead = driftSec > 0 ? follower : leader;
    const areBothLoaded = controllers.every((controller) => controller.store.getState().isLoaded);
    const isHeld = areBothLoaded && !isWaiting(controllerAhead.store.getState());
    if (isHeld && Math.abs(driftSec) > HELD_DRIFT_TOLERANCE_SEC) {
      controllerAhead.seekTo(controllerAhead.player.currentTime - Math.abs(driftSec));
    }
  }

  function correctDrift(): void {
    const driftSec = measureDrift();
    if (Math.abs(driftSec) > DRIFT_SEEK_THRESHOLD_SEC) return seekTo(leader.player.currentTime);
    const correction =
      Math.abs(driftSec) > DRIFT_TOLERANCE_SEC ? driftSec / CORRECTION_DURATION_SEC : 0;
    follower.setRate(clamp(settings.rate - correction, settings.rate * 0.5, settings.rate * 1.5));
  }
  const throttledCorrectDrift = throttle(correctDrift, DRIFT_CHECK_INTERVAL_MS, {
    edges: ['leading'],
  });

  function handleTimeUpdate({ currentTime }: TimeUpdateEventPayload): void {
    if (!settings.isPlaying || !areBothReady()) return;
    const { range } = store.getState();
    if (currentTime >= range.endSec) return seekToStart();
    store.setState({ positionSec: clampToRange(currentTime, range) });
    throttledCorrectDrift();
  }

  function handleStateChange(state: PlaybackState, previousState: PlaybackState): void {
    if (state.range !== previousState.range) resetAlignment();
    else if (state.hasEnded && !previousState.hasEnded) seekToStart();
    if (isWaiting(state) === isWaiting(previousState)) return;
    if (areBothReady()) isRepositioning = false;
    applyPlaying();
    if (settings.isPlaying && !areBothReady()) rewindHeldClip();
  }

  function start(): () => void {
    controllers.forEach((controller) => controller.setLooping(false));
    // Two gyms' sound at once is noise, and drift correction would distort it.
    controllers.forEach((controller) => controller.setMuted(true));
    resetAlignment();
    const timeSubscription = leader.player.addListener('timeUpdate', handleTimeUpdate);
    return combineCleanups([
      () => timeSubscription.remove(),
      ...controllers.map((controller) => controller.store.subscribe(handleStateChange)),
      throttledCorrectDrift.cancel,
    ]);
  }

  return {
    store,
    start,
    seekTo,
    resetAlignment,
    alignCurrentFrames() {
      setOffset(getElapsedSec(follower) - getElapsedSec(leader));
      seekTo(leader.store.getState().positionSec);
    },
    setPlaying(isPlaying) {
      if (isPlaying === settings.isPlaying) return;
      settings.isPlaying = isPlaying;
      applyPlaying();
      if (!isPlaying) seekTo(leader.store.getState().positionSec);
    },
    setRate(rate) {
      settings.rate = rate;
      controllers.forEach((controller) => controller.setRate(rate));
    },
    setScrubbing: (isScrubbing) =>
      controllers.forEach((controller) => controller.setScrubbing(isScrubbing)),
    stepFrame: (direction) =>
      seekTo(
        getAdjacentFrameTime(
          store.getState().positionSec,
          direction,
          leader.player.videoTrack?.frameRate,
        ),
      ),
  };
}
