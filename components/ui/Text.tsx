import { clamp } from 'es-toolkit';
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
/** The limit for a notice or a text button, which must leave room for the content beside it. */
export const INLINE_FONT_SCALE = 1.5;
/** The limit for text in a frame that cannot grow, such as a tile or a calendar cell. */
export const COMPACT_FONT_SCALE = 1.25;

/** As in the system's own text styles, a large variant grows less than body text. */
const MAX_SCALED_FONT_SIZE = 32;

function getMaxFontScale(variant: TextVariant): number {
  return clamp(
    MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
    COMPACT_FONT_SCALE,
    MAX_FONT_SCALE,
  );
}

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
      maxFontSizeMultiplier={getMaxFontScale(variant)}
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
