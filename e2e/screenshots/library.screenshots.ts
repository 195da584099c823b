import { pressButton } from '@/e2e/support/controls';
import { importVideos } from '@/e2e/support/importVideos';
import { createServerClips, locateClipTiles, startSelection } from '@/e2e/support/library';
import { openTab } from '@/e2e/support/navigation';
import { setPhoneState } from '@/e2e/support/phoneState';
import { openClip } from '@/e2e/support/player';

import { openExerciseList } from './support/actions';
import { captureDialog, captureState, captureWithPosters } from './support/capture';
import { test } from './support/fixtures';
import { createLongestContent } from './support/longestContent';

test('sessions and selection', async ({ demoPhone: phone }) => {
  await openTab(phone, 'Library');
  await captureWithPosters(phone, 'populated', 'kg ×');
  await pressButton(phone, 'Calendar');
  await captureState(phone, 'calendar', 'training day');
  await phone.getByRole('button', { name: 'choose month and year' }).click();
  await captureDialog(phone, 'calendar-months', 'Jump to a session');

  await startSelection(locateClipTiles(phone).first());
  await captureState(phone, 'selection', '1 selected');
  await pressButton(phone, 'Tag');
  await captureDialog(phone, 'selection-tag', 'Tag 1 clip');
  await pressButton(phone, 'Move');
  await captureDialog(phone, 'selection-move', 'Move to a date');
  await pressButton(phone, 'Collect');
  await captureDialog(phone, 'selection-collect', 'Add to collection');
  await pressButton(phone, 'Remove');
  await captureDialog(phone, 'selection-remove', 'Remove this clip?');
});

test('empty library and unavailable clips', async ({ phone, user }) => {
  await openExerciseList(phone);
  await captureState(phone, 'lifts-empty', 'No lifts yet');
  await phone.getByRole('radio', { name: 'Sessions' }).click();
  await captureState(phone, 'empty', 'No sessions yet');

  const [assetId] = await importVideos(phone, [
    { recordedAt: '2026-09-23T18:00' },
    { recordedAt: '2026-09-23T18:05', sampleName: 'deadlift' },
  ]);
  await captureState(phone, 'untagged', 'Add tags');
  await createServerClips(user, [{ sessionDate: '2026-03-14' }]);
  await createLongestContent(user);
  await phone.evaluate((id) => window.devControls.deleteAsset(id), assetId);
  await openClip(phone);
  await captureState(phone, 'player-missing', 'deleted from your photo library');
  await pressButton(phone, 'Close player');
  await captureState(phone, 'unavailable-and-longest', 'On another device');
  await phone.getByRole('button', { name: 'On another device' }).click();
  await captureState(phone, 'player-other-device', 'Still on your other phone');
  await pressButton(phone, 'Close player');

  await setPhoneState(phone, { photoAccess: 'denied' });
  await openClip(phone, 1);
  await captureState(phone, 'player-access-denied', 'Photo access needed');
  await pressButton(phone, 'Close player');
  await captureState(phone, 'access-denied', 'Needs photo access');
});
