import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressControl } from '@/app/__tests__/support/userActions';
import { PrivacyScreen } from '@/app/settings/PrivacyScreen';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';

test('turns crash reports off', async () => {
  const { services } = await createTestAccountServices();
  await renderScreen(PrivacyScreen, services);

  await pressControl('switch', 'Send crash reports');

  expect(services.preferencesStore.getState().isCrashReportingEnabled).toBe(false);
});
