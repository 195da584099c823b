import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { ReminderScreen } from '@/app/settings/ReminderScreen';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import { startReminderService } from '@/src/services/notifications/reminderService';

test('leads to the system settings when the permission is denied', async () => {
  const { services, device } = await createTestAccountServices({
    phone: { notificationPermission: 'denied' },
  });
  await renderScreen(ReminderScreen, services);

  await pressControl('switch', 'Remind me to film');
  await pressButton('Open Settings');

  expect(screen.getByText('Notifications are off')).toBeVisible();
  expect(device.controls.getState().systemSettingsOpenCount).toBe(1);
});

test('schedules a reminder from another device once this one has the permission', async () => {
  const { services, device } = await createTestAccountServices({
    profile: { reminderEnabled: true },
  });
  startReminderService(services);
  await renderScreen(ReminderScreen, services);

  await pressButton('Allow');

  await waitFor(() => expect(device.controls.getState().weeklyReminder?.hour).toBe(18));
});
