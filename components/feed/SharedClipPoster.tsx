import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PersonalRecordBadge } from '@/components/clips/PersonalRecordBadge';
import { Thumbnail } from '@/components/clips/Thumbnail';
import { ThumbnailCaption } from '@/components/clips/ThumbnailCaption';
import { PLAY_INDICATOR_CLEARANCE, PlayIndicator } from '@/components/feed/PlayIndicator';
import { OverlayText } from '@/components/playback/OverlayText';
import { Pressable } from '@/components/ui/Pressable';
import { useUnits } from '@/src/hooks/useAccountProfile';
import type { SharedClip } from '@/src/services/social/types';
import { spacing } from '@/src/theme';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatTagNames } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

/** Wide enough that Home shows the first card whole, with its reactions. */
export const POSTER_ASPECT_RATIO = 1.55;

interface SharedClipPosterProps {
  clip: SharedClip;
  onPress: () => void;
}

export function SharedClipPoster({ clip, onPress }: SharedClipPosterProps): ReactElement {
  const { t } = useTranslation(['feed', 'clips']);
  const tagNames = formatTagNames(clip.tags);
  const load = formatLoad(clip, useUnits());
  const date = formatSessionDate(clip.sessionDate);
  const [headline, overline] = compact([load, tagNames, date]);
  const description = compact([tagNames, load, clip.isPR && t('clips:personalRecord'), date]).join(
    ', ',
  );

  return (
    <Pressable aria-label={t('playClip', { name: clip.ownerName, description })} onPress={onPress}>
      <Thumbnail
        uri={clip.posterUrl}
        cacheKey={clip.posterCacheKey}
        hasPlaceholderIcon
        style={styles.poster}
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
  poster: { aspectRatio: POSTER_ASPECT_RATIO, borderRadius: 0 },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  caption: { paddingRight: PLAY_INDICATOR_CLEARANCE },
});
