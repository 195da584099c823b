import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { PlayerScreen } from '@/app/player/PlayerScreen';
import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createCollection } from '@/src/db/repositories/collectionRepository';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import { useCelebrationStore } from '@/src/store/celebrationStore';
import type { NewClip } from '@/src/types/library';
import type { PlayerSource } from '@/src/types/navigation';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

async function renderPlayer(source: PlayerSource, initialClipId?: string) {
  const { services, device } = await createTestAccountServices({ phone: { photoAccess: 'full' } });
  const squatTriple: Partial<NewClip> = {
    tagIds: [BUILT_IN_TAGS.squat.id],
    weightUnit: 'kg',
    reps: 3,
  };
  await insertTestClips(services.database, [
    {
      ...squatTriple,
      id: 'first',
      localAssetId: device.addAsset(),
      sessionDate: '2024-03-09',
      weight: 140,
    },
    {
      ...squatTriple,
      id: 'last',
      localAssetId: device.addAsset(),
      sessionDate: '2025-01-08',
      weight: 162.5,
    },
  ]);
  await services.database.runTransaction((transaction) =>
    createCollection(transaction, {
      id: 'collection',
      name: 'Road to 180',
      kind: 'transformation',
      clipIds: ['first', 'last'],
    }),
  );
  await renderScreen(PlayerScreen, services, { source, initialClipId });
}

it("captions a transformation's clip with its date, load and change since the first", async () => {
  await renderPlayer({ kind: 'collection', collectionId: 'collection' }, 'last');

  expect(await screen.findByText('162.5 kg × 3')).toBeOnTheScreen();
  expect(screen.getByText('Wed 8 Jan 2025')).toBeOnTheScreen();
  expect(screen.getByText('+22.5 kg in 10 months')).toBeOnTheScreen();
});

it('celebrates when a clip is marked as a personal record', async () => {
  await renderPlayer({ kind: 'session', sessionDate: '2025-01-08' });

  await pressControl('switch', 'PR');

  expect(await screen.findByRole('switch', { name: 'PR', checked: true })).toBeOnTheScreen();
  expect(useCelebrationStore.getState().celebrationId).toBe(1);
});

it('closes when its only clip is removed', async () => {
  await renderPlayer({ kind: 'clips', clipIds: ['first'] });

  await pressButton('More');
  await pressButton('Remove clip');
  await pressButton('Remove');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it('says so when its clips are no longer in the library', async () => {
  await renderPlayer({ kind: 'clips', clipIds: ['deleted'] });

  expect(await screen.findByText('Nothing to play')).toBeOnTheScreen();
});
