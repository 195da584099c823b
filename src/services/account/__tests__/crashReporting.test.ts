import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import { createAccountServices } from '@/src/services/account/accountServices';

async function createServicesWithSpies() {
  const { services } = await createTestAccountServices();
  const setEnabled = jest.spyOn(services.crashReporter, 'setEnabled');
  const setUserId = jest.spyOn(services.crashReporter, 'setUserId');
  return { services, setEnabled, setUserId };
}

test('an opt-out applies at once', async () => {
  const { services, setEnabled } = await createServicesWithSpies();

  services.preferencesStore.setState({ isCrashReportingEnabled: false });

  expect(setEnabled).toHaveBeenLastCalledWith(false);
});

test('a saved opt-out applies when the services load', async () => {
  const { services, setEnabled } = await createServicesWithSpies();
  services.preferencesStore.setState({ isCrashReportingEnabled: false });
  setEnabled.mockClear();

  await createAccountServices(services, services.profileStore.getState().profile);

  expect(setEnabled.mock.calls).toEqual([[false]]);
});

test('sign-out removes the user id', async () => {
  const { services, setUserId } = await createServicesWithSpies();

  await services.auth.signOut();

  expect(setUserId).toHaveBeenLastCalledWith(null);
});
