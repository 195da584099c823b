import type { FeedItem, FeedPages, Peer, SharedClip, SharedCollection } from './types';

export function getFeedItemContent(item: FeedItem): SharedClip | SharedCollection {
  return item.type === 'clip' ? item.clip : item.collection;
}

export function getOwner({ ownerId, ownerName }: SharedClip | SharedCollection): Peer {
  return { peerId: ownerId, peerName: ownerName };
}

export function flattenFeedPages({ pages }: FeedPages): FeedItem[] {
  return pages.flatMap((page) => page.results);
}

export function listFeedClips(items: readonly FeedItem[]): SharedClip[] {
  return items.flatMap((item) => (item.type === 'clip' ? [item.clip] : []));
}
