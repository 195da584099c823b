import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ThumbnailCaption } from '@/components/clips/ThumbnailCaption';
import { COMPACT_FONT_SCALE, Text, type TextProps } from '@/components/ui/Text';
import type { Clip, WeightUnit } from '@/src/types/library';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatTagNames } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

const LINE_PROPS: TextProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface ClipTileCaptionProps {
  clip: Clip;
  units: WeightUnit;
  hasDate: boolean;
  canAddTags: boolean;
}

/** The last line is the headline: "Add tags", else the load, else the exercise, else the date. */
export function ClipTileCaption({
  clip,
  units,
  hasDate,
  canAddTags,
}: ClipTileCaptionProps): ReactElement | null {
  const { t } = useTranslation('clips');
  const lines = compact([
    hasDate && formatSessionDate(clip.sessionDate, 'short'),
    formatTagNames(clip.tags),
    formatLoad(clip, units),
    canAddTags && t('addTags'),
  ]);
  if (lines.length === 0) return null;
  return (
    <ThumbnailCaption>
      {lines.slice(0, -1).map((line, index) => (
        <Text key={index} {...LINE_PROPS} variant="micro" weight="medium" color="onVideoMuted">
          {line}
        </Text>
      ))}
      <Text
        {...LINE_PROPS}
        variant="label"
        weight="bold"
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        color={canAddTags ? 'accent' : 'onVideo'}
      >
        {lines.at(-1)}
      </Text>
    </ThumbnailCaption>
  );
}
