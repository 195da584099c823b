import { createFakeDevice, type FakeDevice } from '@/dev/fakes/createFakeDevice';
import { extractFrame, getFrameTimes } from '@/src/services/playback/filmstrip';
import type { LibraryOrigin } from '@/src/types/playback';

import { buildOrigin, CLOUD_ORIGIN } from './support/playbackFixtures';

const playUrls = { getUrl: async () => ({ url: 'https://store.test/clip', expiresAtMs: 0 }) };

function extractTestFrame(
  device: FakeDevice,
  origin: LibraryOrigin,
  signal = new AbortController().signal,
) {
  const clip = { id: 'clip', ...origin };
  return extractFrame({ device, playUrls }, { clip, timeSec: 3, signal });
}

it('spaces eight frames evenly', () => {
  expect(getFrameTimes(16)).toEqual([1, 3, 5, 7, 9, 11, 13, 15]);
});

it('extracts a frame of the local video', async () => {
  const device = createFakeDevice();
  const origin = buildOrigin({ localAssetId: device.addAsset() });
  expect(await extractTestFrame(device, origin)).toBe('fake://asset-1/frame/3');
});

it('extracts a frame of the stream when there is no local video', async () => {
  const device = createFakeDevice();
  const createThumbnail = jest.spyOn(device.photoLibrary, 'createThumbnail');
  await extractTestFrame(device, CLOUD_ORIGIN);
  expect(createThumbnail.mock.calls[0]![0].video).toEqual({
    kind: 'remote',
    url: 'https://store.test/clip',
  });
});

it('returns null for a video in iCloud while offline', async () => {
  const device = createFakeDevice({ network: 'offline' });
  const origin = buildOrigin({ localAssetId: device.addAsset({ isInCloud: true }) });
  expect(await extractTestFrame(device, origin)).toBeNull();
});

it('skips a frame that is aborted while it is queued', async () => {
  const device = createFakeDevice();
  const controller = new AbortController();
  const origin = buildOrigin({ localAssetId: device.addAsset() });
  const extraction = extractTestFrame(device, origin, controller.signal);
  controller.abort();
  await extraction;
  expect(device.controls.listStoredPaths()).toEqual([]);
});
