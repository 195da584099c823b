import { createDefaultAssets, findSample } from '@/dev/browser/defaultAssets';
import { createPersistedStore } from '@/dev/browser/localStorageStores';
import { fetchCatalog } from '@/dev/browser/mediaClient';
import type { LibraryControls } from '@/dev/devControls';
import type { PhoneControls } from '@/dev/fakes/createFakePhone';
import type { FakeAsset } from '@/dev/fakes/phoneState';

export function insertAssets(controls: PhoneControls, assets: FakeAsset[]): void {
  controls.setState({ assets: [...controls.getState().assets, ...assets] });
}

/** Adds each default asset to the photo library once, so that a deleted one stays deleted. */
async function seedPhotoLibrary(controls: PhoneControls): Promise<void> {
  const seedStore = createPersistedStore('seed', { assetIds: [] as string[] });
  const seededIds = seedStore.getState().assetIds;
  const defaultAssets = createDefaultAssets(await fetchCatalog());
  const newAssets = defaultAssets.filter(({ id }) => !seededIds.includes(id));
  insertAssets(controls, newAssets);
  seedStore.setState({ assetIds: [...seededIds, ...newAssets.map(({ id }) => id)] });
}

export function createLibraryControls(controls: PhoneControls): LibraryControls {
  const seeding = seedPhotoLibrary(controls).catch((error: unknown) => {
    console.warn('The photo library is empty, because its server did not answer.', error);
  });

  return {
    async clearPhotoLibrary() {
      await seeding;
      controls.setState({ assets: [] });
    },
    async addAssets(newAssets) {
      const catalog = await fetchCatalog();
      const assets = newAssets.map(({ recordedAt, sampleName = 'squat', isInCloud = false }) => ({
        id: `added-${crypto.randomUUID()}`,
        file: findSample(catalog, sampleName),
        recordedAtMs: recordedAt === null ? null : new Date(recordedAt).getTime(),
        isInCloud,
      }));
      insertAssets(controls, assets);
      return assets.map(({ id }) => id);
    },
  };
}
