import type { DeviceAdapters } from '@/src/device/adapters';

/** Prompts once, after the first share: reactions are possible only from then on. */
export async function requestReactionNotifications({
  notifications,
}: Pick<DeviceAdapters, 'notifications'>): Promise<void> {
  if ((await notifications.getPermission()) === 'undetermined')
    await notifications.requestPermission();
}
