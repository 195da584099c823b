import type { Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createFriend } from './support/friends';
import { openTab } from './support/navigation';
import { setPhoneState } from './support/phoneState';
import { createUser } from './support/users';

async function openPairing(phone: Page, method: 'Tap phones' | 'Use a code') {
  await pressButton(phone, 'Crew');
  await pressButton(phone, method);
}

async function prepareBump(phone: Page) {
  await openPairing(phone, 'Tap phones');
  await expect(phone.getByText('Ready', { exact: true })).toBeVisible();
}

function emitBump(phone: Page) {
  return phone.evaluate(() => window.devControls.emitBump());
}

/** Lets a new user named Alex redeem the code that `phone` shows. */
async function redeemShownCode(phone: Page) {
  const { api } = await createUser({ displayName: 'Alex' });
  const code = await phone.getByTestId('pairing-code').innerText();
  const { data } = await api.POST('/pairing-codes/redeem', { body: { code } });
  await expect(phone.getByText('Add Alex to your crew?')).toBeVisible();
  return { api, params: { path: { id: data.friendshipId } } };
}

test('acceptance 6: two users who tap phones and confirm become friends', async ({
  phone,
  openPhone,
}) => {
  const peerPhone = await openPhone(await createUser({ displayName: 'Alex' }));
  const phones = [phone, peerPhone];
  await Promise.all(phones.map(prepareBump));

  await Promise.all(phones.map(emitBump));
  await pressButton(phone, 'Confirm');
  await expect(phone.getByText('Waiting for Alex')).toBeVisible();
  await pressButton(peerPhone, 'Confirm');
  await Promise.all(phones.map((page) => pressButton(page, 'Done')));

  await expect(phone.getByRole('button', { name: 'Alex Friends since' })).toBeVisible();
  await expect(peerPhone.getByRole('button', { name: 'Robin Friends since' })).toBeVisible();
});

test('a tap that nobody answers has no match', async ({ phone }) => {
  // Far from the default position, where other tests bump at the same time.
  await setPhoneState(phone, { position: { lat: 10, lng: 10, accuracyM: 10 } });
  await prepareBump(phone);

  await emitBump(phone);

  await expect(phone.getByText('No match yet')).toBeVisible();
});

test('with location denied, pairing falls back to a code', async ({ phone }) => {
  await setPhoneState(phone, { locationPermission: 'denied' });
  await openPairing(phone, 'Tap phones');
  const { api, params } = await redeemShownCode(phone);

  await api.POST('/friendships/{id}/confirm', { params });
  await pressButton(phone, 'Confirm');

  await expect(phone.getByText('Alex is in your crew')).toBeVisible();
});

test('a decline by the other user is shown', async ({ phone }) => {
  await openPairing(phone, 'Use a code');
  const { api, params } = await redeemShownCode(phone);

  await api.DELETE('/friendships/{id}', { params });

  await expect(phone.getByText('Alex didn’t confirm')).toBeVisible();
});

test('a wrong code gets a message', async ({ phone }) => {
  await openPairing(phone, 'Use a code');

  await phone.getByLabel('Your friend’s code').fill('000 000');

  await expect(phone.getByText('That code is wrong or has expired.')).toBeVisible();
});

test('pairing is disabled offline', async ({ phone }) => {
  await pressButton(phone, 'Crew');

  await setPhoneState(phone, { network: 'offline' });

  await expect(phone.getByRole('button', { name: 'Tap phones' })).toBeDisabled();
});

test('a blocked user can be unblocked in Settings', async ({ phone, user }) => {
  const friend = await createFriend(user, 'Alex');
  await user.api.PUT('/blocks/{userId}', { params: { path: { userId: friend.id } } });
  await openTab(phone, 'Settings');
  await phone.getByRole('button', { name: 'Blocked users' }).click();

  await pressButton(phone, 'Unblock Alex');
  await pressButton(phone, 'Unblock');

  await expect(phone.getByText('Nobody is blocked')).toBeVisible();
});
