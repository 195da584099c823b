import { range } from 'es-toolkit';

import { insertTestClip, insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { updateClips } from '@/src/db/repositories/clipRepository';

import { createImportFixture } from './support/importFixture';

const recordedAtMs = Date.parse('2026-03-14T18:00:00Z');

jest.useFakeTimers();

/** Starts the monitor on a library with one clip, whose asset id is `a`. */
async function startWithOneClip() {
  const fixture = await createImportFixture();
  await fixture.pickAssets(fixture.device.addAsset({ id: 'a', recordedAtMs }));
  const stopMonitor = fixture.service.start();
  await jest.runAllTimersAsync();

  async function readSettledClips() {
    await jest.runAllTimersAsync();
    expect(fixture.device.reportedErrors).toEqual([]);
    return fixture.listClips();
  }
  return { ...fixture, stopMonitor, readSettledClips };
}

describe('availability', () => {
  it('marks a clip missing when its asset is deleted', async () => {
    const { device, readSettledClips } = await startWithOneClip();
    device.controls.deleteAsset('a');
    expect(await readSettledClips()).toMatchObject([{ localAvailability: 'missing' }]);
  });

  it.each(['limited', 'denied'] as const)(
    'asks for access when it becomes %s',
    async (photoAccess) => {
      const { device, readSettledClips } = await startWithOneClip();
      device.controls.setState({ photoAccess });
      expect(await readSettledClips()).toMatchObject([{ localAvailability: 'accessRequired' }]);
    },
  );

  it('restores a clip when the limited selection includes its asset', async () => {
    const { device, readSettledClips } = await startWithOneClip();
    device.controls.setState({ photoAccess: 'limited' });
    await readSettledClips();
    device.controls.setState({ limitedAssetIds: ['a'] });
    expect(await readSettledClips()).toMatchObject([{ localAvailability: 'available' }]);
  });

  it('keeps a clip whose date was adjusted in Photos', async () => {
    const { device, readSettledClips } = await startWithOneClip();
    device.controls.deleteAsset('a');
    device.addAsset({ id: 'a', recordedAtMs: recordedAtMs + 3_600_000 });
    expect(await readSettledClips()).toMatchObject([{ localAvailability: 'available' }]);
  });

  it('unlinks a clip whose asset id now names another video', async () => {
    const { device, readSettledClips } = await startWithOneClip();
    device.controls.deleteAsset('a');
    device.addAsset({ id: 'a', recordedAtMs: recordedAtMs + 3_600_000, durationSec: 50 });
    expect(await readSettledClips()).toMatchObject([
      { localAssetId: null, localAvailability: 'missing' },
    ]);
  });

  it('changes nothing after it is stopped', async () => {
    const { device, stopMonitor, readSettledClips } = await startWithOneClip();
    stopMonitor();
    device.controls.deleteAsset('a');
    expect(await readSettledClips()).toMatchObject([{ localAvailability: 'available' }]);
  });
});

describe('an edit in Photos', () => {
  it.each([
    ['adopts a shorter duration', 9, 9],
    ['ignores a longer duration', 20, 14],
    ['ignores an unknown duration', 0, 14],
  ])('%s', async (_name, assetDurationSec, durationSec) => {
    const { device, readSettledClips } = await startWithOneClip();
    device.controls.deleteAsset('a');
    device.addAsset({ id: 'a', recordedAtMs, durationSec: assetDurationSec });
    expect(await readSettledClips()).toMatchObject([{ durationSec }]);
  });

  it.each([
    ['clears the trim of a local clip', 'none', null],
    ['keeps the trim of a clip in the cloud', 'backedUp', 8],
  ] as const)('%s', async (_name, cloudState, trimStartSec) => {
    const { device, database, readSettledClips } = await startWithOneClip();
    await insertTestClip(database, {
      localAssetId: 'b',
      recordedAt: '2026-03-14T19:00:00.000Z',
      fingerprint: 't1773514800-d12-1080x1920',
      trimStartSec: 8,
      trimEndSec: 11,
      cloudState,
    });
    device.addAsset({ id: 'b', recordedAtMs: 1_773_514_800_000, durationSec: 5 });
    expect((await readSettledClips())[1]).toMatchObject({ trimStartSec });
  });
});

describe('cost', () => {
  it('runs no query during launch', async () => {
    const { service, database } = await createImportFixture();
    const getAll = jest.spyOn(database, 'getAll');
    const stopMonitor = service.start();
    await jest.advanceTimersByTimeAsync(2999);
    stopMonitor();
    expect(getAll).not.toHaveBeenCalled();
  });

  it('checks 450 clips with three photo-library queries', async () => {
    const { service, database, device } = await createImportFixture();
    const clips = range(450).map((index) => ({
      localAssetId: device.addAsset({ recordedAtMs: recordedAtMs + index * 5000 }),
      recordedAt: new Date(recordedAtMs + index * 5000).toISOString(),
    }));
    await insertTestClips(database, clips);
    const findAssets = jest.spyOn(device.photoLibrary, 'findAssets');
    const getAsset = jest.spyOn(device.photoLibrary, 'getAsset');
    service.start();
    await jest.runAllTimersAsync();
    expect([findAssets.mock.calls.length, getAsset.mock.calls.length]).toEqual([3, 0]);
  });
});

describe('a clip that arrives by sync', () => {
  const syncedClip = {
    recordedAt: '2026-03-14T19:00:00.000Z',
    fingerprint: 't1773514800-d14-1080x1920',
    localAssetId: null,
    localAvailability: 'otherDevice' as const,
  };

  it('is linked to the asset with its fingerprint, and gets a thumbnail', async () => {
    const { device, database, readSettledClips } = await startWithOneClip();
    device.addAsset({ id: 'b', recordedAtMs: 1_773_514_800_400 });
    await readSettledClips();
    await insertTestClip(database, { ...syncedClip, id: 'synced' });
    expect((await readSettledClips())[1]).toMatchObject({
      localAssetId: 'b',
      localAvailability: 'available',
      thumbnailPath: 'accounts/user/thumbnails/synced-6000.jpg',
    });
  });

  it('is linked without decoding its asset when the server has a poster', async () => {
    const { device, database, readSettledClips } = await startWithOneClip();
    device.addAsset({ id: 'b', recordedAtMs: 1_773_514_800_000 });
    await insertTestClip(database, { ...syncedClip, cloudState: 'backedUp' });
    expect((await readSettledClips())[1]).toMatchObject({ localAssetId: 'b', thumbnailPath: null });
  });

  it('is not missing when no asset matches', async () => {
    const { database, readSettledClips } = await startWithOneClip();
    await insertTestClip(database, syncedClip);
    expect((await readSettledClips())[1]).toMatchObject({ localAvailability: 'otherDevice' });
  });

  it("does not take another clip's asset", async () => {
    const { device, database, readSettledClips } = await startWithOneClip();
    device.addAsset({ id: 'b', recordedAtMs: 1_773_514_800_000 });
    await insertTestClips(database, [
      syncedClip,
      { ...syncedClip, fingerprint: `${syncedClip.fingerprint}_2` },
    ]);
    expect((await readSettledClips()).filter((clip) => clip.localAssetId === 'b')).toHaveLength(1);
  });
});

it('replaces the thumbnail with the middle frame of a new trim', async () => {
  const { device, database, readSettledClips } = await startWithOneClip();
  const [clip] = await readSettledClips();
  await database.runTransaction((transaction) =>
    updateClips(transaction, [clip!.id], { trimStartSec: 8, trimEndSec: 12 }),
  );
  await readSettledClips();
  expect(device.controls.listStoredPaths().map(device.fileStorage.getUri)).toEqual([
    'fake://a/frame/10',
  ]);
});
