import type { Page } from '@playwright/test';

import { TEST_LOGIN_PASSWORD } from '@/dev/testLogins';
import { pressButton } from '@/e2e/support/controls';
import { toggleClipSharing } from '@/e2e/support/feed';
import { createFriendship, createSharedClip } from '@/e2e/support/friends';
import { importVideos } from '@/e2e/support/importVideos';
import { openTab } from '@/e2e/support/navigation';
import { setPhoneState } from '@/e2e/support/phoneState';
import { openClip } from '@/e2e/support/player';
import { API_URL } from '@/e2e/support/stackConfig';
import { createUser } from '@/e2e/support/users';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

import { pressFirstButton } from './support/actions';
import { captureDialog, captureState } from './support/capture';
import { rejectUploads } from './support/faults';
import { test } from './support/fixtures';
import { LONGEST } from './support/longestContent';

async function removeReportedClip(adminPage: Page, ownerName: string) {
  await adminPage.goto(`${API_URL}/admin/`);
  await adminPage.getByLabel('Email').fill('moderator@example.com');
  await adminPage.getByLabel('Password').fill(TEST_LOGIN_PASSWORD);
  await pressButton(adminPage, 'Log in');
  await pressButton(adminPage.getByRole('article', { name: ownerName }).first(), 'Remove clip');
  await pressButton(adminPage, 'Remove clip for good');
}

test('upload of a shared clip', async ({ phone }) => {
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00', sampleName: 'snatch' }]);
  await setPhoneState(phone, { network: 'mobile' });
  await openClip(phone);
  await toggleClipSharing(phone);
  await captureState(phone, 'notice', 'Share with your crew?');
  await pressButton(phone.getByRole('dialog'), 'Share');
  await captureState(phone, 'waiting-for-wifi', 'Waiting for Wi-Fi');
  await rejectUploads(phone);
  await pressButton(phone, 'Upload now');
  await captureState(phone, 'failed', 'cloud storage is full');
});

test('reactions and moderation', async ({ openPhone, page: adminPage }) => {
  // All tests share one report queue, in which the name identifies these reports.
  const displayName = `Lifter ${Date.now()}`;
  const owner = await createUser({ displayName });
  const clipId = await createSharedClip(owner, { tagIds: [BUILT_IN_TAGS.squat.id], reps: 5 });
  const params = { path: { id: clipId } };
  const friends = await Promise.all(
    ['Maya', 'Jonas', LONGEST.displayName].map((name) => createUser({ displayName: name })),
  );
  for (const friend of friends) {
    await createFriendship(owner, friend);
    await friend.api.PUT('/clips/{id}/reaction', { params, body: { kind: 'fire' } });
  }
  const phone = await openPhone(owner);
  await openTab(phone, 'Library');
  await openClip(phone);
  await captureState(phone, 'reaction-summary', 'and 2 others');
  await pressFirstButton(phone, 'and 2 others');
  await captureDialog(phone, 'reactions', 'Reactions');

  const body = { clipId, targetUserId: owner.id, reason: 'spam', text: '' } as const;
  for (const { api } of friends) await api.POST('/reports', { body });
  await captureState(phone, 'under-review', 'Under review');
  await removeReportedClip(adminPage, displayName);
  await captureState(phone, 'removed', 'Removed by a moderator');
});
