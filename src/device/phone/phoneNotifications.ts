import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotifications, NotificationResponse } from '@/src/device/notifications';
import { toPermissionStatus } from '@/src/device/phone/phonePermission';
import { i18n } from '@/src/i18n';

const REMINDER_ID = 'weekly-reminder';

/** Android 13 shows no permission prompt until a channel exists. Creating one again is harmless. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channelId of ['reminder', 'reaction'] as const) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t(`device:notificationChannels.${channelId}`),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

function toResponse({ notification }: Notifications.NotificationResponse): NotificationResponse {
  const clipId = notification.request.content.data?.clipId;
  return typeof clipId === 'string' ? { kind: 'reaction', clipId } : { kind: 'reminder' };
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function deliverResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // The next subscriber would otherwise receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(toResponse(response));
  }
  deliverResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  return () => subscription.remove();
}

export function createPhoneNotifications(): LocalNotifications {
  // Without a handler, notifications are hidden while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    async scheduleWeeklyReminder({ weekday, hour, minute, title, body }) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: 'reminder',
          // The module counts from 1 (Sunday).
          weekday: weekday + 1,
          hour,
          minute,
        },
      });
    },
    cancelWeeklyReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
    async showNotification({ id, title, body, clipId }) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { clipId } },
        trigger: { channelId: 'reaction' },
      });
    },
    subscribeToResponses,
  };
}
