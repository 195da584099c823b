import { buildServerClip, buildSyncPage } from '@/src/api/__tests__/support/apiFactories';
import { NetworkError } from '@/src/api/errors';
import { insertTestClip, insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { findClipById } from '@/src/db/repositories/clipRepository';
import { createCollection, findCollectionById } from '@/src/db/repositories/collectionRepository';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import { shareClip, shareCollection, unshareClip } from '@/src/services/sharing/shareCommands';

/** Backup is off, and the collection `meet` holds the local clips `confirmed` and `private`. */
async function createFixture() {
  const { services, server } = await createTestAccountServices();
  const { database } = services;
  const collection = {
    id: 'meet',
    name: 'Meet',
    kind: 'highlight' as const,
    clipIds: ['confirmed', 'private'],
  };
  await insertTestClips(database, [{ id: 'confirmed' }, { id: 'private' }]);
  await database.runTransaction((transaction) => createCollection(transaction, collection));
  server.setResponse('GET /sync', 200, buildSyncPage());
  server.setResponse('PUT /clips/confirmed', 201, {});
  server.setResponse(
    'PUT /clips/confirmed/share',
    200,
    buildServerClip({ id: 'confirmed', shared: true }),
  );
  server.setResponse('PUT /collections/meet', 201, {});
  server.setResponse('PUT /collections/meet/share', 200, {
    ...collection,
    clipIds: ['confirmed'],
    shared: true,
  });
  return { services, server, database };
}

test('sharing a collection sends nothing about a member that stays private', async () => {
  const { services, server } = await createFixture();
  server.setResponse('PUT /clips/private', 201, {});

  await shareCollection(services, 'meet', ['confirmed']);

  expect(JSON.stringify(server.requests)).not.toContain('private');
});

describe('when the pull after the command fails', () => {
  async function createFixtureWithFailingPull() {
    const fixture = await createFixture();
    const error = new NetworkError('GET request failed');
    jest.spyOn(fixture.services.sync, 'pullChanges').mockRejectedValue(error);
    return fixture;
  }

  test('a shared clip is stored as shared', async () => {
    const { services, database } = await createFixtureWithFailingPull();

    await shareClip(services, 'confirmed');

    expect(await findClipById(database, 'confirmed')).toMatchObject({ shared: true });
  });

  test('an unshared clip is stored as private', async () => {
    const { services, server, database } = await createFixtureWithFailingPull();
    await insertTestClip(database, { id: 'shared', existsOnServer: true, shared: true });
    server.setResponse('DELETE /clips/shared/share', 200, buildServerClip({ id: 'shared' }));

    await unshareClip(services, 'shared');

    expect(await findClipById(database, 'shared')).toMatchObject({ shared: false });
  });

  test('a shared collection and its confirmed clip are stored as shared', async () => {
    const { services, database } = await createFixtureWithFailingPull();

    await shareCollection(services, 'meet', ['confirmed']);

    expect(await findCollectionById(database, 'meet')).toMatchObject({ shared: true });
    expect(await findClipById(database, 'confirmed')).toMatchObject({ shared: true });
  });
});
