import { noop } from 'es-toolkit';

import { openBackupScreen } from '@/e2e/support/backup';
import { pressButton } from '@/e2e/support/controls';
import { addAssets, importVideos, pickVideos } from '@/e2e/support/importVideos';
import { setPhoneState } from '@/e2e/support/phoneState';

import { captureDialog, captureState } from './support/capture';
import { rejectUploads } from './support/faults';
import { test } from './support/fixtures';

const ASSETS = [{ recordedAt: '2026-09-23T18:00' }, { recordedAt: '2026-09-23T18:05' }];

test('upload queue', async ({ phone }) => {
  await importVideos(phone, ASSETS);
  await openBackupScreen(phone);
  await captureState(phone, 'off', 'Never lose a lift');

  // The handler never answers, which keeps the upload in flight.
  await phone.route(/\/original\.\w+\?/, noop);
  await setPhoneState(phone, { network: 'mobile' });
  await phone.getByRole('switch', { name: 'Cloud backup' }).click();
  await captureDialog(phone, 'verification-prompt', 'Backup is on');
  await captureState(phone, 'waiting-for-wifi', 'Uploads continue on Wi-Fi.');
  await setPhoneState(phone, { network: 'wifi' });
  await captureState(phone, 'uploading', 'Uploading 1 of 2');
  await setPhoneState(phone, { network: 'offline' });
  await captureState(phone, 'offline', 'Waiting for a connection');
  await rejectUploads(phone);
  await setPhoneState(phone, { network: 'wifi' });
  await captureState(phone, 'failed', 'Retry all 2 clips');
});

test('backed-up account on a new phone', async ({ demoPhone: phone }) => {
  await pickVideos(phone, await addAssets(phone, ASSETS.slice(1)));
  await captureDialog(phone, 'consent', 'Back up this phone’s clips?');
  await openBackupScreen(phone);
  await captureState(phone, 'consent-declined', 'Storage used');
  await pressButton(phone, 'Remove cloud copies');
  await captureDialog(phone, 'remove-cloud-copies', 'Remove cloud copies?');
});
