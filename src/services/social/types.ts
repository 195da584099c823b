import type { InfiniteData } from '@tanstack/react-query';

import type { Schemas } from '@/src/api/types';

export type SharedClip = Schemas['SharedClip'];
export type SharedCollection = Schemas['SharedCollection'];
export type SharedCollectionDetail = Schemas['SharedCollectionDetail'];
export type FeedItem = Schemas['FeedItem'];
export type FeedPages = InfiniteData<Schemas['FeedPage']>;
export type Story = Schemas['Story'];
export type FriendshipListItem = Schemas['FriendshipListItem'];
export type ReactionKind = Schemas['Reaction']['kind'];

/** The other user of a friendship. */
export type Peer = Pick<FriendshipListItem, 'peerId' | 'peerName'>;
