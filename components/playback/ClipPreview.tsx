import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { UnavailableNotice } from '@/components/playback/UnavailableNotice';
import { VideoSurface } from '@/components/playback/VideoSurface';
import { IconButton } from '@/components/ui/IconButton';
import { useIsScreenActive } from '@/src/hooks/playback/useIsScreenActive';
import { usePlayableClipMapper } from '@/src/hooks/playback/usePlayableClipMapper';
import { usePlaybackController } from '@/src/hooks/playback/usePlaybackController';
import { spacing } from '@/src/theme';
import type { Clip } from '@/src/types/library';
import { isPortrait } from '@/src/utils/playback';

interface ClipPreviewProps {
  clip: Clip;
  /** Without a size in `style`, the preview grows to fill its parent. */
  style?: StyleProp<ViewStyle>;
  /** Overlays the bottom edge. */
  children?: ReactNode;
}

/** One muted, looping clip. Changing `clip` reuses the player. */
export function ClipPreview({ clip, style, children }: ClipPreviewProps): ReactElement {
  const { t } = useTranslation('player');
  const playableClip = usePlayableClipMapper()(clip);
  const controller = usePlaybackController(playableClip);
  const isScreenActive = useIsScreenActive();
  const [isFramePortrait, setIsFramePortrait] = useState(true);
  // A landscape frame would crop off the lifter's head and the bar.
  const [isCropped = isFramePortrait && isPortrait(clip), setIsCropped] = useState<boolean>();

  useEffect(() => controller.setMuted(true), [controller]);
  useEffect(() => controller.setPlaying(isScreenActive), [controller, isScreenActive]);

  return (
    <View
      onLayout={({ nativeEvent }) => setIsFramePortrait(isPortrait(nativeEvent.layout))}
      style={[styles.preview, style]}
    >
      <VideoSurface
        clip={playableClip}
        controller={controller}
        contentFit={isCropped ? 'cover' : 'contain'}
      />
      <UnavailableNotice controller={controller} isCompact />
      <IconButton
        icon={isCropped ? 'contract' : 'expand'}
        size={34}
        variant="overVideo"
        label={t(isCropped ? 'controls.fit' : 'controls.fill')}
        onPress={() => setIsCropped(!isCropped)}
        style={styles.fitButton}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, justifyContent: 'space-between', overflow: 'hidden' },
  fitButton: { alignSelf: 'flex-end', margin: spacing.xs },
});
