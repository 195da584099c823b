import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import { groupAssetsByDay, loadAssetPage } from '@/src/services/import/assetDays';

function createPhotoLibrary(recordingTimes: (string | null)[]) {
  const device = createFakeDevice();
  for (const time of recordingTimes) {
    device.addAsset({ recordedAtMs: time === null ? null : Date.parse(time) });
  }
  return device.photoLibrary;
}

it('groups by session, with each day in workout order and undated videos last', async () => {
  const times = [null, '2026-03-14T18:00', '2026-03-15T01:00', '2026-03-16T09:00'];
  const { assets } = await loadAssetPage(createPhotoLibrary(times), 0);
  expect(groupAssetsByDay(assets, new Set(['asset-3']))).toMatchObject([
    { sessionDate: '2026-03-16', assets: [{ id: 'asset-4', isImported: false }] },
    { sessionDate: '2026-03-14', assets: [{ id: 'asset-2' }, { id: 'asset-3', isImported: true }] },
    { sessionDate: null, assets: [{ id: 'asset-1' }] },
  ]);
});

it.each([250, 350])('ends a page after a whole day of %i videos', async (videoCount) => {
  const photoLibrary = createPhotoLibrary([
    ...Array(videoCount).fill('2026-03-16T09:00'),
    ...Array(400).fill('2026-03-14T18:00'),
  ]);
  const { assets, nextOffset } = await loadAssetPage(photoLibrary, 0);
  expect([assets.length, nextOffset]).toEqual([videoCount, videoCount]);
});
