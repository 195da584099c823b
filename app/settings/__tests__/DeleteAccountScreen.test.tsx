import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { fillField, pressButton } from '@/app/__tests__/support/userActions';
import { DeleteAccountScreen } from '@/app/settings/DeleteAccountScreen';
import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';

test.each([
  ['', 'wifi', true],
  ['DELET', 'wifi', true],
  ['DELETE', 'offline', true],
  ['DELETE', 'wifi', false],
  ['Delete ', 'wifi', false],
] as const)('with "%s" typed and network %s, disabled is %s', async (text, network, disabled) => {
  const { services } = await createTestAccountServices({ phone: { network } });
  await renderScreen(DeleteAccountScreen, services);

  await fillField('Type DELETE to confirm', text);

  expect(screen.getByRole('button', { name: 'Delete my account', disabled })).toBeOnTheScreen();
});

test('counts the videos that only the app or the cloud has', async () => {
  const { services } = await createTestAccountServices();
  await insertTestClips(services.database, [
    { localAvailability: 'available' },
    { localAssetId: null, localFilePath: 'videos/copy.mp4' },
    { localAvailability: 'missing', backupState: 'backedUp' },
  ]);

  await renderScreen(DeleteAccountScreen, services);

  expect(await screen.findByText('2 videos may exist nowhere else')).toBeVisible();
});

test('reports an unreachable server', async () => {
  const { services } = await createTestAccountServices();
  await renderScreen(DeleteAccountScreen, services);

  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');

  expect(await screen.findByText(/^Can’t reach Liftreel/)).toBeOnTheScreen();
});
