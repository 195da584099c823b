import { pick, sortBy } from 'es-toolkit';

import { unwrapResponse } from '@/src/api/client';
import type { Queryable } from '@/src/db/connection';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { listCollections } from '@/src/db/repositories/collectionRepository';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import { listTags } from '@/src/db/repositories/tagRepository';
import type { ClipDetails, ClipMetadata, ClipTag, NewCollection } from '@/src/types/library';
import { SYNCED_CLIP_FIELDS } from '@/src/utils/clipChanges';

import type { TestUser } from '../../support/users';

/** The synchronized part of a library, in one form for phones and the server. */
export interface LibraryState {
  tags: ClipTag[];
  clips: (ClipMetadata & ClipDetails & { id: string; tagIds: string[] })[];
  collections: NewCollection[];
}

/** Sorts by content, not by the random ids, so that a seed always picks the same rows. */
function normalizeLibrary({ tags, clips, collections }: LibraryState): LibraryState {
  return {
    tags: sortBy(tags, ['name']).map((tag) => pick(tag, ['id', 'name'])),
    clips: sortBy(clips, ['fingerprint']).map((clip) => ({
      ...pick(clip, ['id', ...SYNCED_CLIP_FIELDS]),
      recordedAt: new Date(clip.recordedAt).toISOString(),
      tagIds: [...clip.tagIds].sort(),
    })),
    collections: sortBy(collections, ['name']).map((collection) =>
      pick(collection, ['id', 'name', 'kind', 'clipIds']),
    ),
  };
}

export async function readLocalLibrary(database: Queryable) {
  const clips = await findClipsByIds(database, await selectIds(database, 'SELECT id FROM clips'));
  return normalizeLibrary({
    tags: (await listTags(database)).filter((tag) => !tag.builtIn),
    clips: clips.map((clip) => ({ ...clip, tagIds: clip.tags.map((tag) => tag.id) })),
    collections: await listCollections(database),
  });
}

/** Reads the first sync page only. */
export async function readServerLibrary(user: TestUser) {
  return normalizeLibrary(unwrapResponse(await user.api.GET('/sync')));
}
