import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { Button } from '@/components/ui/Button';
import { useFeed } from '@/src/hooks/feed/useFeed';
import { useReactions } from '@/src/hooks/feed/useReactions';
import { createTestAccountServices } from '@/src/services/__tests__/support/testServices';
import {
  buildFeedPage,
  buildSharedClip,
} from '@/src/services/social/__tests__/support/socialFactories';
import { listFeedClips } from '@/src/services/social/feedItems';
import type { ReactionKind } from '@/src/services/social/types';

import { ReactionBar } from '../ReactionBar';

function FirstClipReactions() {
  const [clip] = listFeedClips(useFeed().data ?? []);
  const { likeClip } = useReactions();
  return (
    clip && (
      <>
        <ReactionBar clip={clip} />
        <Button label="Double tap" onPress={() => likeClip(clip)} />
      </>
    )
  );
}

async function renderReactions(viewerReaction: ReactionKind | null = null) {
  const { services, server } = await createTestAccountServices();
  const reactionCounts = { like: 0, fire: 4, strong: 0, clap: 0 };
  server.setResponse(
    'GET /feed',
    200,
    buildFeedPage([buildSharedClip({ reactionCounts, viewerReaction })]),
  );
  server.setResponse('DELETE /clips/clip-1/reaction', 204);
  const { queryClient } = await renderScreen(FirstClipReactions, services);
  return { services, server, queryClient };
}

test('a reaction shows before the server answers, also after a refetch', async () => {
  const { services, queryClient } = await renderReactions();
  jest.spyOn(services.api, 'PUT').mockReturnValue(new Promise(noop));

  await pressControl('checkbox', 'Fire, 4');
  await act(() => queryClient.refetchQueries());

  expect(await screen.findByRole('checkbox', { name: 'Fire, 5' })).toBeChecked();
});

test('a failed reaction is reverted and reported', async () => {
  await renderReactions();

  await pressControl('checkbox', 'Fire, 4');

  expect(await screen.findByText(/^Can’t reach Liftreel/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: 'Fire, 4' })).not.toBeChecked();
});

test('pressing the current reaction removes it', async () => {
  const { server } = await renderReactions('fire');

  await pressControl('checkbox', 'Fire, 4');

  expect(await screen.findByRole('checkbox', { name: 'Fire, 3' })).not.toBeChecked();
  expect(server.requests.at(-1)).toEqual({ route: 'DELETE /clips/clip-1/reaction' });
});

test('a double tap keeps an existing reaction', async () => {
  const { server } = await renderReactions('fire');

  await pressButton('Double tap');

  expect(server.requests).toEqual([{ route: 'GET /feed' }]);
});

test('reactions are disabled offline', async () => {
  const { services } = await renderReactions();
  const button = await screen.findByRole('checkbox', { name: 'Fire, 4' });

  act(() => services.connectivityStore.setState({ isOnline: false }));

  expect(button).toBeDisabled();
});
