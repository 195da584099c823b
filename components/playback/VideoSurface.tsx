import { VideoView } from 'expo-video';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BufferingIndicator } from '@/components/playback/BufferingIndicator';
import { ClipPoster } from '@/components/playback/ClipPoster';
import { createStyles } from '@/components/ui/createStyles';
import type { PlaybackController } from '@/src/services/playback/playbackController';
import type { ContentFit, PlayableClip } from '@/src/types/playback';
import { getContentFit } from '@/src/utils/playback';

const BACKDROP_BLUR_RADIUS = 28;

const MemoizedVideoView = memo(VideoView);

interface VideoSurfaceProps {
  clip: PlayableClip;
  controller: PlaybackController;
  contentFit?: ContentFit;
}

/** Fills its parent with the poster, then the video. A blurred poster fills any letterbox. */
export function VideoSurface({
  clip,
  controller,
  contentFit = getContentFit(clip),
}: VideoSurfaceProps): ReactElement {
  const styles = useStyles();
  const hasFrame = useStore(controller.store, (state) => state.hasFrame);
  const isBuffering = useStore(controller.store, (state) => state.isBuffering);
  const isAvailable = useStore(controller.store, (state) => state.unavailableReason === null);

  return (
    <View style={styles.surface}>
      {(contentFit === 'contain' || !isAvailable) && (
        <View style={styles.backdrop}>
          <ClipPoster clip={clip} contentFit="cover" blurRadius={BACKDROP_BLUR_RADIUS} />
        </View>
      )}
      <View style={[StyleSheet.absoluteFill, !isAvailable && styles.hidden]}>
        <MemoizedVideoView
          player={controller.player}
          contentFit={contentFit}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          // Android's default surface ignores clipping, so adjacent videos would overlap.
          surfaceType="textureView"
          onFirstFrameRender={controller.markFrameRendered}
          style={styles.video}
        />
      </View>
      {isAvailable && !hasFrame && <ClipPoster clip={clip} contentFit={contentFit} />}
      {isBuffering && <BufferingIndicator />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.videoBackground,
  },
  // The scale moves the blur's transparent edge out of view.
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.35, transform: [{ scale: 1.2 }] },
  video: { width: '100%', height: '100%' },
  hidden: { opacity: 0 },
}));
