import fc from 'fast-check';

import { readContainerRecordingTime } from '@/src/utils/containerRecordingTime';

import {
  buildAppleMetadata,
  buildBox,
  buildMovieFile,
  buildMovieHeader,
} from './support/movieFile';

const HEADER_TIME = '2024-02-02T08:09:57Z';
const exportedMovie = buildMovieFile(
  buildMovieHeader(HEADER_TIME),
  buildAppleMetadata({ make: 'Apple', creationdate: '2019-02-12T15:27:12+0800' }),
);

function readTime(file: Uint8Array) {
  const read = async (offset: number, count: number) => file.subarray(offset, offset + count);
  return readContainerRecordingTime(read, file.length);
}

it("prefers Apple's creation date to the time of export", async () => {
  expect(await readTime(exportedMovie)).toBe(Date.parse('2019-02-12T07:27:12Z'));
});

it.each([false, true])('reads the movie header with is64Bit=%p', async (is64Bit) => {
  const file = buildMovieFile(buildMovieHeader(HEADER_TIME, { is64Bit }));
  expect(await readTime(file)).toBe(1_706_861_397_000);
});

it('uses the movie header when the creation date is malformed', async () => {
  const metadata = buildAppleMetadata({ creationdate: 'unknown' });
  expect(await readTime(buildMovieFile(buildMovieHeader(HEADER_TIME), metadata))).toBe(
    1_706_861_397_000,
  );
});

it('skips media data with a 64-bit size', async () => {
  const mediaData = Buffer.from('000000016d6461740000000000000014ffffffff', 'hex');
  const file = Buffer.concat([mediaData, buildBox('moov', buildMovieHeader(HEADER_TIME))]);
  expect(await readTime(file)).toBe(1_706_861_397_000);
});

it.each([
  ['a creation time of 0', buildMovieFile(buildMovieHeader(null))],
  ['an empty file', Buffer.alloc(0)],
  ['a truncated file', exportedMovie.subarray(0, 100_050)],
  ['a text file', Buffer.from('This is not a video at all.')],
])('finds no time in %s', async (_name, file) => {
  expect(await readTime(file)).toBeNull();
});

it('does not read the media data', async () => {
  let readByteCount = 0;
  await readContainerRecordingTime(async (offset, count) => {
    readByteCount += count;
    return exportedMovie.subarray(offset, offset + count);
  }, exportedMovie.length);
  expect(readByteCount).toBeLessThan(1000);
});

it('never rejects for a corrupted movie box', async () => {
  const offsets = fc.integer({ min: 100_020, max: exportedMovie.length - 1 });
  const property = fc.asyncProperty(offsets, fc.nat(255), async (offset, byte) => {
    const file = Buffer.from(exportedMovie).fill(byte, offset, offset + 1);
    await expect(readTime(file)).resolves.not.toBeNaN();
  });
  await fc.assert(property, { seed: 20260314, numRuns: 300 });
});
