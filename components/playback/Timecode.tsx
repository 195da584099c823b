import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { COMPACT_FONT_SCALE, Text, type TextProps } from '@/components/ui/Text';
import type { Timeline } from '@/src/services/playback/playbackState';
import { formatDuration, formatPreciseDuration } from '@/src/utils/formatDuration';
import { getRangeDuration } from '@/src/utils/playback';

interface TimecodeProps extends TextProps {
  timeline: Timeline;
  value: 'elapsed' | 'duration';
  /** Includes hundredths of a second. */
  isPrecise?: boolean;
}

/** Its own component, so that a time update renders only this text. */
export function Timecode({
  timeline,
  value,
  isPrecise = false,
  ...textProps
}: TimecodeProps): ReactElement {
  const text = useStore(timeline.store, ({ positionSec, range }) => {
    const timeSec = value === 'duration' ? getRangeDuration(range) : positionSec - range.startSec;
    if (isPrecise) return formatPreciseDuration(timeSec);
    return formatDuration(value === 'elapsed' ? Math.floor(timeSec) : timeSec);
  });

  return (
    <Text
      variant="caption"
      isTabular
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...textProps}
    >
      {text}
    </Text>
  );
}
