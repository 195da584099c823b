import * as Notifications from 'expo-notifications';

import { createPhoneNotifications } from '@/src/device/phone/phoneNotifications';

import { PLATFORMS, resetNativeState } from './support/nativeState';

let mockLastResponse: object | null = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const native = jest.mocked(Notifications);
const text = { title: 'Title', body: 'Body' };

describe.each(PLATFORMS)('notifications on %s', (platform) => {
  beforeEach(() => resetNativeState(platform));

  it('schedules Sunday as weekday 1, under a fixed identifier', async () => {
    await createPhoneNotifications().scheduleWeeklyReminder({
      ...text,
      weekday: 0,
      hour: 18,
      minute: 30,
    });
    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'weekly-reminder',
      content: text,
      trigger: { type: 'weekly', channelId: 'reminder', weekday: 1, hour: 18, minute: 30 },
    });
  });

  it('cancels the reminder by its identifier', async () => {
    await createPhoneNotifications().cancelWeeklyReminder();
    expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('weekly-reminder');
  });

  it('shows notifications while the app is open', async () => {
    createPhoneNotifications();
    const handler = native.setNotificationHandler.mock.calls[0]![0]!;
    expect(await handler.handleNotification({} as Notifications.Notification)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('reports the tap that launched the app once, with its clip', async () => {
    const notifications = createPhoneNotifications();
    await notifications.showNotification({ ...text, id: 'id', clipId: 'clip-1' });
    const request = native.scheduleNotificationAsync.mock.calls[0]![0];
    mockLastResponse = { notification: { request } };
    const listener = jest.fn();
    notifications.subscribeToResponses(listener);
    notifications.subscribeToResponses(listener);
    expect(listener.mock.calls).toEqual([[{ kind: 'reaction', clipId: 'clip-1' }]]);
  });
});

it('creates the Android channels before it requests permission', async () => {
  resetNativeState('android');
  await createPhoneNotifications().requestPermission();
  expect(native.setNotificationChannelAsync.mock.invocationCallOrder[1]).toBeLessThan(
    native.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
});
