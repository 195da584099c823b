import { locateField, pressButton } from '@/e2e/support/controls';
import { importVideos } from '@/e2e/support/importVideos';
import { locateClipTiles } from '@/e2e/support/library';
import { openTab } from '@/e2e/support/navigation';
import { setPhoneState } from '@/e2e/support/phoneState';
import { openClip, swipeToClip } from '@/e2e/support/player';

import { pressFirstButton } from './support/actions';
import { captureDialog, captureState, captureWithPosters } from './support/capture';
import { rejectUploads } from './support/faults';
import { expect, test } from './support/fixtures';
import { createLongestContent, LONGEST } from './support/longestContent';

test('list, detail and creation', async ({ demoPhone: phone }) => {
  await openTab(phone, 'Collections');
  await captureWithPosters(phone, 'populated', 'Road to 180');
  await pressFirstButton(phone, /^Road to 180/);
  await captureWithPosters(phone, 'detail', 'kg ×');
  await phone.getByRole('button', { name: 'Move or remove clip' }).nth(1).click();
  await captureDialog(phone, 'clip-menu', 'Move or remove clip');
  await pressButton(phone, 'Play all');
  await swipeToClip(phone, 'next');
  await captureState(phone, 'transformation-player', '2 of');
  await pressButton(phone, 'Close player');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'New collection');
  await captureState(phone, 'new', 'Your best moments');
  await locateField(phone, 'Name').fill(LONGEST.collectionName);
  await pressButton(phone, 'Choose clips');
  await locateClipTiles(phone, 'checkbox').first().click();
  await captureWithPosters(phone, 'clip-picker', 'Create with 1 clip');
});

test('empty, longest, shared and deleted collections', async ({ phone, user }) => {
  await importVideos(phone, [{ recordedAt: '2026-09-23T18:00' }]);
  await openClip(phone);
  await pressButton(phone, 'Collect');
  await captureDialog(phone, 'add-empty', 'Add to collection');
  await pressButton(phone, 'Close player');
  await openTab(phone, 'Collections');
  await captureState(phone, 'empty', 'No collections yet');

  const { clipId, collectionId } = await createLongestContent(user);
  await captureState(phone, 'longest', LONGEST.collectionName);
  await pressFirstButton(phone, /^Road to/);
  await pressButton(phone, 'Add clips');
  await locateClipTiles(phone, 'checkbox').first().click();
  await pressButton(phone, 'Add 1 clip');
  await captureWithPosters(phone, 'detail-longest', 'Untagged clip');
  await setPhoneState(phone, { network: 'mobile' });
  await phone.getByRole('switch', { name: 'Share with crew' }).click();
  await captureState(phone, 'share-confirmation', 'Your notes stay private');
  await pressButton(phone.getByRole('dialog'), 'Share');
  await captureState(phone, 'share-waiting', 'Waiting for Wi-Fi');
  await rejectUploads(phone);
  await pressButton(phone, 'Upload now');
  await captureState(phone, 'share-failed', 'cloud storage is full');

  await user.api.DELETE('/clips/{id}', { params: { path: { id: clipId } } });
  await expect(phone.getByTestId('collection-clip')).toHaveCount(1);
  await pressButton(phone, 'Move or remove clip');
  await pressButton(phone, 'Remove from collection');
  await captureState(phone, 'detail-empty', 'No clips yet');
  await user.api.DELETE('/collections/{id}', { params: { path: { id: collectionId } } });
  await captureState(phone, 'detail-deleted', 'This collection was deleted');
});
