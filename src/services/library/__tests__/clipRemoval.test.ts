import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import { removeClips } from '@/src/services/library/clipRemoval';

async function createDependencies() {
  const database = await createTestDatabase();
  await insertTestClips(database, [
    { id: 'copied', thumbnailPath: 'copied.jpg', localFilePath: 'copied.mp4' },
    { id: 'kept', thumbnailPath: 'kept.jpg' },
  ]);
  const device = {
    fileStorage: { deleteFile: jest.fn() },
    crashReporter: { reportError: jest.fn() },
  };
  return { database, device };
}

it('deletes the row, the thumbnail and the app-owned copy', async () => {
  const { database, device } = await createDependencies();

  await removeClips({ database, device }, ['copied']);

  expect(await selectIds(database, 'SELECT id FROM clips')).toEqual(['kept']);
  expect(device.fileStorage.deleteFile.mock.calls).toEqual([['copied.jpg'], ['copied.mp4']]);
});

it('reports a file that cannot be deleted and continues', async () => {
  const { database, device } = await createDependencies();
  device.fileStorage.deleteFile.mockRejectedValueOnce(new Error('Permission denied'));

  await removeClips({ database, device }, ['copied']);

  expect(device.crashReporter.reportError).toHaveBeenCalledWith(new Error('Permission denied'));
  expect(device.fileStorage.deleteFile).toHaveBeenLastCalledWith('copied.mp4');
});
