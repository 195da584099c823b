import type { Page } from '@playwright/test';

import type { PhotoLibraryAccess } from '@/src/device/photoLibrary';

import { expect, test } from './support/fixtures';
import { openTab } from './support/navigation';

async function openBrowseByDay(phone: Page, photoAccess: PhotoLibraryAccess) {
  await phone.evaluate(
    (access) => window.devControls.setState({ photoAccess: access }),
    photoAccess,
  );
  await openTab(phone, 'Library');
  await phone.getByRole('button', { name: 'Browse by day' }).first().click();
}

async function importToday(phone: Page) {
  await openBrowseByDay(phone, 'full');
  await phone.getByRole('button', { name: 'Select all, Today' }).click();
  await phone.getByRole('button', { name: 'Import 5 videos' }).click();
  return phone.getByRole('status').filter({ hasText: '5 imported' });
}

async function pickFirstVideo(phone: Page) {
  const picker = phone.getByRole('dialog', { name: 'Video picker' });
  await picker.getByRole('checkbox').first().click();
  await picker.getByRole('button', { name: 'Add', exact: true }).click();
}

test('a whole day imports at once and leads to Quick tag', async ({ phone }) => {
  const toast = await importToday(phone);

  await toast.getByRole('button', { name: 'Quick tag' }).click();

  await expect(phone.getByText('Clip 1 of 5')).toBeVisible();
});

test('imported videos cannot be selected again', async ({ phone }) => {
  const toast = await importToday(phone);
  await toast.getByRole('button', { name: 'Dismiss' }).click();

  await openBrowseByDay(phone, 'full');

  await expect(phone.getByRole('checkbox', { name: /In library/, disabled: true })).toHaveCount(5);
});

test('granting access reveals the videos', async ({ phone }) => {
  await openBrowseByDay(phone, 'undetermined');

  await phone.getByRole('button', { name: 'Allow access' }).click();

  await expect(phone.getByRole('button', { name: 'Select all, Today' })).toBeVisible();
});

test('denied access still allows importing a copy through the picker', async ({ phone }) => {
  await openBrowseByDay(phone, 'denied');
  await expect(phone.getByRole('heading', { name: 'Photo access is off' })).toBeVisible();

  await phone.getByRole('button', { name: 'Pick videos instead' }).click();
  await pickFirstVideo(phone);

  await expect(phone.getByText(/keeps its own copy/)).toBeVisible();
});

test('limited access lists only the chosen videos', async ({ phone }) => {
  await openBrowseByDay(phone, 'limited');

  await phone.getByRole('button', { name: 'Choose videos' }).click();
  await pickFirstVideo(phone);

  await expect(phone.getByRole('checkbox', { name: /^Video/ })).toHaveCount(1);
});
