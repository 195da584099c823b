import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { FeedCard } from '@/components/feed/FeedCard';
import { FeedCardSkeleton } from '@/components/feed/FeedCardSkeleton';
import { FeedItemMenu } from '@/components/feed/FeedItemMenu';
import { useRefreshControl } from '@/components/feed/useRefreshControl';
import { Footnote } from '@/components/ui/Footnote';
import type { FeedQuery } from '@/src/hooks/feed/useFeed';
import { useNextPageRequest } from '@/src/hooks/feed/useNextPageRequest';
import { getFeedItemContent } from '@/src/services/social/feedItems';
import type { FeedItem } from '@/src/services/social/types';
import { spacing } from '@/src/theme';

/** Up to this scroll offset a new card appears in view. Past it, visible cards must not move. */
const TOP_AREA_HEIGHT = 400;

interface FeedListProps {
  feed: FeedQuery;
  /** The friend to whom `feed` is limited. */
  ownerId?: string;
  header: ReactElement;
  emptyState: ReactElement;
}

export function FeedList({ feed, ownerId, header, emptyState }: FeedListProps): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const refreshControl = useRefreshControl();
  const [menuItem, setMenuItem] = useState<FeedItem | null>(null);
  const [isNearTop, setIsNearTop] = useState(true);
  const requestNextPage = useNextPageRequest(feed);
  useScrollToTop(listRef);

  function playItem(item: FeedItem): void {
    navigation.navigate(
      'SharedPlayer',
      item.type === 'clip'
        ? { source: { kind: 'feed', userId: ownerId }, initialClipId: item.clip.id }
        : { source: { kind: 'collection', collectionId: item.collection.id } },
    );
  }

  return (
    <>
      <ConnectionBanner query={feed} />
      <FlashList
        ref={listRef}
        data={feed.data}
        keyExtractor={(item) => getFeedItemContent(item).id}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <FeedCard
            item={item}
            hasOwnerLink={!ownerId}
            onOpenMenu={setMenuItem}
            onPlay={playItem}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<FeedFooter feed={feed} emptyState={emptyState} />}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: isNearTop }}
        onScroll={({ nativeEvent }) => setIsNearTop(nativeEvent.contentOffset.y < TOP_AREA_HEIGHT)}
        onEndReached={requestNextPage}
        onEndReachedThreshold={2}
        showsVerticalScrollIndicator={false}
      />
      <FeedItemMenu item={menuItem} onClose={() => setMenuItem(null)} />
    </>
  );
}

function FeedFooter({
  feed,
  emptyState,
}: Pick<FeedListProps, 'feed' | 'emptyState'>): ReactElement {
  const { t } = useTranslation('feed');

  if (!feed.data || feed.hasNextPage) {
    const refetch = feed.hasNextPage ? feed.fetchNextPage : feed.refetch;
    return (
      <QueryPlaceholder query={{ error: feed.error, refetch }} skeleton={<FeedCardSkeleton />} />
    );
  }
  if (feed.data.length === 0) return emptyState;

  return (
    <View style={styles.footnote}>
      <Footnote icon="checkmark-circle" text={t('endOfFeed')} />
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingBottom: spacing.lg },
});
