import type { FakeDevice } from '@/dev/fakes/createFakeDevice';

import { createImportFixture } from './support/importFixture';

const recordedAtMs = Date.parse('2026-03-14T18:00:00Z');
const ONE_DUPLICATE = { importedClipIds: [], alreadyImportedCount: 1 };

/** Makes the picker behave like Android's, whose asset id is absent or a guess. */
function overridePickedAssetId({ photoLibrary }: FakeDevice, candidateAssetId: string | null) {
  const { pickVideos } = photoLibrary;
  photoLibrary.pickVideos = async () =>
    (await pickVideos()).map((video) => ({ ...video, candidateAssetId }));
}

describe('a pick without a usable asset id', () => {
  it.each(['full', 'denied'] as const)('is imported once under %s access', async (photoAccess) => {
    const { device, pickAssets, listClips } = await createImportFixture({ photoAccess });
    overridePickedAssetId(device, null);
    const assetId = device.addAsset();
    await pickAssets(assetId);
    expect(await pickAssets(assetId)).toMatchObject(ONE_DUPLICATE);
    expect(await listClips()).toHaveLength(1);
  });

  it('resolves by size when the guessed id names another video', async () => {
    const { device, pickAssets, listClips } = await createImportFixture();
    overridePickedAssetId(device, device.addAsset({ sizeBytes: 1 }));
    await pickAssets(device.addAsset({ sizeBytes: 2 }));
    expect(await listClips()).toMatchObject([{ localAssetId: 'asset-2' }]);
  });

  it('stays unresolved when two assets match', async () => {
    const { device, pickAssets, listClips } = await createImportFixture();
    overridePickedAssetId(device, null);
    device.addAsset();
    await pickAssets(device.addAsset());
    expect(await listClips()).toMatchObject([{ localAssetId: null }]);
  });
});

describe('a known asset id', () => {
  it.each([recordedAtMs, null])('is skipped, with recordedAtMs=%p', async (timeMs) => {
    const { device, pickAssets, importAllAssets } = await createImportFixture();
    await pickAssets(device.addAsset({ recordedAtMs: timeMs }));
    expect(await importAllAssets()).toMatchObject(ONE_DUPLICATE);
  });

  it('gives one clip when two imports overlap', async () => {
    const { device, importAllAssets, listClips } = await createImportFixture();
    device.addAsset();
    await Promise.all([importAllAssets(), importAllAssets()]);
    expect(await listClips()).toHaveLength(1);
  });

  it('with the same recording time is the same clip, edited in Photos', async () => {
    const { device, pickAssets, listClips } = await createImportFixture();
    await pickAssets(device.addAsset({ id: 'a', recordedAtMs, durationSec: 40 }));
    device.controls.deleteAsset('a');
    await pickAssets(device.addAsset({ id: 'a', recordedAtMs, durationSec: 9 }));
    expect(await listClips()).toMatchObject([
      { durationSec: 9, fingerprint: 't1773511200-d9-1080x1920' },
    ]);
  });

  it('with another recording time is another video', async () => {
    const { device, pickAssets, listClips } = await createImportFixture();
    await pickAssets(device.addAsset({ id: 'a', recordedAtMs }));
    device.controls.deleteAsset('a');
    await pickAssets(device.addAsset({ id: 'a', recordedAtMs: recordedAtMs + 60_000 }));
    expect(await listClips()).toMatchObject([
      { localAssetId: null, localAvailability: 'missing' },
      { localAssetId: 'a', localAvailability: 'available' },
    ]);
  });
});

describe('a known fingerprint', () => {
  it('gives each existing asset its own clip', async () => {
    const { device, pickAssets, listClips } = await createImportFixture();
    await pickAssets(...[1, 2, 3].map(() => device.addAsset({ recordedAtMs })));
    expect((await listClips()).map((clip) => clip.fingerprint)).toEqual([
      't1773511200-d14-1080x1920',
      't1773511200-d14-1080x1920_2',
      't1773511200-d14-1080x1920_3',
    ]);
  });

  it('relinks the clip when the video has a new asset id', async () => {
    const { device, pickAssets, listClips } = await createImportFixture();
    await pickAssets(device.addAsset({ id: 'old', recordedAtMs }));
    device.controls.deleteAsset('old');
    expect(await pickAssets(device.addAsset({ id: 'new', recordedAtMs }))).toMatchObject(
      ONE_DUPLICATE,
    );
    expect(await listClips()).toMatchObject([{ localAssetId: 'new' }]);
  });

  it('replaces an app-owned copy with its asset once access is granted', async () => {
    const { device, pickAssets, importAllAssets, listFileKinds } = await createImportFixture({
      photoAccess: 'denied',
    });
    await pickAssets(device.addAsset({ recordedAtMs: null }));
    device.controls.setState({ photoAccess: 'full' });
    expect(await importAllAssets()).toMatchObject(ONE_DUPLICATE);
    expect(listFileKinds()).toEqual(['thumbnails']);
  });

  it('gives a copy to a clip whose asset is no longer accessible', async () => {
    const { device, pickAssets } = await createImportFixture();
    const assetId = device.addAsset({ recordedAtMs: null });
    await pickAssets(assetId);
    device.controls.setState({ photoAccess: 'denied' });
    expect(await pickAssets(assetId)).toMatchObject({ ...ONE_DUPLICATE, copiedBytes: 1_000_000 });
  });
});
