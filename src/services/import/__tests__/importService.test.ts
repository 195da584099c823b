import { buildMovieFile, buildMovieHeader } from '@/src/utils/__tests__/support/movieFile';
import { setTimeZone } from '@/src/utils/__tests__/support/timeZone';
import { formatFullDate } from '@/src/utils/formatDate';

import { createImportFixture } from './support/importFixture';

jest.useFakeTimers({ now: new Date('2026-04-01T12:00:00Z') });
beforeEach(() => setTimeZone('UTC'));

describe('dates', () => {
  it('keeps the session and its heading when the time zone changes after import', async () => {
    const { device, pickAssets, listClips } = await createImportFixture();
    const assetId = device.addAsset({ recordedAtMs: Date.parse('2026-03-15T04:47:00Z') });
    setTimeZone('America/Los_Angeles');
    await pickAssets(assetId);
    setTimeZone('Asia/Tokyo');
    await pickAssets(assetId);
    const headings = (await listClips()).map((clip) => formatFullDate(clip.sessionDate));
    expect(headings).toEqual(['Saturday 14 March 2026']);
  });

  it.each([null, 0, Date.UTC(1904, 0, 1)])(
    'estimates the creation time %p by the modification time',
    async (recordedAtMs) => {
      const { device, pickAssets, listClips } = await createImportFixture();
      await pickAssets(
        device.addAsset({ recordedAtMs, modifiedAtMs: Date.parse('2026-02-03T10:00Z') }),
      );
      expect(await listClips()).toMatchObject([
        { sessionDate: '2026-02-03', isDateEstimated: true },
      ]);
    },
  );

  it('uses the import time when a video has no time at all', async () => {
    const { device, pickAssets, listClips } = await createImportFixture();
    await pickAssets(device.addAsset({ recordedAtMs: null, modifiedAtMs: 0 }));
    expect(await listClips()).toMatchObject([{ sessionDate: '2026-04-01', isDateEstimated: true }]);
  });

  it('reads the recording time from the container when access is denied', async () => {
    const { device, pickAssets, listClips } = await createImportFixture({ photoAccess: 'denied' });
    await pickAssets(
      device.addAsset({ bytes: buildMovieFile(buildMovieHeader('2025-06-07T18:00Z')) }),
    );
    expect(await listClips()).toMatchObject([
      { sessionDate: '2025-06-07', isDateEstimated: false },
    ]);
  });

  it('lists the imported clips in recording order', async () => {
    const { device, importAllAssets, listClips } = await createImportFixture();
    device.addAsset();
    device.addAsset();
    const { importedClipIds } = await importAllAssets();
    const [newerClip, olderClip] = await listClips();
    expect(importedClipIds).toEqual([olderClip!.id, newerClip!.id]);
  });
});

describe('storage', () => {
  it('references an asset that resolves, and keeps no copy', async () => {
    const { device, pickAssets, listClips, listFileKinds } = await createImportFixture();
    await pickAssets(device.addAsset());
    expect(await listClips()).toMatchObject([{ localAssetId: 'asset-1', localFilePath: null }]);
    expect(listFileKinds()).toEqual(['thumbnails']);
  });

  it('requests undetermined access before it opens the picker', async () => {
    const { device, pickAssets } = await createImportFixture({ photoAccess: 'undetermined' });
    expect(await pickAssets(device.addAsset())).toMatchObject({ copiedBytes: 0 });
  });

  it.each(['denied', 'limited'] as const)('keeps a copy under %s access', async (photoAccess) => {
    const { device, pickAssets, listFileKinds } = await createImportFixture({ photoAccess });
    expect(await pickAssets(device.addAsset())).toMatchObject({ copiedBytes: 1_000_000 });
    expect(listFileKinds()).toEqual(['thumbnails', 'videos']);
  });
});

it("notifies the database's subscribers once for a quick batch", async () => {
  const { device, database, pickAssets } = await createImportFixture();
  const listener = jest.fn();
  database.subscribe(listener);
  await pickAssets(device.addAsset(), device.addAsset(), device.addAsset());
  expect(listener).toHaveBeenCalledTimes(1);
});

describe('failures', () => {
  it('imports 11 of 12 videos when one is in iCloud and the phone is offline', async () => {
    const { device, importAllAssets } = await createImportFixture({ network: 'offline' });
    for (let index = 0; index < 12; index += 1) device.addAsset({ isInCloud: index === 5 });
    const { importedClipIds, failedCount } = await importAllAssets();
    expect([importedClipIds.length, failedCount]).toEqual([11, 1]);
  });

  it('reports a selection that the system picker rejects', async () => {
    const { device, pickAssets } = await createImportFixture({ network: 'offline' });
    const result = await pickAssets(device.addAsset(), device.addAsset({ isInCloud: true }));
    expect(result).toMatchObject({ interruption: 'pickerFailed' });
  });

  it('leaves no file of an undecodable video', async () => {
    const { device, pickAssets, listFileKinds } = await createImportFixture({
      photoAccess: 'denied',
    });
    expect(await pickAssets(device.addAsset({ width: 0 }))).toMatchObject({ failedCount: 1 });
    expect(listFileKinds()).toEqual([]);
  });

  it('stops at a full disk and keeps the finished clips', async () => {
    const { device, service, pickAssets, listClips, listFileKinds } = await createImportFixture();
    service.store.subscribe(({ progress }) => {
      if (progress?.completedCount === 1) device.controls.setState({ isDiskFull: true });
    });
    const result = await pickAssets(device.addAsset(), device.addAsset(), device.addAsset());
    expect(result).toMatchObject({ interruption: 'storageFull', failedCount: 0 });
    expect(await listClips()).toHaveLength(1);
    expect(listFileKinds()).toEqual(['thumbnails']);
  });

  it('leaves no half-imported clip when the database write fills the disk', async () => {
    const { device, database, pickAssets, listFileKinds } = await createImportFixture({
      photoAccess: 'denied',
    });
    jest.spyOn(database, 'runTransaction').mockImplementation(async () => {
      device.controls.setState({ isDiskFull: true });
      throw new Error('database or disk is full');
    });
    expect(await pickAssets(device.addAsset())).toMatchObject({ interruption: 'storageFull' });
    expect(listFileKinds()).toEqual([]);
  });
});

describe('canceling', () => {
  it('has no result when the picker is dismissed', async () => {
    const { service } = await createImportFixture();
    expect(await service.importFromPicker()).toBeNull();
  });

  it("finishes the current video and deletes the other videos' copies", async () => {
    const { device, service, pickAssets, listFileKinds } = await createImportFixture();
    service.store.subscribe(({ progress }) => progress && service.cancel());
    const result = await pickAssets(device.addAsset(), device.addAsset(), device.addAsset());
    expect(result).toMatchObject({ interruption: 'canceled' });
    expect(listFileKinds()).toEqual(['thumbnails']);
  });

  it('imports nothing when canceled while the picker copies the videos', async () => {
    const { device, service, pickAssets, listFileKinds } = await createImportFixture();
    service.store.subscribe(({ isPicking }) => isPicking && service.cancel());
    await pickAssets(device.addAsset());
    expect(listFileKinds()).toEqual([]);
  });

  it('does not affect the next import', async () => {
    const { device, service, pickAssets } = await createImportFixture();
    service.cancel();
    expect(await pickAssets(device.addAsset())).toMatchObject({ interruption: null });
  });
});
