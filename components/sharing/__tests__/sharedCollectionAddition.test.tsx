import { waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressButton } from '@/app/__tests__/support/userActions';
import { AddToCollectionSheet } from '@/components/collections/AddToCollectionSheet';
import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createCollection, findCollectionById } from '@/src/db/repositories/collectionRepository';
import {
  createTestAccountServices,
  type TestServicesOptions,
} from '@/src/services/__tests__/support/testServices';
import type { Clip } from '@/src/types/library';

async function addClipToSharedCollection(
  clipFields: Partial<Clip> = {},
  options?: TestServicesOptions,
) {
  const { services, server } = await createTestAccountServices(options);
  const { database, sync } = services;
  const clip = await insertTestClip(database, { id: 'clip-1', ...clipFields });
  await database.runTransaction(async (transaction) => {
    await createCollection(transaction, {
      id: 'meet',
      name: 'October meet',
      kind: 'highlight',
      clipIds: [],
    });
    await transaction.run('UPDATE collections SET shared = 1');
  });
  jest.spyOn(sync, 'publishClips').mockResolvedValue([clip]);
  jest
    .spyOn(sync, 'publishCollection')
    .mockResolvedValue(await findCollectionById(database, 'meet'));
  jest.spyOn(sync, 'pullChanges').mockResolvedValue();
  server.setResponse('PUT /collections/meet/share', 200, {});
  await renderScreen(
    () => <AddToCollectionSheet isOpen clipIds={['clip-1']} onClose={noop} />,
    services,
  );
  await pressButton(/October meet/);
  const getMemberIds = async () => (await findCollectionById(database, 'meet'))?.clipIds;
  return { server, getMemberIds };
}

test('cancelling leaves the collection unchanged', async () => {
  const { getMemberIds } = await addClipToSharedCollection();

  await pressButton('Cancel');

  expect(await getMemberIds()).toEqual([]);
});

test('confirming shares exactly the added clip', async () => {
  const { server } = await addClipToSharedCollection();

  await pressButton('Add and share');

  await waitFor(() =>
    expect(server.requests).toEqual([
      { route: 'PUT /collections/meet/share', body: { clipIds: ['clip-1'] } },
    ]),
  );
});

test('offline, the clip is added and stays private', async () => {
  const { server, getMemberIds } = await addClipToSharedCollection(
    {},
    { phone: { network: 'offline' } },
  );

  await pressButton('Add as private');

  await waitFor(async () => expect(await getMemberIds()).toEqual(['clip-1']));
  expect(server.requests).toEqual([]);
});

test('a clip that is already shared needs no confirmation', async () => {
  const { getMemberIds } = await addClipToSharedCollection({ shared: true });

  await waitFor(async () => expect(await getMemberIds()).toEqual(['clip-1']));
});
