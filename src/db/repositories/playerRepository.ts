import type { Queryable } from '@/src/db/connection';
import { findCollectionById } from '@/src/db/repositories/collectionRepository';
import { listMatchingClipIds } from '@/src/db/repositories/searchRepository';
import { listSessionClipIds } from '@/src/db/repositories/sessionRepository';
import { JSON_LIST, selectIds } from '@/src/db/repositories/sqlHelpers';
import type { Clip, Collection } from '@/src/types/library';
import type { PlayerSource } from '@/src/types/navigation';
import { isPortrait } from '@/src/utils/playback';

export interface Playlist {
  clipIds: string[];
  collection?: Collection | null;
}

/** Reads ids only, because a search can match the whole library. */
export async function loadPlaylist(queryable: Queryable, source: PlayerSource): Promise<Playlist> {
  switch (source.kind) {
    case 'session':
      return { clipIds: await listSessionClipIds(queryable, source.sessionDate) };
    case 'search':
      return { clipIds: await listMatchingClipIds(queryable, source.filters) };
    case 'clips':
      return { clipIds: source.clipIds };
    case 'collection': {
      const collection = await findCollectionById(queryable, source.collectionId);
      return { clipIds: collection?.clipIds ?? [], collection };
    }
  }
}

/**
 * Finds the playable earlier clip with one of `tagIds` that compares best with `clip`. It prefers,
 * in order: an earlier session, the same rep count, the same orientation, the oldest.
 */
export async function findComparableClipId(
  queryable: Queryable,
  clip: Clip,
  tagIds: readonly string[] = clip.tags.map((tag) => tag.id),
): Promise<string | null> {
  const [clipId] = await selectIds(
    queryable,
    `SELECT id FROM clips
     WHERE id IN (SELECT clip_id FROM clip_tags WHERE tag_id IN ${JSON_LIST})
       AND (session_date, recorded_at) < (?, ?)
       AND (local_availability = 'available' OR cloud_state = 'backedUp')
     ORDER BY session_date = ?, reps IS NOT ?, (height > width) IS NOT ?, session_date, recorded_at, id
     LIMIT 1`,
    [
      JSON.stringify(tagIds),
      clip.sessionDate,
      clip.recordedAt,
      clip.sessionDate,
      clip.reps,
      Number(isPortrait(clip)),
    ],
  );
  return clipId ?? null;
}
