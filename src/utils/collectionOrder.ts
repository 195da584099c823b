import { difference, intersection, union } from 'es-toolkit';

import type { CollectionChanges } from '@/src/types/library';

/**
 * Returns a collection's clip ids after `changes`. Additions go last; `clipOrder` cannot add or
 * remove a clip, and members that it omits follow those that it lists.
 */
export function applyMembershipChanges(
  clipIds: readonly string[],
  { addClipIds = [], removeClipIds = [], clipOrder = [] }: CollectionChanges,
): string[] {
  const memberIds = union(difference(clipIds, removeClipIds), addClipIds);
  return union(intersection(clipOrder, memberIds), memberIds);
}

/** Inserts each local-only member into `serverIds`, after the member that precedes it locally. */
export function insertLocalOnlyMembers(
  serverIds: readonly string[],
  localIds: readonly string[],
  localOnlyIds: ReadonlySet<string>,
): string[] {
  const leadingIds: string[] = [];
  const successorsById = new Map(serverIds.map((id): [string, string[]] => [id, []]));
  let successors = leadingIds;
  for (const id of localIds) {
    successors = successorsById.get(id) ?? successors;
    if (localOnlyIds.has(id) && !successorsById.has(id)) successors.push(id);
  }
  return [...leadingIds, ...[...successorsById].flat(2)];
}
