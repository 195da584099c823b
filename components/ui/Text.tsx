import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '@/components/ui/ThemeProvider';
import {
  fonts,
  typography,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '@/src/theme';

/** WCAG's 200% text size. */
export const MAX_FONT_SCALE = 2;
/** The limit for text in a frame that cannot grow, such as a tile or a calendar cell. */
export const COMPACT_FONT_SCALE = 1.25;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: TextStyle['textAlign'];
  /** Uses fixed-width digits, so that a changing number does not shift the layout. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
