import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutHeight } from '@/components/ui/useLayoutHeight';
import { gradients, spacing } from '@/src/theme';

/** Below this window height, six side-bar buttons fit only when they are closer together. */
const COMPACT_WINDOW_HEIGHT = 720;

/** The controls and the padding below the caption. */
const CAPTION_OFFSET = 68;
/** Above the caption, the gradient fades out over this height. */
const FADE_HEIGHT = 130;

interface PageOverlayProps {
  caption: ReactNode;
  sideBar?: ReactNode;
  /** The controls below the caption. */
  children?: ReactNode;
}

export function PageOverlay({ caption, sideBar, children }: PageOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const [captionHeight, handleCaptionLayout] = useLayoutHeight();
  const gradientHeight = insets.bottom + CAPTION_OFFSET + captionHeight + FADE_HEIGHT;

  return (
    <View style={[styles.overlay, { paddingBottom: insets.bottom + spacing.sm }]}>
      <LinearGradient
        colors={gradients.videoBottom}
        locations={[0, FADE_HEIGHT / gradientHeight, 1]}
        style={[styles.gradient, { height: gradientHeight }]}
      />
      <View style={styles.row}>
        <View onLayout={handleCaptionLayout} style={styles.caption}>
          {caption}
        </View>
        <View style={[styles.sideBar, isCompact && styles.compactSideBar]}>{sideBar}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  gradient: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,

    pointerEvents: 'none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  caption: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  sideBar: { gap: spacing.md, pointerEvents: 'box-none' },
  compactSideBar: { gap: spacing.xxs },
});
