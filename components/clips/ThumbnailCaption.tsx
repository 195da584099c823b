import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { gradients, spacing } from '@/src/theme';

/** The second stop is where the text begins, which gives it 4.5:1 over a white frame. */
const GRADIENT_STOPS = [0, 0.45, 1] as const;

interface ThumbnailCaptionProps {
  /** The small line above the title. */
  overline?: string | null;
  title?: string | null;
  size?: 'small' | 'large';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Text on a dark gradient along the bottom edge of a `Thumbnail`. */
export function ThumbnailCaption({
  overline,
  title,
  size = 'small',
  style,
  children,
}: ThumbnailCaptionProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <LinearGradient
      colors={gradients.videoBottom}
      locations={GRADIENT_STOPS}
      style={[styles.caption, styles[size], style]}
    >
      {overline ? (
        <Text
          variant={isLarge ? 'caption' : 'micro'}
          weight="medium"
          color="onVideoMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {overline}
        </Text>
      ) : null}
      {title ? (
        <Text
          variant={isLarge ? 'section' : 'label'}
          weight="bold"
          color="onVideo"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      ) : null}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  small: { padding: spacing.sm, paddingRight: spacing.xs, paddingTop: spacing.xxl },
  large: { padding: spacing.md, paddingTop: 40 },
});
