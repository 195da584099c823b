import { useQueryClient } from '@tanstack/react-query';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useMemo } from 'react';

import { useIsScreenActive } from '@/src/hooks/playback/useIsScreenActive';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useAccountServices } from '@/src/hooks/useServices';
import {
  createPlaybackController,
  type PlaybackController,
} from '@/src/services/playback/playbackController';
import { createPlayUrlCache } from '@/src/services/playback/playUrlCache';
import { createSourceResolver } from '@/src/services/playback/sourceResolver';
import type { PlayableClip } from '@/src/types/playback';

/**
 * Owns one native player for the component's lifetime and loads each `clip` into it.
 * `onDecoderError` must be referentially stable.
 */
export function usePlaybackController(
  clip: PlayableClip,
  onDecoderError?: () => void,
): PlaybackController {
  const { api, device, connectivityStore } = useAccountServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const player = useVideoPlayer(null);

  const controller = useMemo(
    () =>
      createPlaybackController({
        player,
        resolveSource: createSourceResolver({
          photoLibrary: device.photoLibrary,
          playUrls: createPlayUrlCache(api, queryClient),
          isOnline: () => connectivityStore.getState().isOnline,
        }),
        reportError: (error) => device.crashReporter.reportError(error),
        onDecoderError,
      }),
    [player, device, api, queryClient, connectivityStore, onDecoderError],
  );

  // A layout effect is cleaned up before the passive effect that releases the player.
  useLayoutEffect(() => controller.start(), [controller]);
  useEffect(() => controller.setClip(clip), [controller, clip]);
  // Reconnecting, or granting photo access in the system settings, can make the clip playable.
  useEffect(() => {
    if (isScreenActive) controller.retryIfUnavailable();
  }, [controller, isOnline, isScreenActive]);

  return controller;
}
