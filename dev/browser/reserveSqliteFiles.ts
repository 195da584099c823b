const POOL_DIRECTORY = 'expo-sqlite';
const RESERVED_FILE_COUNT = 24;

// The header by which expo-sqlite's AccessHandlePoolVFS recognizes an unused file.
const DIGEST_OFFSET = 516;
const EMPTY_PATH_DIGEST = new Uint32Array([0xfecc5f80, 0xaccec037]);

async function reserveFile(directory: FileSystemDirectoryHandle, name: string): Promise<void> {
  const handle = await directory.getFileHandle(name, { create: true });
  if ((await handle.getFile()).size > 0) return;
  const stream = await handle.createWritable();
  await stream.write(new Blob([new Uint8Array(DIGEST_OFFSET), EMPTY_PATH_DIGEST]));
  await stream.close();
}

/**
 * In a browser, expo-sqlite stores databases in a fixed pool of six files, which three accounts with
 * their snapshots exhaust. This enlarges the pool, and must finish before a database is opened.
 */
export async function reserveSqliteFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });
  await Promise.all(
    Array.from({ length: RESERVED_FILE_COUNT }, (_, index) =>
      reserveFile(directory, `reserved-${index}`),
    ),
  );
}
