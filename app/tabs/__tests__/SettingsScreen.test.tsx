import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { SettingsScreen } from '@/app/tabs/SettingsScreen';
import {
  createTestAccountServices,
  type TestServicesOptions,
} from '@/src/services/__tests__/support/testServices';

async function renderSettings(options?: TestServicesOptions) {
  const { services } = await createTestAccountServices(options);
  return { ...services, ...(await renderScreen(SettingsScreen, services)) };
}

test('changes the units without waiting for the server', async () => {
  const { profileStore } = await renderSettings();

  await pressControl('radio', 'lb');

  expect(profileStore.getState().profile.units).toBe('lb');
});

test('switches to the pure black theme', async () => {
  const { preferencesStore } = await renderSettings();

  await pressControl('switch', 'Pure black theme');

  expect(preferencesStore.getState().themeName).toBe('black');
});

test('prompts for an unverified e-mail', async () => {
  const { onNavigate } = await renderSettings({ profile: { emailVerified: false } });

  await pressButton('Verify');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'EmailVerification' });
});

test('warns before sign-out that an unverified e-mail cannot reset the password', async () => {
  await renderSettings({ profile: { emailVerified: false } });

  await pressButton('Sign out');

  expect(await screen.findByText(/can’t reset it until you verify/)).toBeOnTheScreen();
});

test('offers to erase instead of signing out of a deleted account', async () => {
  const { services } = await createTestAccountServices();
  services.authStore.setState({ status: 'deleted' });
  await renderScreen(SettingsScreen, services);

  await pressButton('Sign out');

  expect(await screen.findByText('Erase this phone’s copy?')).toBeOnTheScreen();
});
