import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { openTab } from './support/navigation';

/** In a browser, expo-sqlite stores each file behind a header that begins with its path. */
const HEADER_SIZE = 4096;

function listDatabaseFiles(page: Page) {
  return page.evaluate(async (headerSize) => {
    const root = await navigator.storage.getDirectory();
    const files = [];
    for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      const file = await (handle as FileSystemFileHandle).getFile();
      const [path] = (await file.slice(0, headerSize).text()).split('\0');
      if (path) files.push({ name: handle.name, extension: path.replace(/^[^.]*/, '') });
    }
    return files.sort((first, second) => first.extension.localeCompare(second.extension));
  }, HEADER_SIZE);
}

async function saveSnapshot(page: Page) {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expect(async () => {
    expect(await listDatabaseFiles(page)).toMatchObject([
      { extension: '.db' },
      { extension: '.db.1.bak' },
    ]);
  }).toPass();
}

async function restartWithCorruptDatabase(page: Page) {
  await page.goto('/metadata.json');
  const file = (await listDatabaseFiles(page)).find(({ extension }) => extension === '.db');
  // The file stays locked until the app's worker has ended.
  await expect(() =>
    page.evaluate(
      async ({ name, position }) => {
        const root = await navigator.storage.getDirectory();
        const handle = await (await root.getDirectoryHandle('expo-sqlite')).getFileHandle(name);
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position, data: 'not an SQLite header' });
        await stream.close();
      },
      { name: file!.name, position: HEADER_SIZE },
    ),
  ).toPass();
  await page.goto('/');
}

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
