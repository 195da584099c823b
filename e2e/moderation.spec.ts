import type { Page } from '@playwright/test';

import { TEST_LOGIN_PASSWORD } from '@/dev/testLogins';
import { unwrapResponse } from '@/src/api/client';

import { locateField, pressButton } from './support/controls';
import { getPlayUrlStatus, locateFeedCards, locateStory, openFeedClip } from './support/feed';
import { expect, test } from './support/fixtures';
import { createFriend, createSharedClip } from './support/friends';
import { openTab } from './support/navigation';
import { setPhoneState } from './support/phoneState';
import { openClip } from './support/player';
import { API_URL } from './support/stackConfig';

async function blockFromFeed(phone: Page, name: string) {
  await pressButton(phone, `Options for ${name}’s clip`);
  await pressButton(phone, `Block ${name}`);
  await pressButton(phone.getByRole('dialog', { name: `Block ${name}?` }), 'Block');
  await expect(phone.getByText(`${name} is blocked`)).toBeVisible();
}

async function openAdminReports(page: Page) {
  await page.goto(`${API_URL}/admin/`);
  await page.getByLabel('Email').fill('moderator@example.com');
  await page.getByLabel('Password').fill(TEST_LOGIN_PASSWORD);
  await pressButton(page, 'Log in');
}

test('acceptance 8: a block hides the clips of both users and ends the friendship', async ({
  user,
  phone,
  openPhone,
}) => {
  const friend = await createFriend(user, 'Maya');
  const [ownClipId, friendClipId] = await Promise.all([
    createSharedClip(user),
    createSharedClip(friend),
  ]);
  const friendPhone = await openPhone(friend);
  await expect(locateFeedCards(friendPhone)).toHaveCount(1);

  await blockFromFeed(phone, 'Maya');

  await expect(locateFeedCards(phone).or(locateStory(phone, 'Maya'))).toHaveCount(0);
  await expect(locateFeedCards(friendPhone).or(locateStory(friendPhone, 'Robin'))).toHaveCount(0);
  expect(await getPlayUrlStatus(user, friendClipId)).toBe(403);
  expect(await getPlayUrlStatus(friend, ownClipId)).toBe(403);
  expect(unwrapResponse(await user.api.GET('/friendships')).results).toEqual([]);
});

test('a blocked friend stays out of the cached feed and stories after an offline restart', async ({
  user,
  phone,
}) => {
  await createSharedClip(await createFriend(user, 'Jonas'));
  await createSharedClip(await createFriend(user, 'Maya'));
  await expect(locateFeedCards(phone).or(locateStory(phone, 'Maya'))).toHaveCount(3);
  // Without a refetch, only the local removal can make this test pass.
  await phone.route(/\/(feed|stories)$/, (route) => route.abort());
  await blockFromFeed(phone, 'Maya');

  await setPhoneState(phone, { network: 'offline' });
  await phone.reload();

  await expect(phone.getByText('Offline', { exact: true })).toBeVisible();
  await expect(locateFeedCards(phone)).toHaveText([/Jonas/]);
  await locateStory(phone, 'Jonas').click();
  await expect(phone.getByText('Not available offline')).toBeVisible();
  await expect(phone.getByText('Maya')).toHaveCount(0);
});

test('a reported clip disappears for the reporter, and a moderator removes it', async ({
  user,
  phone,
  openPhone,
  page: adminPage,
}) => {
  // All tests share one report queue, in which the name identifies this report.
  const ownerName = `Lifter ${user.id.slice(0, 8)}`;
  const owner = await createFriend(user, ownerName);
  await createSharedClip(owner);
  await openFeedClip(phone);

  await pressButton(phone, 'Report');
  await phone.getByRole('radio', { name: 'Spam' }).click();
  await locateField(phone, 'Details').fill('An advert for <b>supplements</b>');
  await pressButton(phone, 'Send report');
  await expect(phone.getByText('Nothing shared yet')).toBeVisible();

  await openAdminReports(adminPage);
  const report = adminPage.getByRole('article', { name: ownerName });
  await expect(report).toContainText('An advert for <b>supplements</b>');
  await pressButton(report, 'Remove clip');
  await pressButton(adminPage, 'Remove clip for good');
  await expect(report).toHaveCount(0);

  const ownerPhone = await openPhone(owner);
  await openTab(ownerPhone, 'Library');
  await openClip(ownerPhone);
  await expect(ownerPhone.getByText('Removed by a moderator')).toBeVisible();
});
