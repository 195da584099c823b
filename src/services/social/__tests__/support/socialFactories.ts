import type { Schemas } from '@/src/api/types';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

import type { FeedItem, SharedClip, SharedCollection, Story } from '../../types';

/** Builds a clip that Maya shared just now. */
export function buildSharedClip(overrides: Partial<SharedClip> = {}): SharedClip {
  return {
    id: 'clip-1',
    ownerId: 'maya',
    ownerName: 'Maya',
    sharedAt: new Date().toISOString(),
    sessionDate: '2026-03-14',
    durationSec: 8,
    width: 720,
    height: 1280,
    tags: [BUILT_IN_TAGS.squat],
    isPR: false,
    weight: 100,
    weightUnit: 'kg',
    reps: 3,
    posterUrl: 'https://media.liftreel.test/poster.jpg',
    posterCacheKey: 'poster',
    reactionCounts: { like: 0, fire: 0, strong: 0, clap: 0 },
    viewerReaction: null,
    ...overrides,
  };
}

export function buildSharedCollection(clips: SharedClip[]): SharedCollection {
  return {
    id: 'collection-1',
    ownerId: 'maya',
    ownerName: 'Maya',
    sharedAt: new Date().toISOString(),
    name: 'Road to 100',
    kind: 'highlight',
    clipCount: clips.length,
    durationSec: 16,
    posters: clips.map(({ id, posterUrl }) => ({ clipId: id, url: posterUrl, cacheKey: id })),
  };
}

export function buildFeedPage(
  contents: (SharedClip | SharedCollection)[],
  nextCursor: string | null = null,
): Schemas['FeedPage'] {
  const results = contents.map((content): FeedItem =>
    'posters' in content
      ? { type: 'collection', collection: content }
      : { type: 'clip', clip: content },
  );
  return { results, nextCursor };
}

export function buildStory(clip: SharedClip): Story {
  return { ownerId: clip.ownerId, ownerName: clip.ownerName, clips: [clip] };
}
