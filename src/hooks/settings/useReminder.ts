import { useMutation, useQuery } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import type { PermissionStatus } from '@/src/device/permission';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useAccountServices } from '@/src/hooks/useServices';
import { formatReminderTime, formatWeekday } from '@/src/utils/reminderTime';

interface Reminder {
  /** "Sundays at 18:00" or "Off". */
  summary: string;
  /** Set while the reminder is on and this device may not show it. */
  blockingPermission: Exclude<PermissionStatus, 'granted'> | null;
  /** Turning the reminder on first asks for the notification permission. */
  setEnabled: (isEnabled: boolean) => void;
}

export function useIs24HourClock(): boolean {
  return useCalendars()[0].uses24hourClock ?? true;
}

export function useReminder(): Reminder {
  const { t } = useTranslation('settings');
  const { device, profile } = useAccountServices();
  const { reminderEnabled, reminderDay, reminderTime } = useAccountProfile();
  const time = formatReminderTime(reminderTime, useIs24HourClock() ? 'HH:mm' : 'h:mm a');

  // The query refetches when the app returns from the system settings.
  const { data: permission = 'granted', refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => device.notifications.getPermission(),
    networkMode: 'always',
  });
  const { mutate: setEnabled } = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (isEnabled) {
        await device.notifications.requestPermission();
        await refetch();
      }
      profile.updateProfile({ reminderEnabled: isEnabled });
    },
  });

  return {
    summary: reminderEnabled
      ? t('reminder.schedule', { weekday: formatWeekday(reminderDay), time })
      : t('reminder.off'),
    blockingPermission: reminderEnabled && permission !== 'granted' ? permission : null,
    setEnabled,
  };
}
