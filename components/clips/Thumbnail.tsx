import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { motion, radii } from '@/src/theme';

export interface ThumbnailProps {
  uri: string | null;
  /** A stable key for a signed URL, whose query string changes between requests. */
  cacheKey?: string;
  hasPlaceholderIcon?: boolean;
  /** Must give the size. The default corner radius is `radii.md`. */
  style?: StyleProp<ViewStyle>;
  /** Overlays, such as a badge or a `ThumbnailCaption`. */
  children?: ReactNode;
}

/** A decorative picture that fades in over a placeholder. */
export function Thumbnail({
  uri,
  cacheKey,
  hasPlaceholderIcon = uri === null,
  style,
  children,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={uri === null ? 'thumbnail-placeholder' : undefined} style={[styles.frame, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.picture]}>
        {hasPlaceholderIcon && <Icon name="barbell-outline" size={26} color="textDisabled" />}
        {uri !== null && (
          <Image
            accessibilityLabel=""
            source={{ uri, cacheKey }}
            cachePolicy="memory-disk"
            recyclingKey={cacheKey ?? uri}
            contentFit="cover"

            transition={motion.fastMs}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.raised },
  picture: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
}));
