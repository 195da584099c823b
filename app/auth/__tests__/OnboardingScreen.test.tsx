import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { fillField, pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { OnboardingScreen } from '@/app/auth/OnboardingScreen';
import type { PhotoLibraryAccess } from '@/src/device/photoLibrary';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';

async function renderOnboarding(photoAccess: PhotoLibraryAccess = 'undetermined') {
  const { services, device } = await createTestAccountServices({
    profile: { displayName: '' },
    phone: { photoAccess },
  });
  await renderScreen(OnboardingScreen, services);
  return { device, getProfile: () => services.profileStore.getState().profile };
}

async function submitName(displayName = 'Sam') {
  await fillField('Display name', displayName);
  await pressButton('Continue');
}

async function requestPhotoAccess() {
  await submitName();
  await pressButton('Continue');
  await pressButton('Allow access');
}

test.each([
  [' S ', 'Use at least 2 characters.'],
  ['S'.repeat(31), 'Keep it to 30 characters or fewer.'],
])('rejects the name "%s" and keeps it', async (displayName, expectedMessage) => {
  await renderOnboarding();

  await submitName(displayName);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Display name')).toHaveProp('value', displayName);
});

test('an overlong goal blocks only its own step', async () => {
  await renderOnboarding();
  await submitName();
  await fillField('Your goal', 'g'.repeat(201));
  await pressButton('Back');

  await pressButton('Continue');
  await pressButton('Continue');

  expect(await screen.findByText('Keep it to 200 characters or fewer.')).toBeVisible();
});

test('saves every answer once access is granted, also offline', async () => {
  const { getProfile } = await renderOnboarding();

  await submitName('  Sam   Lee ');
  await pressControl('checkbox', 'CrossFit');
  await fillField('Your goal', 'A muscle-up');
  await pressControl('radio', 'Pounds');
  await pressButton('Continue');
  await pressButton('Allow access');

  await waitFor(() =>
    expect(getProfile()).toMatchObject({
      displayName: 'Sam Lee',
      styles: ['crossfit'],
      goals: 'A muscle-up',
      units: 'lb',
    }),
  );
});

test.each([
  ['denied', 'Continue without it'],
  ['limited', 'Continue with these'],
] as const)('can finish with %s photo access', async (photoAccess, buttonName) => {
  const { getProfile } = await renderOnboarding(photoAccess);
  await requestPhotoAccess();

  await pressButton(buttonName);

  await waitFor(() => expect(getProfile().displayName).toBe('Sam'));
});

test('saves the answers when the user leaves for the system settings', async () => {
  const { device, getProfile } = await renderOnboarding('denied');
  await requestPhotoAccess();

  await pressButton('Open Settings');

  await waitFor(() => expect(getProfile().displayName).toBe('Sam'));
  expect(device.controls.getState().systemSettingsOpenCount).toBe(1);
});
