import { act } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import type { NotificationResponse } from '@/src/device/notifications';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';

import { SocialEventsHost } from '../SocialEventsHost';

async function tapNotification(response: NotificationResponse) {
  const { services, device } = await createTestAccountServices();
  const subscribe = jest.spyOn(device.notifications, 'subscribeToResponses');
  const { onNavigate } = await renderScreen(SocialEventsHost, services);
  act(() => subscribe.mock.lastCall?.[0](response));
  return onNavigate.mock.lastCall?.[0];
}

test('a tapped reaction notification opens its clip', async () => {
  expect(await tapNotification({ kind: 'reaction', clipId: 'clip-1' })).toMatchObject({
    name: 'Player',
    params: { source: { kind: 'clips', clipIds: ['clip-1'] } },
  });
});

test('a tapped reminder opens the Library', async () => {
  expect(await tapNotification({ kind: 'reminder' })).toMatchObject({
    name: 'Tabs',
    params: { screen: 'Library' },
  });
});
