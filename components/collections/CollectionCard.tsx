import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { Thumbnail } from '@/components/clips/Thumbnail';
import { ThumbnailCaption } from '@/components/clips/ThumbnailCaption';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { CollectionSummary } from '@/src/db/repositories/collectionSummaryRepository';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { sizes, spacing } from '@/src/theme';
import { formatMonth } from '@/src/utils/formatDate';
import { joinDetails } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

export function CollectionCard({ collection }: { collection: CollectionSummary }): ReactElement {
  const { t } = useTranslation(['collections', 'common']);
  const navigation = useNavigation();
  const units = useUnits();
  const { id: collectionId, name, kind, clipIds, coverClips, shared } = collection;
  const subtitle = joinDetails([
    t(`kinds.${kind}`),
    t('common:clipCount', { count: clipIds.length }),
    shared && t('shared'),
  ]);

  return (
    <Card hasPadding={false} style={styles.card}>
      <Pressable
        aria-label={`${name}, ${subtitle}`}
        onPress={() => navigation.navigate('CollectionDetail', { collectionId })}
      >
        <View style={[styles.cover, styles[kind]]}>
          {coverClips.length === 0 && <Thumbnail uri={null} style={styles.coverImage} />}
          {coverClips.map((clip) => (
            <ClipThumbnail key={clip.id} clip={clip} style={styles.coverImage}>
              {kind === 'transformation' && (
                <ThumbnailCaption
                  size="large"
                  overline={formatMonth(clip.sessionDate, 'short')}
                  title={formatLoad(clip, units)}
                />
              )}
            </ClipThumbnail>
          ))}
        </View>
        <View style={styles.text}>
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        </View>
      </Pressable>
      {clipIds.length > 0 && (
        <IconButton
          icon="play"
          variant="accent"
          size={32}
          iconSize={16}
          label={t('play', { name })}
          style={styles.playButton}
          onPress={() =>
            navigation.navigate('Player', { source: { kind: 'collection', collectionId } })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', marginBottom: spacing.md },
  cover: { flexDirection: 'row', gap: spacing.xxs },
  transformation: { aspectRatio: 1.9 },
  highlight: { aspectRatio: 2.5 },
  coverImage: { flex: 1, borderRadius: 0 },
  text: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget + spacing.lg,
  },
  playButton: { position: 'absolute', right: 10, bottom: 10 },
});
