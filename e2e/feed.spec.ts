import { unwrapResponse } from '@/src/api/client';

import { pressButton } from './support/controls';
import { locateFeedCards, locateReaction, locateStory, openFeedClip } from './support/feed';
import { expect, test } from './support/fixtures';
import { createFriend, createSharedClip } from './support/friends';
import { getVideoSurface } from './support/player';

test('acceptance 9: a double tap and then fire store one reaction and notify the owner', async ({
  user,
  phone,
  openPhone,
}) => {
  const id = await createSharedClip(user, { isPR: true });
  const friendPhone = await openPhone(await createFriend(user, 'Maya'));
  await openFeedClip(friendPhone);

  await getVideoSurface(friendPhone).dblclick();
  await expect(phone.getByRole('status')).toContainText('Maya reacted to your PR');
  await expect(locateReaction(friendPhone, 'Like, 1')).toBeChecked();
  await locateReaction(friendPhone, 'Fire, 0').click();

  await expect
    .poll(
      async () =>
        (await user.api.GET('/clips/{id}/reactions', { params: { path: { id } } })).data?.results,
    )
    .toMatchObject([{ userName: 'Maya', kind: 'fire' }]);
  await pressButton(phone, 'Activity, 1 unread');
  await phone.getByRole('button', { name: 'Maya reacted to your PR · Fire' }).click();
  await pressButton(phone, 'Maya reacted');
  await expect(phone.getByRole('dialog', { name: 'Reactions' })).toContainText('Fire');
});

test('stories advance to the next friend, close at the end and stay seen', async ({
  user,
  phone,
}) => {
  await createSharedClip(await createFriend(user, 'Jonas'));
  await createSharedClip(await createFriend(user, 'Maya'));

  await locateStory(phone, 'Maya').click();

  await expect(phone.getByText('No new stories')).toBeVisible({ timeout: 60_000 });
  expect(unwrapResponse(await user.api.GET('/stories')).results).toEqual([]);
});

test('Home polls for new clips while the WebSocket is down', async ({ user, phone }) => {
  const friend = await createFriend(user, 'Maya');
  await phone.routeWebSocket('**/ws', (socket) => socket.close());
  await phone.reload();
  await expect(phone.getByText('Nothing shared yet')).toBeVisible();

  await createSharedClip(friend);

  await expect(locateFeedCards(phone)).toHaveCount(1);
});
