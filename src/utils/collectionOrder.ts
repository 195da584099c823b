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
