import { compact, keyBy, uniq } from 'es-toolkit';

import type { Queryable } from '@/src/db/connection';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { findCollectionById, listCollections } from '@/src/db/repositories/collectionRepository';
import { JSON_LIST, selectIds } from '@/src/db/repositories/sqlHelpers';
import type { Clip, Collection } from '@/src/types/library';

const HIGHLIGHT_COVER_CLIP_COUNT = 3;

export interface CollectionSummary extends Collection {
  /** A transformation's first and last clips, or a highlight's first three. */
  coverClips: Clip[];
}

interface CollectionTotals {
  /** After trimming. */
  durationSec: number;
  /** Both dates are null for an empty collection. */
  firstSessionDate: string | null;
  lastSessionDate: string | null;
}

export type CollectionDetail = Collection & CollectionTotals;

function selectCoverClipIds({ kind, clipIds }: Collection): string[] {
  return kind === 'highlight'
    ? clipIds.slice(0, HIGHLIGHT_COVER_CLIP_COUNT)
    : uniq(compact([clipIds.at(0), clipIds.at(-1)]));
}

export async function listCollectionSummaries(queryable: Queryable): Promise<CollectionSummary[]> {
  const collections = await listCollections(queryable);
  const coverClips = await findClipsByIds(queryable, collections.flatMap(selectCoverClipIds));
  const clipsById = keyBy(coverClips, (clip) => clip.id);
  return collections.map((collection) => ({
    ...collection,
    coverClips: compact(selectCoverClipIds(collection).map((clipId) => clipsById[clipId])),
  }));
}

export async function findCollectionDetail(
  queryable: Queryable,
  collectionId: string,
): Promise<CollectionDetail | null> {
  const collection = await findCollectionById(queryable, collectionId);
  const totals = await queryable.getFirst<CollectionTotals>(
    `SELECT total(coalesce(trim_end_sec - trim_start_sec, duration_sec)) AS durationSec,
       min(session_date) AS firstSessionDate, max(session_date) AS lastSessionDate
     FROM collection_clips JOIN clips ON clips.id = clip_id WHERE collection_id = ?`,
    [collectionId],
  );
  return collection && totals && { ...collection, ...totals };
}

/** Sorts the oldest clip first. */
export function sortClipIdsByDate(queryable: Queryable, clipIds: string[]): Promise<string[]> {
  return selectIds(
    queryable,
    `SELECT id FROM clips WHERE id IN ${JSON_LIST} ORDER BY session_date, recorded_at, id`,
    [JSON.stringify(clipIds)],
  );
}
