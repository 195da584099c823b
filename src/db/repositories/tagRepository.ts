import { sortBy } from 'es-toolkit';

import type { Queryable, Transaction } from '@/src/db/connection';
import {
  deleteEntities,
  enqueueMutations,
  setExistsOnServer,
} from '@/src/db/repositories/outboxRepository';
import {
  type ColumnValues,
  insertRows,
  JSON_LIST,
  updateRows,
} from '@/src/db/repositories/sqlHelpers';
import type { ClipTag, ExerciseTag, TrainingStyle } from '@/src/types/library';
import { rankBuiltInTagIds } from '@/src/utils/builtInTags';
import { collapseWhitespace, computeNameKey, normalizeSearchText } from '@/src/utils/normalizeText';

interface TagRow extends ClipTag {
  builtIn: number;
  lastUsedSequence: number;
  existsOnServer: number;
}

const SELECT_TAGS = `
  SELECT id, name, built_in AS builtIn, last_used_sequence AS lastUsedSequence,
    exists_on_server AS existsOnServer
  FROM tags`;

export class DuplicateTagNameError extends Error {
  readonly existingTag: ExerciseTag;

  constructor(existingTag: ExerciseTag) {
    super(`Tag ${existingTag.id} has the same name key`);
    this.name = 'DuplicateTagNameError';
    this.existingTag = existingTag;
  }
}

function mapTagRow(row: TagRow): ExerciseTag {
  return { id: row.id, name: row.name, builtIn: row.builtIn === 1 };
}

export function mapTagNameToColumns(name: string): ColumnValues {
  return { name, name_key: computeNameKey(name), search_key: normalizeSearchText(name) };
}

async function assertUniqueName(queryable: Queryable, tag: ClipTag): Promise<void> {
  const row = await queryable.getFirst<TagRow>(`${SELECT_TAGS} WHERE name_key = ? AND id <> ?`, [
    computeNameKey(tag.name),
    tag.id,
  ]);
  if (row) throw new DuplicateTagNameError(mapTagRow(row));
}

/** Returns null for an unknown id, since a pull can delete a tag while its editor is open. */
async function findEditableTag(queryable: Queryable, tagId: string): Promise<TagRow | null> {
  const row = await queryable.getFirst<TagRow>(`${SELECT_TAGS} WHERE id = ?`, [tagId]);
  if (row?.builtIn) throw new Error(`Built-in tag ${tagId} is read-only`);
  return row;
}

/** Lists recently used tags first, then built-in tags as `styles` rank them, then the rest by name. */
export async function listTags(
  queryable: Queryable,
  styles: readonly TrainingStyle[] = [],
): Promise<ExerciseTag[]> {
  const rows = await queryable.getAll<TagRow>(`${SELECT_TAGS} ORDER BY search_key`);
  const rankedIds = rankBuiltInTagIds(styles);
  return sortBy(rows, [
    (row) => -row.lastUsedSequence,
    (row) => (row.builtIn ? rankedIds.indexOf(row.id) : rankedIds.length),
  ]).map(mapTagRow);
}

/** @throws DuplicateTagNameError */
export async function createTag(transaction: Transaction, tag: ClipTag): Promise<ExerciseTag> {
  const name = collapseWhitespace(tag.name);
  await assertUniqueName(transaction, tag);
  await insertRows(transaction, 'tags', [{ id: tag.id, ...mapTagNameToColumns(name) }]);
  return { id: tag.id, name, builtIn: false };
}

/** @throws DuplicateTagNameError */
export async function renameTag(
  transaction: Transaction,
  tagId: string,
  newName: string,
): Promise<void> {
  const name = collapseWhitespace(newName);
  const tag = await findEditableTag(transaction, tagId);
  if (!tag || tag.name === name) return;
  await assertUniqueName(transaction, { id: tagId, name });
  await updateRows(transaction, 'tags', [tagId], mapTagNameToColumns(name));
  if (!tag.existsOnServer) return;
  await enqueueMutations(transaction, [
    { entityType: 'tag', entityId: tagId, operation: 'update', payload: { name } },
  ]);
}

/** Deletes a custom tag and removes it from every clip. */
export async function deleteTag(transaction: Transaction, tagId: string): Promise<void> {
  if (await findEditableTag(transaction, tagId)) await deleteEntities(transaction, 'tag', [tagId]);
}

export async function markTagsUsed(
  transaction: Transaction,
  tagIds: readonly string[],
): Promise<void> {
  await transaction.run(
    `UPDATE tags SET last_used_sequence = (SELECT max(last_used_sequence) + 1 FROM tags)
     WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(tagIds)],
  );
}

/** Enqueues the creation of each tag among `tagIds` that the server lacks. */
export async function enqueueTagCreations(
  transaction: Transaction,
  tagIds: readonly string[],
): Promise<void> {
  if (tagIds.length === 0) return;
  const tags = await transaction.getAll<TagRow>(
    `${SELECT_TAGS} WHERE id IN ${JSON_LIST} AND exists_on_server = 0`,
    [JSON.stringify(tagIds)],
  );
  await enqueueMutations(
    transaction,
    tags.map(({ id, name }) => ({
      entityType: 'tag',
      entityId: id,
      operation: 'create',
      payload: { name },
    })),
  );
  await setExistsOnServer(transaction, 'tag', tagIds, true);
}
