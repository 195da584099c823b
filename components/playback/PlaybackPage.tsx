import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { PageOverlay } from '@/components/playback/PageOverlay';
import { PlaybackControls } from '@/components/playback/PlaybackControls';
import { TapSurface } from '@/components/playback/TapSurface';
import { UnavailableNotice } from '@/components/playback/UnavailableNotice';
import { VideoSurface } from '@/components/playback/VideoSurface';
import { useIsScreenActive } from '@/src/hooks/playback/useIsScreenActive';
import { usePlaybackController } from '@/src/hooks/playback/usePlaybackController';
import { usePreference } from '@/src/hooks/usePreference';
import type { PlaybackController } from '@/src/services/playback/playbackController';
import type { PlayableClip, PlaybackRate, StepDirection } from '@/src/types/playback';

/** A page rewinds once it has slid out of view. */
const REWIND_DELAY_MS = 400;

export interface PageContent {
  clip: PlayableClip;
  /** Usually a `ClipCaption`. */
  caption: ReactNode;
  /** `SideBarButton` elements, top to bottom. */
  sideBar: ReactNode;
  /** Called on a double tap. Without it, a double tap shows no heart. */
  onLike?: () => void;
}

interface PlaybackPageProps {
  content: PageContent;
  isActive: boolean;
  isSuspended: boolean;
  isLooping: boolean;
  hasControls: boolean;
  rate: PlaybackRate;
  onRateChange: (rate: PlaybackRate) => void;
  onTurnPage: (direction: StepDirection) => void;
  onActivate: (controller: PlaybackController) => void;
  onEnd: () => void;
  /** Called when the clip can play, or has turned out to be unavailable. */
  onBufferingEnd: () => void;
  onDecoderError: () => void;
}

export function PlaybackPage(props: PlaybackPageProps): ReactElement {
  const { content, isActive, isSuspended, isLooping, rate } = props;
  const { onActivate, onEnd, onBufferingEnd } = props;
  const controller = usePlaybackController(content.clip, props.onDecoderError);
  const isAvailable = useStore(controller.store, (state) => state.unavailableReason === null);
  const [isMuted] = usePreference('isMuted');
  const [isPaused, setIsPaused] = useState(false);
  const isPlaying = useIsScreenActive() && isActive && !isPaused && !isSuspended;
  if (isPaused && !isActive) setIsPaused(false);

  useEffect(() => controller.setMuted(isMuted), [controller, isMuted]);
  useEffect(() => controller.setRate(rate), [controller, rate]);
  useEffect(() => controller.setLooping(isLooping), [controller, isLooping]);
  useEffect(() => controller.setPreloading(!isActive), [controller, isActive]);
  useEffect(() => controller.setPlaying(isPlaying), [controller, isPlaying]);

  useEffect(() => {
    if (!isActive) return;
    onActivate(controller);
    // A preload may have failed for a reason that has since passed.
    controller.retryIfUnavailable();
  }, [controller, isActive, onActivate]);

  useEffect(() => {
    if (isActive) return;
    const timer = setTimeout(() => controller.seekTo(0), REWIND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [controller, isActive]);

  useEffect(
    () =>
      controller.store.subscribe((state, previousState) => {
        if (isActive && state.hasEnded && !previousState.hasEnded) onEnd();
        if (previousState.isBuffering && !state.isBuffering) onBufferingEnd();
      }),
    [controller, isActive, onEnd, onBufferingEnd],
  );

  const togglePause = (): void => setIsPaused(isAvailable && !isPaused);

  return (
    <>
      <TapSurface
        isPaused={isPaused}
        onTogglePause={togglePause}
        onLike={content.onLike}
        onTurnPage={props.onTurnPage}
      >
        <VideoSurface clip={content.clip} controller={controller} />
      </TapSurface>
      <PageOverlay caption={content.caption} sideBar={content.sideBar}>
        {props.hasControls && isAvailable && (
          <PlaybackControls
            controller={controller}
            isPaused={isPaused}
            onTogglePause={togglePause}
            rate={rate}
            onRateChange={props.onRateChange}
          />
        )}
      </PageOverlay>
      {isActive && <UnavailableNotice controller={controller} />}
    </>
  );
}
