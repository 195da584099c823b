import { deleteClips } from '@/src/db/repositories/clipRepository';
import { deleteCollection, updateCollection } from '@/src/db/repositories/collectionRepository';
import { deleteTag, renameTag } from '@/src/db/repositories/tagRepository';

import { type LibraryState, readLocalLibrary } from './libraryState';
import type { SeededRandom } from './SeededRandom';
import type { SyncClient } from './SyncClient';

// Small pools make devices pick the same video or tag name.
const VIDEO_COUNT = 16;
const TAG_NAME_COUNT = 12;

export const TRACKED_FIELDS = ['note', 'reps', 'weight'] as const;

/** What the users did. Videos are named by fingerprint and tags by name, since merges change ids. */
export class EditLog {
  editCount = 0;
  readonly importedVideos = new Set<string>();
  readonly deletedVideos = new Set<string>();
  readonly deletedIds = new Set<string>();
  /** Names that took part in a deletion or a rename, and so identify no single tag. */
  readonly unstableTagNames = new Set<string>();
  /** Each client's last value for each field of each video. Every value is unique. */
  readonly fieldEdits = new Map<string, { video: string; field: string; value: unknown }>();
  /** A group is a tag's name or a collection's id. */
  readonly addedMemberships: { video: string; group: string }[] = [];
  readonly removedMemberships = new Set<string>();
}

interface EditContext {
  client: SyncClient;
  clientIndex: number;
  library: LibraryState;
  random: SeededRandom;
  log: EditLog;
}

async function importVideo({ client, library, random, log }: EditContext) {
  const videoIndex = random.drawInteger(VIDEO_COUNT);
  const fingerprint = `video-${videoIndex}`;
  if (library.clips.some((clip) => clip.fingerprint === fingerprint)) return;
  const recordedAt = new Date(Date.UTC(2026, 2, 14, 17, videoIndex)).toISOString();
  await client.importClip({ fingerprint, recordedAt });
  log.importedVideos.add(fingerprint);
}

async function editClip({ client, clientIndex, library, random, log }: EditContext) {
  const clip = random.pickItem(library.clips);
  if (!clip) return;
  const video = clip.fingerprint!;
  if (random.drawBoolean(5)) {
    await client.runWrite(deleteClips, [clip.id]);
    log.deletedVideos.add(video);
    log.deletedIds.add(clip.id);
    return;
  }
  const field = random.pickItem(TRACKED_FIELDS)!;
  const value = field === 'note' ? `Note ${log.editCount}` : log.editCount;
  await client.editClip(clip.id, {
    [field]: value,
    ...(field === 'weight' && { weightUnit: 'kg' }),
  });
  log.fieldEdits.set(`${clientIndex} ${video} ${field}`, { video, field, value });
}

async function editTag({ client, library, random, log }: EditContext) {
  const name = `Tag ${random.drawInteger(TAG_NAME_COUNT)}`;
  if (library.tags.some((tag) => tag.name === name)) return;
  const tag = random.pickItem(library.tags);
  if (!tag || random.drawBoolean(65)) {
    await client.createTag(name);
    return;
  }
  log.unstableTagNames.add(tag.name).add(name);
  if (random.drawBoolean(65)) return client.runWrite(renameTag, tag.id, name);
  await client.runWrite(deleteTag, tag.id);
  log.deletedIds.add(tag.id);
}

async function toggleClipTag({ client, library, random, log }: EditContext) {
  const [clip, tag] = [random.pickItem(library.clips), random.pickItem(library.tags)];
  if (!clip || !tag) return;
  if (clip.tagIds.includes(tag.id)) {
    await client.editClip(clip.id, { removeTagIds: [tag.id] });
    log.removedMemberships.add(`${clip.fingerprint} ${tag.name}`);
  } else {
    await client.editClip(clip.id, { addTagIds: [tag.id] });
    log.addedMemberships.push({ video: clip.fingerprint!, group: tag.name });
  }
}

async function editCollection({ client, library, random, log }: EditContext) {
  const collection = random.pickItem(library.collections);
  const name = `Collection ${log.editCount}`;
  if (!collection || random.drawBoolean(15)) {
    await client.createCollection([], name);
  } else if (random.drawBoolean(90)) {
    const changes = random.drawBoolean(30)
      ? { name }
      : { clipOrder: collection.clipIds.toReversed() };
    await client.runWrite(updateCollection, collection.id, changes);
  } else {
    await client.runWrite(deleteCollection, collection.id);
    log.deletedIds.add(collection.id);
  }
}

async function toggleCollectionClip({ client, library, random, log }: EditContext) {
  const [clip, collection] = [random.pickItem(library.clips), random.pickItem(library.collections)];
  if (!clip || !collection) return;
  if (collection.clipIds.includes(clip.id)) {
    await client.runWrite(updateCollection, collection.id, { removeClipIds: [clip.id] });
    log.removedMemberships.add(`${clip.fingerprint} ${collection.id}`);
  } else {
    await client.runWrite(updateCollection, collection.id, { addClipIds: [clip.id] });
    log.addedMemberships.push({ video: clip.fingerprint!, group: collection.id });
  }
}

const EDITS = [
  importVideo,
  editClip,
  editClip,
  editTag,
  toggleClipTag,
  editCollection,
  toggleCollectionClip,
];

export async function makeRandomEdit(context: Omit<EditContext, 'library'>) {
  context.log.editCount += 1;
  const library = await readLocalLibrary(context.client.database);
  await context.random.pickItem(EDITS)!({ ...context, library });
}
