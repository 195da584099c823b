import { buildProfile, buildSyncPage } from '@/src/api/__tests__/support/apiFactories';
import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { readOutbox } from '@/src/db/__tests__/support/outbox';
import { updateClips } from '@/src/db/repositories/clipRepository';
import { createTag } from '@/src/db/repositories/tagRepository';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import type { ClipChanges } from '@/src/types/library';

const SERVER_ERROR = { code: 'server_error', message: 'Something went wrong.' };

/** The outbox starts with an edit of clip `failing`, which gets status 500. */
async function createFixture() {
  const { services, server } = await createTestAccountServices();
  const { database, sync } = services;
  const editClips = (clipIds: string[], changes: ClipChanges) =>
    database.runTransaction((transaction) => updateClips(transaction, clipIds, changes));
  const listEntries = async () => (await readOutbox(database)).map(([summary]) => summary);
  await insertTestClips(database, [
    { id: 'failing', existsOnServer: true },
    { id: 'other', existsOnServer: true },
  ]);
  await editClips(['failing'], { reps: 3 });
  server.setResponse('GET /account', 200, buildProfile());
  server.setResponse('GET /sync', 200, buildSyncPage());
  server.setResponse('PATCH /clips/failing', 500, SERVER_ERROR);
  server.setResponse('PATCH /clips/other', 200, {});
  return { database, server, sync, editClips, listEntries };
}

test('an entry that gets status 500 does not block other rows', async () => {
  const { sync, editClips, listEntries } = await createFixture();
  await editClips(['other'], { reps: 5 });

  await sync.syncAccount();

  expect(await listEntries()).toEqual(['update clip failing']);
});

test('the next run sends a deferred entry', async () => {
  const { server, sync, listEntries } = await createFixture();
  await sync.syncAccount();
  server.setResponse('PATCH /clips/failing', 200, {});

  await sync.syncAccount();

  expect(await listEntries()).toEqual([]);
});

test('an entry waits for a deferred row that it references', async () => {
  const { database, server, sync, editClips, listEntries } = await createFixture();
  await database.runTransaction((transaction) =>
    createTag(transaction, { id: 'tag-1', name: 'Beltless' }),
  );
  await editClips(['other'], { addTagIds: ['tag-1'] });
  server.setResponse('PUT /tags/tag-1', 500, SERVER_ERROR);

  await sync.syncAccount();

  expect(await listEntries()).toEqual([
    'update clip failing',
    'create tag tag-1',
    'update clip other',
  ]);
});

test('a run rejects after 20 rows have failed', async () => {
  const { database, server, sync, editClips } = await createFixture();
  const clips = await insertTestClips(database, Array(50).fill({ existsOnServer: true }));
  const clipIds = clips.map(({ id }) => id);
  for (const id of clipIds) server.setResponse(`PATCH /clips/${id}`, 500, SERVER_ERROR);
  await editClips(clipIds, { isPR: true });

  await expect(sync.syncAccount()).rejects.toMatchObject({ status: 500 });

  expect(server.requests.filter(({ route }) => route.startsWith('PATCH'))).toHaveLength(20);
});

test('another clip can be published', async () => {
  const { sync } = await createFixture();

  expect(await sync.publishClips(['other'])).toMatchObject([{ id: 'other' }]);
});

test('a clip with a deferred edit cannot be published', async () => {
  const { sync } = await createFixture();

  await expect(sync.publishClips(['failing'])).rejects.toMatchObject({ status: 500 });
});
