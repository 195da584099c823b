import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { compact } from 'es-toolkit';

import type { Schemas } from '@/src/api/types';

import { socialKeys } from './queryKeys';
import { applyReaction, type ReactionChange } from './reactions';
import { mapStoryClips } from './stories';
import type {
  FeedItem,
  FeedPages,
  FriendshipListItem,
  SharedClip,
  SharedCollection,
  SharedCollectionDetail,
  Story,
} from './types';

/** Each function returns the replacement of a cached value, or null to remove the value. */
interface ContentMapper {
  mapClip(clip: SharedClip): SharedClip | null;
  mapCollection(collection: SharedCollection): SharedCollection | null;
}

interface ContentIds {
  clipIds?: readonly string[];
  collectionIds?: readonly string[];
}

/** A refetch requests every cached page in turn, so a feed is shortened to this when possible. */
const RETAINED_PAGE_COUNT = 2;

function mapFeedItem(item: FeedItem, mapper: ContentMapper): FeedItem | null {
  if (item.type === 'clip') {
    const clip = mapper.mapClip(item.clip);
    return clip && { ...item, clip };
  }
  const collection = mapper.mapCollection(item.collection);
  return collection && { ...item, collection };
}

function mapCachedContent(queryClient: QueryClient, mapper: ContentMapper): void {
  const mapClips = (clips: SharedClip[]): SharedClip[] => compact(clips.map(mapper.mapClip));

  queryClient.setQueriesData<FeedPages>(
    { queryKey: socialKeys.feeds },
    (feed) =>
      feed && {
        ...feed,
        pages: feed.pages.map((page) => ({
          ...page,
          results: compact(page.results.map((item) => mapFeedItem(item, mapper))),
        })),
      },
  );
  queryClient.setQueriesData<Story[]>(
    { queryKey: socialKeys.stories },
    (stories) => stories && mapStoryClips(stories, mapClips),
  );
  queryClient.setQueriesData<SharedCollectionDetail | null>(
    { queryKey: socialKeys.collections },
    (detail) => {
      if (!detail) return detail;
      const collection = mapper.mapCollection(detail.collection);
      return collection && { collection, clips: mapClips(detail.clips) };
    },
  );
}

/** Discards the responses in flight, which may predate a change, and requests the data again. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Removes clips and collections from every cached list, without waiting for the network. */
export function removeCachedContent(
  queryClient: QueryClient,
  { clipIds = [], collectionIds = [] }: ContentIds,
): void {
  mapCachedContent(queryClient, {
    mapClip: (clip) => (clipIds.includes(clip.id) ? null : clip),
    mapCollection(collection) {
      const posters = collection.posters.filter(({ clipId }) => !clipIds.includes(clipId));
      const isRemoved = collectionIds.includes(collection.id) || posters.length === 0;
      return isRemoved ? null : { ...collection, posters };
    },
  });
  void restartQueries(queryClient, socialKeys.all);
}

/** Removes a former friend, and all that they shared, without waiting for the network. */
export function removeCachedPeer(queryClient: QueryClient, peerId: string): void {
  mapCachedContent(queryClient, {
    mapClip: (clip) => (clip.ownerId === peerId ? null : clip),
    mapCollection: (collection) => (collection.ownerId === peerId ? null : collection),
  });
  queryClient.setQueryData<FriendshipListItem[]>(socialKeys.friendships, (friendships) =>
    friendships?.filter((friendship) => friendship.peerId !== peerId),
  );
  queryClient.setQueryData<Schemas['Notification'][]>(socialKeys.notifications, (notifications) =>
    notifications?.filter(({ actorId }) => actorId !== peerId),
  );
  void restartQueries(queryClient, socialKeys.all);
}

function restartIfFetching(queryClient: QueryClient, queryKey: QueryKey): void {
  if (queryClient.isFetching({ queryKey }) > 0) void restartQueries(queryClient, queryKey);
}

export function setCachedReaction(
  queryClient: QueryClient,
  { clipId, kind }: ReactionChange,
): void {
  mapCachedContent(queryClient, {
    mapClip: (clip) => (clip.id === clipId ? applyReaction(clip, kind) : clip),
    mapCollection: (collection) => collection,
  });
  restartIfFetching(queryClient, socialKeys.content);
}

export function removeCachedStoryClip(queryClient: QueryClient, clipId: string): void {
  queryClient.setQueryData<Story[]>(
    socialKeys.stories,
    (stories) =>
      stories && mapStoryClips(stories, (clips) => clips.filter(({ id }) => id !== clipId)),
  );
  restartIfFetching(queryClient, socialKeys.stories);
}

export function truncateCachedFeeds(queryClient: QueryClient): void {
  queryClient.setQueriesData<FeedPages>({ queryKey: socialKeys.feeds }, (feed) => {
    if (!feed || feed.pages.length <= RETAINED_PAGE_COUNT) return undefined;
    return {
      pages: feed.pages.slice(0, RETAINED_PAGE_COUNT),
      pageParams: feed.pageParams.slice(0, RETAINED_PAGE_COUNT),
    };
  });
}
