import { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import {
  removeCachedContent,
  removeCachedPeer,
  removeCachedStoryClip,
  truncateCachedFeeds,
} from '../contentCache';
import { flattenFeedPages, getFeedItemContent } from '../feedItems';
import { socialKeys } from '../queryKeys';
import type { FeedPages, SharedCollectionDetail, Story } from '../types';
import {
  buildFeedPage,
  buildSharedClip,
  buildSharedCollection,
  buildStory,
} from './support/socialFactories';

const FEED_KEY = [...socialKeys.feeds, {}];
const COLLECTION_KEY = [...socialKeys.collections, 'collection-1'];

const mayaClip = buildSharedClip({ id: 'maya-clip' });
const memberClip = buildSharedClip({ id: 'member-clip' });
const jonasClip = buildSharedClip({ id: 'jonas-clip', ownerId: 'jonas' });
const collection = buildSharedCollection([mayaClip, memberClip]);
const feed = {
  pages: [buildFeedPage([jonasClip]), buildFeedPage([mayaClip]), buildFeedPage([collection])],
  pageParams: [undefined, 'cursor-1', 'cursor-2'],
};

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(FEED_KEY, feed);
  queryClient.setQueryData(socialKeys.stories, [mayaClip, jonasClip].map(buildStory));
  queryClient.setQueryData(COLLECTION_KEY, { collection, clips: [mayaClip, memberClip] });
});

function getFeedContents() {
  return flattenFeedPages(queryClient.getQueryData<FeedPages>(FEED_KEY)!).map(getFeedItemContent);
}

function getCachedIds() {
  const getIds = (contents?: { id: string }[]) => contents?.map(({ id }) => id) ?? null;
  return {
    feed: getIds(getFeedContents()),
    stories: getIds(
      queryClient.getQueryData<Story[]>(socialKeys.stories)?.flatMap(({ clips }) => clips),
    ),
    collection: getIds(queryClient.getQueryData<SharedCollectionDetail>(COLLECTION_KEY)?.clips),
  };
}

test('removing a clip deletes it from the feed, stories and collections', () => {
  removeCachedContent(queryClient, { clipIds: ['maya-clip'] });

  expect(getCachedIds()).toEqual({
    feed: ['jonas-clip', 'collection-1'],
    stories: ['jonas-clip'],
    collection: ['member-clip'],
  });
});

test('removing a clip deletes its poster from a collection cover', () => {
  removeCachedContent(queryClient, { clipIds: ['member-clip'] });

  expect(getFeedContents()[2]).toMatchObject({ posters: [{ clipId: 'maya-clip' }] });
});

test('removing a collection keeps its directly shared clip', () => {
  removeCachedContent(queryClient, { collectionIds: ['collection-1'] });

  expect(getCachedIds()).toMatchObject({ feed: ['jonas-clip', 'maya-clip'], collection: null });
});

test('removing a peer deletes all of their content and no other', () => {
  removeCachedPeer(queryClient, 'maya');

  expect(getCachedIds()).toEqual({
    feed: ['jonas-clip'],
    stories: ['jonas-clip'],
    collection: null,
  });
});

test('removing a peer deletes their friendship and notifications', () => {
  queryClient.setQueryData(socialKeys.friendships, [{ peerId: 'maya' }, { peerId: 'jonas' }]);
  queryClient.setQueryData(socialKeys.notifications, [{ actorId: 'maya' }, { actorId: 'jonas' }]);

  removeCachedPeer(queryClient, 'maya');

  expect(queryClient.getQueryData(socialKeys.friendships)).toEqual([{ peerId: 'jonas' }]);
  expect(queryClient.getQueryData(socialKeys.notifications)).toEqual([{ actorId: 'jonas' }]);
});

test('a response requested before a removal does not restore the content', async () => {
  let sendResponse = noop;
  const queryFn = () => new Promise((resolve) => (sendResponse = () => resolve(feed)));
  const staleFetch = queryClient.prefetchQuery({ queryKey: FEED_KEY, queryFn });

  removeCachedPeer(queryClient, 'maya');
  sendResponse();
  await staleFetch;

  expect(getCachedIds().feed).toEqual(['jonas-clip']);
});

test('a seen clip leaves the stories and stays in the feed', () => {
  removeCachedStoryClip(queryClient, 'maya-clip');

  expect(getCachedIds()).toMatchObject({
    feed: ['jonas-clip', 'maya-clip', 'collection-1'],
    stories: ['jonas-clip'],
  });
});

test('truncation keeps the first two pages', () => {
  truncateCachedFeeds(queryClient);

  expect(getCachedIds().feed).toEqual(['jonas-clip', 'maya-clip']);
});
