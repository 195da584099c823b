import { clamp, compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PersonalRecordBadge } from '@/components/clips/PersonalRecordBadge';
import { Thumbnail } from '@/components/clips/Thumbnail';
import { ThumbnailCaption } from '@/components/clips/ThumbnailCaption';
import { OverlayText } from '@/components/playback/OverlayText';
import { Pressable } from '@/components/ui/Pressable';
import { useUnits } from '@/src/hooks/useProfile';
import type { SharedClip } from '@/src/services/social/types';
import { spacing } from '@/src/theme';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatTagNames } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

import { PLAY_INDICATOR_CLEARANCE, PlayIndicator } from './PlayIndicator';

const MAX_ASPECT_RATIO = 16 / 9;

interface SharedClipPosterProps {
  clip: SharedClip;
  onPress: () => void;
}

/** A portrait poster is cropped to a square. A landscape one keeps its width, and so the bar. */
export function SharedClipPoster({ clip, onPress }: SharedClipPosterProps): ReactElement {
  const { t } = useTranslation(['feed', 'clips']);
  const tagNames = formatTagNames(clip.tags);
  const load = formatLoad(clip, useUnits());
  const date = formatSessionDate(clip.sessionDate);
  const [headline, overline] = compact([load, tagNames, date]);
  const description = compact([tagNames, load, clip.isPR && t('clips:personalRecord'), date]).join(
    ', ',
  );
  const aspectRatio = clamp(clip.width / clip.height, 1, MAX_ASPECT_RATIO);

  return (
    <Pressable aria-label={t('playClip', { name: clip.ownerName, description })} onPress={onPress}>
      <Thumbnail
        uri={clip.posterUrl}
        cacheKey={clip.posterCacheKey}
        hasPlaceholderIcon
        style={[styles.poster, { aspectRatio }]}
      >
        {clip.isPR && <PersonalRecordBadge style={styles.badge} />}
        <ThumbnailCaption size="large" overline={overline} style={styles.caption}>
          <OverlayText variant="heading">{headline}</OverlayText>
        </ThumbnailCaption>
        <PlayIndicator isOverVideo />
      </Thumbnail>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  poster: { borderRadius: 0 },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  caption: { paddingRight: PLAY_INDICATOR_CLEARANCE },
});
