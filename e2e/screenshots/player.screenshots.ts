import { pressButton } from '@/e2e/support/controls';
import { openTab } from '@/e2e/support/navigation';
import { setPhoneState } from '@/e2e/support/phoneState';
import { chooseMenuAction, dragBy, openClip, seekToFraction } from '@/e2e/support/player';

import { openExerciseList, pressFirstButton } from './support/actions';
import { captureDialog, captureState, captureWithPosters } from './support/capture';
import { test } from './support/fixtures';
import { createLongestContent } from './support/longestContent';

test('playback, trim and comparison', async ({ demoPhone: phone }) => {
  await openExerciseList(phone);
  await pressFirstButton(phone, /^Squat Best/);
  await pressFirstButton(phone, /^Best .* × 3/);
  await seekToFraction(phone, 0.25);
  await captureState(phone, 'playing', 'Favorite');
  await pressButton(phone, 'Pause');
  await pressFirstButton(phone, 'Speed');
  await captureState(phone, 'paused', '0.5×');
  await pressButton(phone, 'Tags');
  await captureDialog(phone, 'details', 'Clip details');
  await pressButton(phone, 'More');
  await captureDialog(phone, 'menu', 'Squat');

  await chooseMenuAction(phone, 'Trim');
  await dragBy(phone.getByRole('slider', { name: 'Trim start' }), { x: 60 });
  await captureState(phone, 'trim', 'Length');
  await pressButton(phone, 'Reset');
  await pressButton(phone, 'Close');

  await chooseMenuAction(phone, 'Compare');
  await captureState(phone, 'comparison', 'Align');
  await pressButton(phone, 'Align');
  await captureState(phone, 'comparison-alignment', 'Move both clips');
  await pressFirstButton(phone, /^Replace/);
  await captureWithPosters(phone, 'comparison-picker', 'kg ×');
});

test('longest text and playback failures', async ({ phone, user }) => {
  const { clipId } = await createLongestContent(user);
  await openTab(phone, 'Library');
  await phone.route(/\/play-url$/, (route) => route.abort());
  await pressFirstButton(phone, /Shared, .*\d:\d\d$/);
  await captureState(phone, 'server-unreachable', 'This clip streams from the cloud');
  await pressButton(phone, 'Close player');
  await setPhoneState(phone, { network: 'offline' });
  await phone.unrouteAll();
  await openClip(phone);
  await captureState(phone, 'offline', 'Not available offline');
  await setPhoneState(phone, { network: 'wifi' });
  await captureState(phone, 'longest', phone.getByRole('slider'));
  await pressButton(phone, 'More');
  await captureState(phone, 'menu-longest', 'Remove clip');

  await pressFirstButton(phone, 'Compare');
  await captureState(phone, 'comparison-empty', 'Pick a clip to compare');
  await user.api.DELETE('/clips/{id}', { params: { path: { id: clipId } } });
  await captureState(phone, 'comparison-not-found', 'Nothing to play');
  await pressButton(phone, 'Go back');
  await captureState(phone, 'not-found', phone.getByRole('button', { name: 'Close player' }));
});
