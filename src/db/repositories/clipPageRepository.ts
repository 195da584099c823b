import type { Queryable } from '@/src/db/connection';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { listMatchingClipIds } from '@/src/db/repositories/searchRepository';
import { listSessionClipIds } from '@/src/db/repositories/sessionRepository';
import type { ClipPage } from '@/src/types/clipGrid';
import type { Clip } from '@/src/types/library';

/** Selects ids first, so that sorting and skipping `offset` rows reads no columns or tags. */
export async function listPageClips(
  queryable: Queryable,
  { source, ...bounds }: ClipPage,
): Promise<Clip[]> {
  const clipIds =
    source.kind === 'session'
      ? await listSessionClipIds(queryable, source.sessionDate, bounds)
      : await listMatchingClipIds(queryable, source.filters, bounds);
  return findClipsByIds(queryable, clipIds);
}
