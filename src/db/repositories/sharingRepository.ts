import type { Transaction } from '@/src/db/connection';
import { JSON_LIST, updateRows } from '@/src/db/repositories/sqlHelpers';

/** Records a share command that the server has accepted. The next pull supplies `shared_at`. */
export async function setClipsShared(
  transaction: Transaction,
  clipIds: readonly string[],
  isShared: boolean,
): Promise<void> {
  await transaction.run(
    `UPDATE clips SET shared = ?, shared_at = NULL
     WHERE id IN ${JSON_LIST} AND shared != ? AND exists_on_server = 1`,
    [Number(isShared), JSON.stringify(clipIds), Number(isShared)],
  );
}

export function setCollectionShared(
  transaction: Transaction,
  collectionId: string,
  isShared: boolean,
): Promise<void> {
  return updateRows(transaction, 'collections', [collectionId], { shared: Number(isShared) });
}
