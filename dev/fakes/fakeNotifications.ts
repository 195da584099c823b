import type { LocalNotifications, NotificationResponse } from '@/src/device/notifications';

import { createFakePermission } from '@/dev/fakes/fakePermission';
import { createListenerSet } from '@/dev/fakes/listenerSet';
import type { PhoneStore } from '@/dev/fakes/phoneState';

export interface FakeNotifications extends LocalNotifications {
  emitResponse(response: NotificationResponse): void;
}

export function createFakeNotifications(store: PhoneStore): FakeNotifications {
  const { subscribe, emit } = createListenerSet<NotificationResponse>();
  return {
    ...createFakePermission(store, 'notificationPermission'),
    scheduleWeeklyReminder: async (weeklyReminder) => store.setState({ weeklyReminder }),
    cancelWeeklyReminder: async () => store.setState({ weeklyReminder: null }),
    async showNotification(notification) {
      const others = store
        .getState()
        .postedNotifications.filter(({ id }) => id !== notification.id);
      store.setState({ postedNotifications: [...others, notification] });
    },
    subscribeToResponses: subscribe,
    emitResponse: emit,
  };
}
