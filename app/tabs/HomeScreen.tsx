import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { FeedList } from '@/components/feed/FeedList';
import { AddFriendButton } from '@/components/home/AddFriendButton';
import { EmptyLibraryCard } from '@/components/home/EmptyLibraryCard';
import { HomeEmptyState } from '@/components/home/HomeEmptyState';
import { HomeHeader } from '@/components/home/HomeHeader';
import { RecentSessions } from '@/components/home/RecentSessions';
import { StoriesRow } from '@/components/home/StoriesRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFeed } from '@/src/hooks/feed/useFeed';
import { useFeedPolling } from '@/src/hooks/feed/useFeedPolling';
import { useFriendCount, useFriendships } from '@/src/hooks/feed/useFriendships';
import { useRecentSessions } from '@/src/hooks/library/useSessions';
import { useAccountServices } from '@/src/hooks/useServices';
import { sizes, spacing } from '@/src/theme';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('feed');
  const feed = useFeed();
  const friendships = useFriendships();
  const hasFriends = Boolean(useFriendCount() || feed.data?.length);
  const isLibraryEmpty = useRecentSessions().data?.length === 0;
  const { isRestoring } = useStore(useAccountServices().sync.statusStore);
  useFeedPolling();

  const areFriendshipsSettled = friendships.data !== undefined || friendships.isPaused;
  if (isLibraryEmpty && !isRestoring && !hasFriends && areFriendshipsSettled) {
    return (
      <Screen header={<HomeHeader />}>
        <ConnectionBanner query={feed} />
        <HomeEmptyState />
      </Screen>
    );
  }

  const emptyFeedKey = hasFriends ? 'home.nothingShared' : 'home.noFriends';

  return (
    <Screen header={<HomeHeader />}>
      <FeedList
        feed={feed}
        header={
          <>
            {hasFriends && <StoriesRow />}
            {isLibraryEmpty ? <EmptyLibraryCard isRestoring={isRestoring} /> : <RecentSessions />}
            <SectionHeader title={t('home.feedTitle')} style={styles.feedTitle} />
          </>
        }
        emptyState={
          <EmptyState
            isCompact
            icon="people"
            title={t(`${emptyFeedKey}.title`)}
            message={t(`${emptyFeedKey}.message`)}
          >
            {!hasFriends && <AddFriendButton size="medium" />}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  feedTitle: { marginTop: spacing.xs, paddingHorizontal: sizes.screenPadding },
});
