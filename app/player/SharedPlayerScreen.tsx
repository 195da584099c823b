import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { ContentUnavailable } from '@/components/feed/player/ContentUnavailable';
import { SharedPlayer } from '@/components/feed/player/SharedPlayer';
import { PlayerPlaceholder } from '@/components/playback/PlayerPlaceholder';
import { useFeed, useSharedCollection } from '@/src/hooks/feed/useFeed';
import { useNextPageRequest } from '@/src/hooks/feed/useNextPageRequest';
import { useStorySnapshot } from '@/src/hooks/feed/useStories';
import { listFeedClips } from '@/src/services/social/feedItems';
import type { RootScreenProps, SharedPlayerSource } from '@/src/types/navigation';

interface SourcePlayerProps<Kind extends SharedPlayerSource['kind']> {
  source: Extract<SharedPlayerSource, { kind: Kind }>;
  initialClipId?: string;
  onClose: () => void;
}

export function SharedPlayerScreen({
  navigation,
  route,
}: RootScreenProps<'SharedPlayer'>): ReactElement {
  const { source, initialClipId } = route.params;
  const playerProps = { initialClipId, onClose: () => navigation.goBack() };

  switch (source.kind) {
    case 'stories':
      return <StoryPlayer source={source} {...playerProps} />;
    case 'feed':
      return <FeedPlayer source={source} {...playerProps} />;
    case 'collection':
      return <CollectionPlayer source={source} {...playerProps} />;
  }
}

function StoryPlayer({ source, onClose }: SourcePlayerProps<'stories'>): ReactElement {
  const clips = useStorySnapshot().flatMap((story) => story.clips);
  const firstClip = clips.find(({ ownerId }) => ownerId === source.userId);

  return <SharedPlayer clips={clips} initialClipId={firstClip?.id} isSequence onClose={onClose} />;
}

function FeedPlayer({ source, ...playerProps }: SourcePlayerProps<'feed'>): ReactElement {
  const feed = useFeed(source.userId);
  const requestNextPage = useNextPageRequest(feed);

  return (
    <SharedPlayer
      {...playerProps}
      clips={listFeedClips(feed.data ?? [])}
      onEndReached={requestNextPage}
    />
  );
}

function CollectionPlayer({
  source,
  ...playerProps
}: SourcePlayerProps<'collection'>): ReactElement {
  const query = useSharedCollection(source.collectionId);

  if (query.data) return <SharedPlayer {...playerProps} {...query.data} isSequence />;
  if (query.data === null) return <ContentUnavailable onClose={playerProps.onClose} />;

  return (
    <PlayerPlaceholder onClose={playerProps.onClose}>
      {query.isLoading ? null : <QueryPlaceholder query={query} skeleton={null} />}
    </PlayerPlaceholder>
  );
}
