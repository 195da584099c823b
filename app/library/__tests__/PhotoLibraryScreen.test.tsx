import { act, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressButton } from '@/app/__tests__/support/userActions';
import { PhotoLibraryScreen } from '@/app/library/PhotoLibraryScreen';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';

test('denied access leads to the system settings', async () => {
  const { services, device } = await createTestAccountServices({
    phone: { photoAccess: 'denied' },
  });
  await renderScreen(PhotoLibraryScreen, services);
  await screen.findByText('Photo access is off');

  await pressButton('Open Settings');

  await waitFor(() => expect(device.controls.getState().systemSettingsOpenCount).toBe(1));
});

test('access granted in the system settings takes effect at once', async () => {
  const { services, device } = await createTestAccountServices({
    phone: { photoAccess: 'denied' },
  });
  await renderScreen(PhotoLibraryScreen, services);
  await screen.findByText('Photo access is off');

  act(() => device.controls.setState({ photoAccess: 'full' }));

  expect(await screen.findByText('No videos on this phone')).toBeOnTheScreen();
});

test('a failed listing can be retried', async () => {
  const { services, device } = await createTestAccountServices();
  jest.spyOn(device.photoLibrary, 'listAssets').mockRejectedValueOnce(new Error('Query failed'));
  await renderScreen(PhotoLibraryScreen, services);
  await screen.findByText('That didn’t load');

  await pressButton('Try again');

  expect(await screen.findByText('No videos on this phone')).toBeOnTheScreen();
});
