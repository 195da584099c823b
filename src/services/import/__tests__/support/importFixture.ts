import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import type { PhoneState } from '@/dev/fakes/phoneState';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import { createImportService } from '@/src/services/import/importService';

export async function createImportFixture(state: Partial<PhoneState> = {}) {
  const device = createFakeDevice(state);
  const database = await createTestDatabase();
  const service = createImportService({ userId: 'user', database, device });

  return {
    device,
    database,
    service,
    pickAssets(...assetIds: string[]) {
      device.setPickerSelection(assetIds);
      return service.importFromPicker();
    },
    async importAllAssets() {
      return service.importAssets(await device.photoLibrary.listAssets({ offset: 0, limit: 1000 }));
    },
    /** In order of insertion. */
    async listClips() {
      return findClipsByIds(
        database,
        await selectIds(database, 'SELECT id FROM clips ORDER BY rowid'),
      );
    },
    /** The name of each stored file's directory. */
    listFileKinds: () => device.controls.listStoredPaths().map((path) => path.split('/').at(-2)),
  };
}
