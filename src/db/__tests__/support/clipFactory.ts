import { randomUUID } from 'node:crypto';

import type { Database } from '@/src/db/connection';
import {
  findClipsByIds,
  insertClips,
  NEW_CLIP_DEFAULTS,
} from '@/src/db/repositories/clipRepository';
import type { Clip, NewClip } from '@/src/types/library';

/** Builds a local, untagged portrait clip without storing it. */
export function buildClip(overrides: Partial<Clip> = {}): Clip {
  const id = overrides.id ?? randomUUID();
  return {
    ...NEW_CLIP_DEFAULTS,
    id,
    fingerprint: `fingerprint-${id}`,
    localAssetId: `asset-${id}`,
    recordedAt: `${overrides.sessionDate ?? '2026-03-14'}T17:30:00.000Z`,
    sessionDate: '2026-03-14',
    durationSec: 12,
    width: 1080,
    height: 1920,
    tags: [],
    ...overrides,
  };
}

/** Stores one clip for each entry of `overridesList`, and returns them in that order. */
export async function insertTestClips(
  database: Database,
  overridesList: Partial<NewClip>[],
): Promise<Clip[]> {
  const clips = overridesList.map(({ tagIds, ...fields }) => ({ ...buildClip(fields), tagIds }));
  await database.runTransaction((transaction) => insertClips(transaction, clips));
  const clipIds = clips.map((clip) => clip.id);
  return findClipsByIds(database, clipIds);
}

export async function insertTestClip(
  database: Database,
  overrides: Partial<NewClip> = {},
): Promise<Clip> {
  const [clip] = await insertTestClips(database, [overrides]);
  return clip as Clip;
}
