import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OwnerLabel } from '@/components/feed/OwnerLabel';
import { ReactionBar } from '@/components/feed/ReactionBar';
import { SharedClipPoster } from '@/components/feed/SharedClipPoster';
import { SharedCollectionCover } from '@/components/feed/SharedCollectionCover';
import { Card } from '@/components/ui/Card';
import { MoreButton } from '@/components/ui/MoreButton';
import { Pressable } from '@/components/ui/Pressable';
import { getFeedItemContent } from '@/src/services/social/feedItems';
import type { FeedItem } from '@/src/services/social/types';
import { sizes, spacing } from '@/src/theme';

interface FeedCardProps {
  item: FeedItem;
  /** False on the friend's own page. */
  hasOwnerLink: boolean;
  onOpenMenu: (item: FeedItem) => void;
  onPlay: (item: FeedItem) => void;
}

export function FeedCard({ item, hasOwnerLink, onOpenMenu, onPlay }: FeedCardProps): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const content = getFeedItemContent(item);
  const name = content.ownerName;
  const ownerLabel = <OwnerLabel content={content} />;

  return (
    <Card role="article" hasPadding={false} style={styles.card}>
      <View style={styles.header}>
        {hasOwnerLink ? (
          <Pressable
            role="link"
            onPress={() => navigation.navigate('FriendDetail', { userId: content.ownerId })}
            style={styles.ownerLink}
          >
            {ownerLabel}
          </Pressable>
        ) : (
          ownerLabel
        )}
        <MoreButton label={t(`menu.${item.type}`, { name })} onPress={() => onOpenMenu(item)} />
      </View>
      {item.type === 'clip' ? (
        <>
          <SharedClipPoster clip={item.clip} onPress={() => onPlay(item)} />
          <ReactionBar clip={item.clip} />
        </>
      ) : (
        <SharedCollectionCover collection={item.collection} onPress={() => onPlay(item)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: sizes.screenPadding, marginBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  ownerLink: { flex: 1, minHeight: sizes.touchTarget },
});
