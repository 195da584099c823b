import { setImmediate as flushPromises } from 'node:timers/promises';

import type { PermissionStatus } from '@/src/device/permission';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import { startReminderService } from '@/src/services/notifications/reminderService';

async function startWithReminder(notificationPermission: PermissionStatus = 'granted') {
  const { services, device } = await createTestAccountServices({
    profile: { reminderEnabled: true, reminderDay: 2, reminderTime: '07:30' },
    phone: { notificationPermission },
  });
  const stopService = startReminderService(services);
  await flushPromises();

  async function getReminder() {
    await flushPromises();
    return device.controls.getState().weeklyReminder;
  }
  return { services, device, stopService, getReminder };
}

test('schedules the profile’s reminder', async () => {
  const { getReminder } = await startWithReminder();

  expect(await getReminder()).toEqual({
    weekday: 2,
    hour: 7,
    minute: 30,
    title: 'Liftreel',
    body: "Time to record this week's lifts.",
  });
});

test('ends with the last of several quick changes', async () => {
  const { services, getReminder } = await startWithReminder();

  services.profile.updateProfile({ reminderDay: 3 });
  services.profile.updateProfile({ reminderEnabled: false });
  services.profile.updateProfile({ reminderEnabled: true, reminderDay: 5 });

  expect(await getReminder()).toMatchObject({ weekday: 5 });
});

test('does not reschedule after an unrelated profile change', async () => {
  const { services, device } = await startWithReminder();
  const scheduleReminder = jest.spyOn(device.notifications, 'scheduleWeeklyReminder');

  services.profile.updateProfile({ units: 'lb' });
  await flushPromises();

  expect(scheduleReminder).not.toHaveBeenCalled();
});

test('cancels the reminder when it is turned off', async () => {
  const { services, getReminder } = await startWithReminder();

  services.profile.updateProfile({ reminderEnabled: false });

  expect(await getReminder()).toBeNull();
});

test('cancels the reminder on sign-out', async () => {
  const { services, stopService, getReminder } = await startWithReminder();

  await services.auth.signOut();
  stopService();

  expect(await getReminder()).toBeNull();
});

test('cancels the reminder when the account is deleted elsewhere', async () => {
  const { services, getReminder } = await startWithReminder();

  services.authStore.setState({ status: 'deleted' });

  expect(await getReminder()).toBeNull();
});

test('schedules nothing without the permission', async () => {
  const { getReminder } = await startWithReminder('denied');

  expect(await getReminder()).toBeNull();
});

test('schedules after the user returns from granting the permission', async () => {
  const { services, device, getReminder } = await startWithReminder('denied');

  device.controls.setState({ notificationPermission: 'granted' });
  services.appStateStore.setState({ isForeground: true });

  expect(await getReminder()).toMatchObject({ weekday: 2 });
});
