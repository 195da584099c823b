import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressButton } from '@/app/__tests__/support/userActions';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';

import { ActivityScreen } from '../ActivityScreen';

test('opening Activity marks only the unread notifications as read', async () => {
  const { services, server } = await createTestAccountServices();
  const fields = {
    actorName: 'Maya',
    clipId: 'clip-1',
    reactionKind: 'fire',
    createdAt: '2026-03-14T18:00:00Z',
  };
  const results = [
    { ...fields, id: 'unread', readAt: null },
    { ...fields, id: 'read', readAt: '2026-03-15T18:00:00Z' },
  ];
  server.setResponse('GET /notifications', 200, { results });

  await renderScreen(ActivityScreen, services);

  await waitFor(() =>
    expect(server.requests.at(-1)).toEqual({
      route: 'POST /notifications/read',
      body: { ids: ['unread'] },
    }),
  );
});

test('a failed load can be retried', async () => {
  const { services, server } = await createTestAccountServices();
  await renderScreen(ActivityScreen, services);
  await screen.findByText('That didn’t load');
  server.setResponse('GET /notifications', 200, { results: [] });

  await pressButton('Try again');

  expect(await screen.findByText('No reactions yet')).toBeOnTheScreen();
});
