import { restartWithCorruptDatabase, saveSnapshot } from './support/databaseFiles';
import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { openTab } from './support/navigation';

test('a corrupt library is restored from its snapshot', async ({ phone }) => {
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }]);
  await saveSnapshot(phone);
  await importVideos(phone, [{ recordedAt: '2026-03-16T18:00' }]);

  await restartWithCorruptDatabase(phone);

  await expect(phone.getByRole('heading', { name: 'Your library was repaired' })).toBeVisible();
  await phone.getByRole('button', { name: 'Got it' }).click();
  await openTab(phone, 'Library');
  await expect(phone.getByRole('heading', { name: /14 Mar/ })).toBeVisible();
  await expect(phone.getByRole('heading', { name: /16 Mar/ })).toBeHidden();
});

test('a corrupt library without a snapshot is reset, and the user is told', async ({ phone }) => {
  await restartWithCorruptDatabase(phone);

  await expect(phone.getByRole('heading', { name: 'Your library had to be reset' })).toBeVisible();
});
