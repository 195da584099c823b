import { type ApiClient, unwrapResponse } from '@/src/api/client';
import type { DeviceAdapters } from '@/src/device/adapters';
import { i18n } from '@/src/i18n';
import type { KeyValueStorage } from '@/src/store/persistedStore';

interface NotificationDependencies {
  api: ApiClient;
  device: Pick<DeviceAdapters, 'notifications'>;
  storage: KeyValueStorage;
}

const LAST_POSTED_TIME_KEY = 'lastPostedNotificationTimeMs';

/** Posts each unread notification once on this device, oldest first. */
export async function postUnreadNotifications({
  api,
  device,
  storage,
}: NotificationDependencies): Promise<void> {
  if ((await device.notifications.getPermission()) !== 'granted') return;
  const { results } = unwrapResponse(await api.GET('/notifications'));
  const lastPostedTimeMs = Number(await storage.getItem(LAST_POSTED_TIME_KEY));
  const newNotifications = results
    .filter(({ readAt, createdAt }) => readAt === null && Date.parse(createdAt) > lastPostedTimeMs)
    .reverse();

  for (const { id, clipId, actorName, reactionKind, createdAt } of newNotifications) {
    const title = i18n.t('backup:notification.title', { name: actorName });
    const body = i18n.t(`backup:notification.body.${reactionKind}`);
    await device.notifications.showNotification({ id, clipId, title, body });
    await storage.setItem(LAST_POSTED_TIME_KEY, String(Date.parse(createdAt)));
  }
}
