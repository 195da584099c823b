import type { ReactElement } from 'react';

import { COMPACT_FONT_SCALE, Text, type TextProps } from '@/components/ui/Text';

/** Text over video. Its scale is limited, so that large text leaves the lift visible. */
export function OverlayText(textProps: TextProps): ReactElement {
  return (
    <Text
      color="onVideo"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...textProps}
    />
  );
}
