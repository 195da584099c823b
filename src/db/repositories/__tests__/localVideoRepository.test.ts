import { buildClip, insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Queryable, SqlValue } from '@/src/db/connection';
import {
  findLatestUnlinkedClipId,
  findLinkByAssetId,
  findLinkWithStaleThumbnail,
  listLinkedAssetIds,
  listLinksAfter,
  listLinksByFingerprint,
} from '@/src/db/repositories/localVideoRepository';

it('matches a fingerprint and its ordinals, but not a longer fingerprint', async () => {
  const database = await createTestDatabase();
  const fingerprints = ['t1-d1-9x192', 't1-d1-9x192_2', 't1-d1-9x192_99', 't1-d1-9x1920'];
  await insertTestClips(
    database,
    fingerprints.map((fingerprint) => ({ fingerprint })),
  );
  const links = await listLinksByFingerprint(database, 't1-d1-9x192');
  expect(links.map((link) => link.fingerprint)).toEqual([
    't1-d1-9x192',
    't1-d1-9x192_2',
    't1-d1-9x192_99',
  ]);
});

it.each<[string, (queryable: Queryable) => Promise<unknown>]>([
  ['findLinkByAssetId', (queryable) => findLinkByAssetId(queryable, 'a')],
  ['listLinksByFingerprint', (queryable) => listLinksByFingerprint(queryable, 'a')],
  ['listLinksAfter', (queryable) => listLinksAfter(queryable, buildClip(), 200)],
  ['listLinkedAssetIds', (queryable) => listLinkedAssetIds(queryable, ['a'])],
  ['findLatestUnlinkedClipId', findLatestUnlinkedClipId],
  ['findLinkWithStaleThumbnail', (queryable) => findLinkWithStaleThumbnail(queryable, [])],
])('%s neither scans nor sorts the clips table', async (_name, runQuery) => {
  const database = await createTestDatabase();
  let plan = '';
  const explainQuery = jest
    .fn()
    .mockImplementation(async (sql: string, parameters?: SqlValue[]) => {
      plan = JSON.stringify(await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters));
      return [];
    });
  await runQuery({ getAll: explainQuery, getFirst: explainQuery });
  expect(plan).toContain('SEARCH clips');
  expect(plan).not.toMatch(/SCAN clips|TEMP B-TREE/);
});
