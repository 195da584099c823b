import { expect, type Page } from '@playwright/test';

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

export async function saveSnapshot(page: Page) {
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

export async function restartWithCorruptDatabase(page: Page) {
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
