import { unwrapResponse } from '@/src/api/client';

import { PROCESSING_TIMEOUT_MS } from './support/backup';
import { locateField, pressButton } from './support/controls';
import {
  getPlayUrlStatus,
  locateFeedCards,
  locateStory,
  openFeedClip,
  shareFirstClip,
  toggleClipSharing,
} from './support/feed';
import { expect, test } from './support/fixtures';
import { createBackedUpClip, createFriend, createSharedClip } from './support/friends';
import { importVideos } from './support/importVideos';
import { locateClipTiles } from './support/library';
import { openTab } from './support/navigation';
import { setPhoneState } from './support/phoneState';
import { openClip } from './support/player';
import { createUser } from './support/users';

const VIDEOS = [{ recordedAt: '2026-03-14T18:00' }, { recordedAt: '2026-06-20T18:00' }];

test('acceptance 7: a shared clip reaches a friend within 10 s and is denied to a stranger', async ({
  user,
  phone,
  openPhone,
}) => {
  const clipId = await createBackedUpClip(user);
  const friendPhone = await openPhone(await createFriend(user, 'Maya'));
  await expect(friendPhone.getByText('Nothing shared yet')).toBeVisible();
  await openTab(phone, 'Library');
  await openClip(phone);

  await shareFirstClip(phone);

  await expect(locateStory(friendPhone, 'Robin').or(locateFeedCards(friendPhone))).toHaveCount(2, {
    timeout: 10_000,
  });
  await openFeedClip(friendPhone);
  expect(await getPlayUrlStatus(await createUser(), clipId)).toBe(403);
});

test('with backup off on mobile data, "Upload now" sends only the shared clip', async ({
  user,
  phone,
}) => {
  const friend = await createFriend(user, 'Maya');
  await importVideos(phone, VIDEOS);
  await setPhoneState(phone, { network: 'mobile' });
  await openClip(phone);
  await shareFirstClip(phone);
  await expect(phone.getByText('Waiting for Wi-Fi')).toBeVisible();

  await pressButton(phone, 'Upload now');

  await expect(phone.getByText('Shared with your crew')).toBeVisible({
    timeout: PROCESSING_TIMEOUT_MS,
  });
  expect(unwrapResponse(await friend.api.GET('/feed')).results).toHaveLength(1);
  expect(unwrapResponse(await user.api.GET('/sync')).clips).toHaveLength(1);
});

test('unsharing removes the clip from the Player of a friend who is watching it', async ({
  user,
  phone,
  openPhone,
}) => {
  await createSharedClip(user);
  const friendPhone = await openPhone(await createFriend(user, 'Maya'));
  await openFeedClip(friendPhone);
  await openTab(phone, 'Library');
  await openClip(phone);

  await toggleClipSharing(phone);

  await expect(friendPhone.getByRole('heading', { name: 'No longer shared' })).toBeVisible();
  await pressButton(friendPhone, 'Go back');
  await expect(friendPhone.getByText('Nothing shared yet')).toBeVisible();
});

test('a shared collection is one feed card, which gains a clip after confirmation', async ({
  user,
  phone,
  openPhone,
}) => {
  test.slow(true, 'Two videos are uploaded and processed in sequence');
  const friendPhone = await openPhone(await createFriend(user, 'Maya'));
  await importVideos(phone, VIDEOS);
  await openClip(phone);
  await pressButton(phone, 'Collect');
  await pressButton(phone, 'New collection');
  await locateField(phone, 'Name').fill('Road to 180');
  await pressButton(phone, 'Create');
  await pressButton(phone, 'Close player');
  await openTab(phone, 'Collections');
  await phone.getByRole('button', { name: /^Road to 180/ }).click();

  await phone.getByRole('switch', { name: 'Share with crew' }).click();
  await pressButton(phone.getByRole('dialog', { name: 'Share “Road to 180”?' }), 'Share');
  await expect(phone.getByText('1 friend can watch')).toBeVisible({
    timeout: PROCESSING_TIMEOUT_MS,
  });
  await pressButton(phone, 'Add clips');
  await locateClipTiles(phone, 'checkbox')
    .and(phone.getByRole('checkbox', { checked: false }))
    .click();
  await pressButton(phone, 'Add 1 clip');
  await pressButton(phone, 'Add and share');

  await expect(locateFeedCards(friendPhone)).toContainText('Highlight · 2 clips', {
    timeout: PROCESSING_TIMEOUT_MS,
  });
  await openFeedClip(friendPhone);
});
