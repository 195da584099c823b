import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { fillField, pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { ProfileScreen } from '@/app/settings/ProfileScreen';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';

async function renderProfile() {
  const { services } = await createTestAccountServices({ profile: { styles: ['crossfit'] } });
  await renderScreen(ProfileScreen, services);
  return services.profileStore;
}

test('saves only the edited field and goes back', async () => {
  const profileStore = await renderProfile();

  await fillField('Your goal', 'Squat 180 kg');
  await pressButton('Save');

  expect(await screen.findByText('Previous screen')).toBeVisible();
  expect(profileStore.getState().pendingChanges).toEqual({ goals: 'Squat 180 kg' });
});

test('saves the removal of the last training style', async () => {
  const profileStore = await renderProfile();

  await pressControl('checkbox', 'CrossFit');
  await pressButton('Save');

  await screen.findByText('Previous screen');
  expect(profileStore.getState().pendingChanges).toEqual({ styles: [] });
});

test('keeps an edit when the user declines to discard it', async () => {
  await renderProfile();
  await fillField('Display name', 'Sammy');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Sammy');
});
