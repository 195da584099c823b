import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeedList } from '@/components/feed/FeedList';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useFeed } from '@/src/hooks/feed/useFeed';
import type { FriendshipListItem } from '@/src/services/social/types';
import { sizes, spacing } from '@/src/theme';
import { formatMonth } from '@/src/utils/formatDate';

export function FriendFeed({ friendship }: { friendship: FriendshipListItem }): ReactElement {
  const { t } = useTranslation('feed');
  const { peerId, peerName: name, createdAt } = friendship;
  const feed = useFeed(peerId);

  return (
    <FeedList
      feed={feed}
      ownerId={peerId}
      header={
        <View style={styles.header}>
          <View style={styles.profile}>
            <Avatar name={name} size={88} />
            <Text role="heading" variant="title" align="center" style={styles.name}>
              {name}
            </Text>
            <Text color="textMuted" align="center">
              {t('friend.since', { month: formatMonth(createdAt) })}
            </Text>
          </View>
          <SectionHeader title={t('friend.feedTitle')} />
        </View>
      }
      emptyState={
        <EmptyState
          isCompact
          icon="film"
          title={t('friend.empty.title')}
          message={t('friend.empty.message', { name })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: sizes.screenPadding },
  profile: { alignItems: 'center', gap: spacing.xxs },
  name: { maxWidth: '100%', marginTop: spacing.sm },
});
