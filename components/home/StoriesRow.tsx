import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Thumbnail } from '@/components/clips/Thumbnail';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useStories } from '@/src/hooks/feed/useStories';
import type { Story } from '@/src/services/social/types';
import { radii, sizes, spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/formatList';

const RING_SIZE = 68;

export function StoriesRow(): ReactElement {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const stories = useStories();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {stories.map((story) => (
        <StoryButton key={story.ownerId} story={story} />
      ))}
      <Pressable
        aria-label={t('home.addFriend')}
        onPress={() => navigation.navigate('Pairing', { method: 'bump' })}
        style={styles.item}
      >
        <View style={[styles.ring, styles.addRing]}>
          <Icon name="person-add-outline" color="accent" />
        </View>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('stories.add')}
        </Text>
      </Pressable>
      {stories.length === 0 && (
        <View style={styles.emptyText}>
          <Text weight="semibold">{t('stories.empty.title')}</Text>
          <Text variant="caption" color="textMuted">
            {t('stories.empty.message')}
          </Text>
        </View>
      )}
    </ScrollView>
  );
}

/** The ring is gold when the story has a PR, which is then also its cover. */
function StoryButton({ story }: { story: Story }): ReactElement {
  const { t } = useTranslation(['feed', 'clips']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { ownerId: userId, ownerName: name, clips } = story;
  const recordClip = clips.findLast((clip) => clip.isPR);
  const coverClip = recordClip ?? clips.at(-1);

  return (
    <Pressable
      aria-label={joinDetails([
        t('stories.label', { name, count: clips.length }),
        recordClip && t('clips:personalRecord'),
      ])}
      onPress={() => navigation.navigate('SharedPlayer', { source: { kind: 'stories', userId } })}
      style={styles.item}
    >
      <View style={[styles.ring, recordClip && styles.recordRing]}>
        <Thumbnail
          uri={coverClip?.posterUrl ?? null}
          cacheKey={coverClip?.posterCacheKey}
          hasPlaceholderIcon
          style={styles.cover}
        />
      </View>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {name}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 14, paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.xs },
  item: { width: RING_SIZE, alignItems: 'center', gap: spacing.xs },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  recordRing: { borderColor: colors.gold },
  addRing: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
  cover: { width: RING_SIZE - 10, height: RING_SIZE - 10, borderRadius: radii.full },
  emptyText: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    width: 240,
    minHeight: RING_SIZE,
  },
}));
