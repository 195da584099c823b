import { pressButton } from '@/e2e/support/controls';
import { addAssets, pickVideos } from '@/e2e/support/importVideos';
import { openTab } from '@/e2e/support/navigation';
import { setPhoneState } from '@/e2e/support/phoneState';

import { dismissToast, pressFirstButton } from './support/actions';
import { captureState } from './support/capture';
import { disableLongTimers } from './support/emulation';
import { interceptDatabaseReads } from './support/faults';
import { test } from './support/fixtures';

test('photo access', async ({ phone }) => {
  await openTab(phone, 'Library');
  await pressFirstButton(phone, 'Browse by day');
  await captureState(phone, 'access-undetermined', 'See your workouts by day');
  await setPhoneState(phone, { photoAccess: 'denied' });
  await captureState(phone, 'access-denied', 'Photo access is off');
  await setPhoneState(phone, { photoAccess: 'limited' });
  await captureState(phone, 'access-limited-empty', 'Photo access is limited');
  const limitedAssetIds = await addAssets(phone, [{ recordedAt: '2026-09-23T18:00' }]);
  await setPhoneState(phone, { limitedAssetIds });
  await captureState(phone, 'access-limited', 'Allow full access');
  await phone.evaluate(() => window.devControls.clearPhotoLibrary());
  await setPhoneState(phone, { photoAccess: 'full' });
  await captureState(phone, 'empty', 'No videos on this phone');
});

test('selection, progress and results', async ({ phone }) => {
  await disableLongTimers(phone);
  const setFaultMode = await interceptDatabaseReads(phone);
  await openTab(phone, 'Library');
  await pressFirstButton(phone, 'Browse by day');
  await pressButton(phone, 'Allow access');
  await pressFirstButton(phone, 'Select all');
  await captureState(phone, 'selection', 'Import 5 videos');

  await setFaultMode('pending');
  await pressButton(phone, 'Import 5 videos');
  await captureState(phone, 'progress', 'Importing 1 of 5');
  await setFaultMode('none');
  await captureState(phone, 'result', '5 imported');
  await dismissToast(phone);
  await pressFirstButton(phone, 'Browse by day');
  await captureState(phone, 'already-imported', 'All in library');
  await pressButton(phone, 'Close');

  await setPhoneState(phone, { isDiskFull: true });
  await pickVideos(phone, await addAssets(phone, [{ recordedAt: '2026-03-14T18:00' }]));
  await captureState(phone, 'storage-full', 'storage is full');
});
