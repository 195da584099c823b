import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/clips/Thumbnail';
import { ThumbnailCaption } from '@/components/clips/ThumbnailCaption';
import { PLAY_INDICATOR_CLEARANCE, PlayIndicator } from '@/components/feed/PlayIndicator';
import { POSTER_ASPECT_RATIO } from '@/components/feed/SharedClipPoster';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { SharedCollection } from '@/src/services/social/types';
import { spacing } from '@/src/theme';
import { formatDuration } from '@/src/utils/formatDuration';
import { joinDetails } from '@/src/utils/formatList';

const HIGHLIGHT_POSTER_COUNT = 3;

interface SharedCollectionCoverProps {
  collection: SharedCollection;
  onPress: () => void;
}

/** A transformation shows its first and last clips; a highlight shows its first three. */
function selectPosters({ kind, posters }: SharedCollection): SharedCollection['posters'] {
  return kind === 'transformation'
    ? uniq(compact([posters[0], posters.at(-1)]))
    : posters.slice(0, HIGHLIGHT_POSTER_COUNT);
}

export function SharedCollectionCover({
  collection,
  onPress,
}: SharedCollectionCoverProps): ReactElement {
  const { t } = useTranslation(['feed', 'collections', 'common']);
  const details = joinDetails([
    t(`collections:kinds.${collection.kind}`),
    t('common:clipCount', { count: collection.clipCount }),
    formatDuration(collection.durationSec),
  ]);
  const posters = selectPosters(collection);
  const hasCaptions = collection.kind === 'transformation' && posters.length > 1;
  const description = `${collection.name}, ${details}`;

  return (
    <Pressable
      aria-label={t('playCollection', { name: collection.ownerName, description })}
      onPress={onPress}
    >
      <View style={styles.cover}>
        {posters.map(({ url, cacheKey }, index) => (
          <Thumbnail
            key={cacheKey}
            uri={url}
            cacheKey={cacheKey}
            hasPlaceholderIcon
            style={styles.poster}
          >
            {hasCaptions && (
              <ThumbnailCaption
                size="large"
                title={t(index === 0 ? 'cover.first' : 'cover.last')}
              />
            )}
          </Thumbnail>
        ))}
      </View>
      <View style={styles.text}>
        <Text variant="row" numberOfLines={2}>
          {collection.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
      <PlayIndicator />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', gap: spacing.xxs, aspectRatio: POSTER_ASPECT_RATIO },
  poster: { flex: 1, borderRadius: 0 },
  text: { padding: spacing.md, paddingRight: PLAY_INDICATOR_CLEARANCE },
});
