import { openSetting } from '@/e2e/support/account';
import { locateTagChip, submitNewTag } from '@/e2e/support/clipDetails';
import { locateField, pressButton } from '@/e2e/support/controls';
import { importVideos } from '@/e2e/support/importVideos';
import { openClip } from '@/e2e/support/player';

import { pressFirstButton } from './support/actions';
import { captureState } from './support/capture';
import { disableLongTimers } from './support/emulation';
import { test } from './support/fixtures';
import { LONGEST } from './support/longestContent';

const ASSETS = [{ recordedAt: '2026-03-14T18:00' }, { recordedAt: '2026-03-14T18:05' }];

test('batch tagging', async ({ phone }) => {
  await importVideos(phone, ASSETS);
  await pressFirstButton(phone, 'Quick tag');
  await captureState(phone, 'batch-empty', 'Clip 1 of 2');
  await locateTagChip(phone, 'Squat').click();
  await locateField(phone, 'Weight').fill('160');
  await locateField(phone, 'Reps').fill('3');
  await pressButton(phone, 'Save and next');
  await captureState(phone, 'batch-carried-over', 'Clip 2 of 2');
  await locateField(phone, 'Weight').fill('162.5');
  await captureState(phone, 'batch-record', 'Your best triple');
  await disableLongTimers(phone);
  await pressButton(phone, 'Mark as PR');
  await captureState(phone, 'celebration', 'New PR!');
});

test('clip details', async ({ phone }) => {
  await importVideos(phone, [{ recordedAt: null }]);
  await openClip(phone);
  await captureState(phone, 'player-untagged', 'Name this lift');
  await pressButton(phone, 'Tags');
  await captureState(phone, 'details-empty', 'Estimated');
  await locateField(phone, 'Weight').fill('1,2,5');
  await locateField(phone, 'Reps').fill('0');
  await pressButton(phone, 'Save');
  await captureState(phone, 'details-invalid', 'Enter a number');

  await submitNewTag(phone, LONGEST.tagName);
  await pressButton(phone, 'All tags');
  await locateField(phone, 'Weight').fill('1888.88');
  await locateField(phone, 'Reps').fill('888');
  await locateField(phone, 'Note').fill(LONGEST.note);
  await captureState(phone, 'details-longest', '300/300');
  await pressButton(phone, 'Close');
  await captureState(phone, 'details-discard', 'Discard changes?');
});

test('tag management', async ({ phone }) => {
  await openSetting(phone, 'Exercise tags');
  await captureState(phone, 'tags-empty', 'Add the variations');
  await submitNewTag(phone, 'squat');
  await captureState(phone, 'tag-duplicate', 'You already have a tag');
  await locateField(phone, 'Tag name').fill(LONGEST.tagName);
  await pressButton(phone, 'Add tag');
  await captureState(phone, 'tags-longest', LONGEST.tagName);
  await pressButton(phone, `Edit ${LONGEST.tagName}`);
  await captureState(phone, 'tag-menu', phone.getByRole('button', { name: 'Rename' }));
  await pressButton(phone, 'Delete');
  await captureState(phone, 'tag-delete', 'No clip has this tag.');
});
