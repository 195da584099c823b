import type { Page } from '@playwright/test';

import { openSetting } from '@/e2e/support/account';
import { pressButton } from '@/e2e/support/controls';
import { createFriend } from '@/e2e/support/friends';
import { setPhoneState } from '@/e2e/support/phoneState';
import { createUser, type TestUser } from '@/e2e/support/users';
import { unwrapResponse } from '@/src/api/client';

import { pressFirstButton } from './support/actions';
import { captureDialog, captureState } from './support/capture';
import { expect, test } from './support/fixtures';
import { createLongestUser, LONGEST } from './support/longestContent';

async function enterPeerCode(phone: Page, peer: TestUser) {
  const { code } = unwrapResponse(await peer.api.POST('/pairing-codes'));
  await phone.getByLabel('Your friend’s code').fill(code);
  await expect(phone.getByRole('dialog')).toBeInViewport();
}

async function getFriendshipParams(peer: TestUser) {
  const [{ id }] = unwrapResponse(await peer.api.GET('/friendships')).results;
  return { params: { path: { id } } };
}

test('friend list and profile', async ({ demoPhone: phone }) => {
  await pressButton(phone, 'Crew');
  await captureState(phone, 'populated', '4 friends');
  await pressButton(phone, 'Options for Maya');
  await captureState(phone, 'menu', 'Remove from crew');
  await pressButton(phone, 'Remove from crew');
  await captureDialog(phone, 'remove', 'Remove Maya from your crew?');
  await pressFirstButton(phone, /^Maya/);
  await captureState(phone, 'profile', '72.5 kg × 3');
  await pressButton(phone, 'Back');
  await setPhoneState(phone, { network: 'offline' });
  await captureState(phone, 'offline', 'Offline');
});

test('pairing methods', async ({ phone }, { parallelIndex }) => {
  // One position per worker, so that simultaneous bumps do not match.
  const position = { lat: parallelIndex, lng: 20, accuracyM: 10 };
  await setPhoneState(phone, { position });
  await pressButton(phone, 'Crew');
  await captureState(phone, 'empty', 'Start your crew');
  await pressButton(phone, 'Tap phones');
  await captureState(phone, 'bump', 'Ready');
  await phone.evaluate(() => window.devControls.emitBump());
  await captureState(phone, 'bump-no-match', 'No match yet');
  await pressButton(phone, 'Use a 6-digit code instead');
  await captureState(phone, 'code', 'Expires in');
  await phone.getByLabel('Your friend’s code').fill('000000');
  await captureState(phone, 'code-rejected', 'That code is wrong');
  await pressButton(phone, 'Close');

  await setPhoneState(phone, { position: { ...position, accuracyM: 900 } });
  await pressButton(phone, 'Tap phones');
  await captureState(phone, 'bump-imprecise', 'Weak location');
  await pressButton(phone, 'Close');

  await setPhoneState(phone, { locationPermission: 'denied' });
  await pressButton(phone, 'Tap phones');
  await captureState(phone, 'location-denied', 'Expires in');
  await setPhoneState(phone, { network: 'offline' });
  await captureState(phone, 'pairing-offline', 'You’re offline');
});

test('successful pairing', async ({ phone }) => {
  const peer = await createLongestUser();
  await pressButton(phone, 'Crew');
  await pressButton(phone, 'Use a code');
  await enterPeerCode(phone, peer);
  await captureDialog(phone, 'match', 'Add a friend');
  await pressButton(phone, 'Close');
  await captureState(phone, 'pending', 'Pending');
  await peer.api.DELETE('/friendships/{id}', await getFriendshipParams(peer));

  await pressButton(phone, 'Use a code');
  await enterPeerCode(phone, peer);
  await pressButton(phone, 'Confirm');
  await captureState(phone, 'match-waiting', 'They need to confirm');
  const friendshipParams = await getFriendshipParams(peer);
  await peer.api.POST('/friendships/{id}/confirm', friendshipParams);
  await captureState(phone, 'paired', 'is in your crew');
  await pressButton(phone, 'Done');
  await expect(phone.getByRole('dialog')).toHaveCount(0);
  await pressButton(phone, 'Use a code');
  const { code } = unwrapResponse(await peer.api.POST('/pairing-codes'));
  await phone.getByLabel('Your friend’s code').fill(code);
  await captureState(phone, 'already-friends', 'already');
  await pressButton(phone, 'Close');

  await pressFirstButton(phone, /^Maximiliana/);
  await captureState(phone, 'profile-empty', 'Nothing shared yet');
  await peer.api.DELETE('/friendships/{id}', friendshipParams);
  await captureState(phone, 'profile-not-found', 'Not in your crew');
});

test('unsuccessful pairing', async ({ phone }) => {
  const peer = await createUser({ displayName: 'Alex' });
  await pressButton(phone, 'Crew');
  await pressButton(phone, 'Use a code');
  await enterPeerCode(phone, peer);
  await peer.api.DELETE('/friendships/{id}', await getFriendshipParams(peer));
  await captureState(phone, 'declined', 'Alex didn’t confirm');
  await pressButton(phone, 'Try again');
  await expect(phone.getByRole('dialog')).toHaveCount(0);

  await phone.clock.install();
  await enterPeerCode(phone, peer);
  await phone.clock.fastForward('01:05');
  await captureState(phone, 'expired', 'Time ran out');
});

test('expired code', async ({ phone }) => {
  await phone.clock.install();
  await pressButton(phone, 'Crew');
  await pressButton(phone, 'Use a code');
  await expect(phone.getByText('Expires in')).toBeVisible();
  // Without the server's time, the app cannot correct the advanced clock.
  await phone.evaluate(() => (WebSocket.prototype.send = () => undefined));
  await phone.clock.fastForward('05:05');
  await captureState(phone, 'code-expired', 'Your code expired');
});

test('blocked users', async ({ phone, user }) => {
  const { id: userId } = await createFriend(user, LONGEST.displayName);
  await user.api.PUT('/blocks/{userId}', { params: { path: { userId } } });
  await openSetting(phone, 'Blocked users');
  await captureState(phone, 'blocked', 'Unblock');
  await pressFirstButton(phone, 'Unblock');
  await captureState(phone, 'unblock', 'They won’t be back');
  await pressButton(phone, 'Unblock');
  await captureState(phone, 'blocked-empty', 'Nobody is blocked');
});
