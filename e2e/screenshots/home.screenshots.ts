import { locateField, pressButton } from '@/e2e/support/controls';
import { locateStory } from '@/e2e/support/feed';
import { createFriend, createSharedClip } from '@/e2e/support/friends';
import { importVideos } from '@/e2e/support/importVideos';
import { openTab } from '@/e2e/support/navigation';
import { setPhoneState } from '@/e2e/support/phoneState';

import { dismissToast, pressFirstButton } from './support/actions';
import { captureDialog, captureState, captureWithPosters } from './support/capture';
import { disableLongTimers } from './support/emulation';
import { test } from './support/fixtures';
import { createLongestContent, LONGEST } from './support/longestContent';

test('feed, stories and activity', async ({ demoPhone: phone }) => {
  await captureWithPosters(phone, 'populated', '72.5 kg × 3');
  await pressFirstButton(phone, 'Options for Maya’s clip');
  await captureDialog(phone, 'feed-menu', 'Maya');
  await pressFirstButton(phone, 'Activity');
  await captureWithPosters(phone, 'activity', 'reacted to your PR');
  await pressButton(phone, 'Back');

  await locateStory(phone, 'Maya').click();
  await captureState(phone, 'story', 'Report');
  await pressButton(phone, 'Report');
  await captureDialog(phone, 'report', 'Report clip');
  await pressButton(phone, 'Block');
  await captureDialog(phone, 'block', 'Block Maya?');
  await pressButton(phone, 'Close player');

  await setPhoneState(phone, { network: 'offline' });
  await captureState(phone, 'offline', 'Offline');
  await pressFirstButton(phone, /^Play Maya/);
  await captureState(phone, 'player-offline', 'Reactions need a connection');
});

test('new account', async ({ phone, user }) => {
  await captureState(phone, 'empty', 'Nothing uploads unless you choose');
  await pressButton(phone, 'Activity');
  await captureState(phone, 'activity-empty', 'No reactions yet');
  await pressButton(phone, 'Back');
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }]);
  await openTab(phone, 'Home');
  await captureState(phone, 'no-friends', 'Lift with your crew');
  await createFriend(user, 'Maya');
  await captureState(phone, 'nothing-shared', 'Nothing shared yet');
});

test('longest text', async ({ phone, user }) => {
  const friend = await createFriend(user, LONGEST.displayName);
  const [{ clipId, collectionId }, ownClipId] = await Promise.all([
    createLongestContent(friend),
    createSharedClip(user, { isPR: true }),
  ]);
  const collectionParams = { path: { id: collectionId } };
  await captureState(phone, 'longest', '888');
  await pressFirstButton(phone, /^Play Maximiliana/);
  await captureState(phone, 'player-longest', 'Report');
  await pressButton(phone, 'Report');
  await locateField(phone, 'Details').fill(LONGEST.reportText);
  await pressButton(phone, 'Send report');
  await captureState(phone, 'report-longest', 'Choose a reason.');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Discard');
  await friend.api.DELETE('/clips/{id}/share', { params: { path: { id: clipId } } });
  await captureState(phone, 'player-unshared', 'No longer shared');
  await pressButton(phone, 'Go back');

  await friend.api.PUT('/collections/{id}/share', { params: collectionParams });
  await captureState(phone, 'collection-longest', LONGEST.collectionName);
  await pressFirstButton(phone, /^Play Maximiliana/);
  await captureState(phone, 'collection-player-longest', 'Report');
  await pressButton(phone, 'Close player');

  await pressButton(phone, 'Activity');
  await disableLongTimers(phone);
  await friend.api.PUT('/clips/{id}/reaction', {
    params: { path: { id: ownClipId } },
    body: { kind: 'fire' },
  });
  await dismissToast(phone);
  await captureState(phone, 'activity-longest', phone.getByRole('button', { name: 'reacted to' }));
});
