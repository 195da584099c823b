import { differenceInHours } from 'date-fns';

import type { SharedClip, Story } from './types';

const STORY_LIFETIME_HOURS = 24;

/** Omits each story for which `mapClips` returns no clips. */
export function mapStoryClips(
  stories: readonly Story[],
  mapClips: (clips: SharedClip[]) => SharedClip[],
): Story[] {
  return stories
    .map((story) => ({ ...story, clips: mapClips(story.clips) }))
    .filter((story) => story.clips.length > 0);
}

/** The server applies the same limit, but a cached list can be days old. */
export function omitExpiredStories(stories: readonly Story[], now: Date): Story[] {
  return mapStoryClips(stories, (clips) =>
    clips.filter(({ sharedAt }) => differenceInHours(now, sharedAt) < STORY_LIFETIME_HOURS),
  );
}

/** The progress segments cover only the clips of the active clip's owner. */
export function computeStorySegments(
  clips: readonly SharedClip[],
  activeClip: SharedClip,
): { clipCount: number; activeIndex: number } {
  const ownerClips = clips.filter(({ ownerId }) => ownerId === activeClip.ownerId);
  return { clipCount: ownerClips.length, activeIndex: ownerClips.indexOf(activeClip) };
}
