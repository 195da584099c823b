import { isEqual } from 'es-toolkit';

import type { CrashReporter } from '@/src/device/crashReporter';
import type { LocalNotifications, WeeklyReminder } from '@/src/device/notifications';
import { i18n } from '@/src/i18n';
import type { AppStateStore } from '@/src/store/appStateStore';
import type { AuthStore } from '@/src/store/authStore';
import type { ProfileStore } from '@/src/store/profileStore';
import { coalesceCalls } from '@/src/utils/coalesceCalls';
import { combineCleanups } from '@/src/utils/combineCleanups';
import { parseReminderTime } from '@/src/utils/reminderTime';

interface ReminderDependencies {
  userId: string;
  device: { notifications: LocalNotifications; crashReporter: CrashReporter };
  appStateStore: AppStateStore;
  authStore: AuthStore;
  profileStore: ProfileStore;
}

async function resolveReminder({
  userId,
  device,
  authStore,
  profileStore,
}: ReminderDependencies): Promise<WeeklyReminder | null> {
  const permission = await device.notifications.getPermission();
  const { user, status } = authStore.getState();
  const { reminderEnabled, reminderDay, reminderTime } = profileStore.getState().profile;
  const isAccountActive = user?.id === userId && status !== 'deleted';
  if (!isAccountActive || !reminderEnabled || permission !== 'granted') return null;
  return {
    weekday: reminderDay,
    ...parseReminderTime(reminderTime),
    title: i18n.t('settings:reminder.notificationTitle'),
    body: i18n.t('settings:reminder.notificationBody'),
  };
}

/**
 * Keeps the device's one scheduled reminder equal to the profile's, and cancels it on sign-out.
 * The returned function stops observing and leaves the reminder scheduled.
 */
export function startReminderService(dependencies: ReminderDependencies): () => void {
  const { device, appStateStore, authStore, profileStore } = dependencies;
  let scheduledReminder: WeeklyReminder | null | undefined;

  const updateSchedule = coalesceCalls(async () => {
    const reminder = await resolveReminder(dependencies);
    if (isEqual(reminder, scheduledReminder)) return;
    if (reminder) await device.notifications.scheduleWeeklyReminder(reminder);
    else await device.notifications.cancelWeeklyReminder();
    scheduledReminder = reminder;
  });

  function handleChange(): void {
    updateSchedule().catch((error: unknown) => device.crashReporter.reportError(error));
  }

  handleChange();
  return combineCleanups([
    authStore.subscribe(handleChange),
    profileStore.subscribe(handleChange),
    // The permission changes only in a system prompt or in the system settings.
    appStateStore.subscribe(handleChange),
  ]);
}
