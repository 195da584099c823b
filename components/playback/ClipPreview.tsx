import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { UnavailableNotice } from '@/components/playback/UnavailableNotice';
import { VideoSurface } from '@/components/playback/VideoSurface';
import { useIsScreenActive } from '@/src/hooks/playback/useIsScreenActive';
import { usePlayableClipMapper } from '@/src/hooks/playback/usePlayableClipMapper';
import { usePlaybackController } from '@/src/hooks/playback/usePlaybackController';
import type { Clip } from '@/src/types/library';

interface ClipPreviewProps {
  clip: Clip;
  /** Without a size in `style`, the preview grows to fill its parent. */
  style?: StyleProp<ViewStyle>;
}

/** One muted, looping clip, shown whole. Changing `clip` reuses the player. */
export function ClipPreview({ clip, style }: ClipPreviewProps): ReactElement {
  const playableClip = usePlayableClipMapper()(clip);
  const controller = usePlaybackController(playableClip);
  const isScreenActive = useIsScreenActive();

  useEffect(() => controller.setMuted(true), [controller]);
  useEffect(() => controller.setPlaying(isScreenActive), [controller, isScreenActive]);

  return (
    <View style={[styles.preview, style]}>
      <VideoSurface clip={playableClip} controller={controller} contentFit="contain" />
      <UnavailableNotice controller={controller} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, overflow: 'hidden' },
});
