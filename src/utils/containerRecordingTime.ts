import { parseISO } from 'date-fns';

export type ByteReader = (offset: number, byteCount: number) => Promise<Uint8Array>;

/** The payload of an MP4 or QuickTime box, as file offsets. */
interface Box {
  type: string;
  start: number;
  end: number;
}

const CREATION_DATE_KEY = 'com.apple.quicktime.creationdate';
const QUICKTIME_EPOCH_MS = Date.UTC(1904, 0, 1);
/** These limits bound the work that a corrupt file can cause. */
const MAX_CHILD_COUNT = 128;
const MAX_PAYLOAD_BYTES = 64;

function decodeUnsigned(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function decodeAscii(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Reads headers only, so its cost does not depend on the size of the video. */
async function listBoxes(read: ByteReader, start: number, end: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let offset = start; offset + 8 <= end && boxes.length < MAX_CHILD_COUNT;) {
    const header = await read(offset, 16);
    // A size of 1 announces a 64-bit size, and 0 means "to the end".
    const shortSize = decodeUnsigned(header.subarray(0, 4)) || end - offset;
    const headerSize = shortSize === 1 ? 16 : 8;
    const size = shortSize === 1 ? decodeUnsigned(header.subarray(8, 16)) : shortSize;
    if (size < headerSize || offset + size > end) break;
    const type = decodeAscii(header.subarray(4, 8));
    boxes.push({ type, start: offset + headerSize, end: offset + size });
    offset += size;
  }
  return boxes;
}

async function findBox(read: ByteReader, parent: Box, type: string): Promise<Box | undefined> {
  return (await listBoxes(read, parent.start, parent.end)).find((box) => box.type === type);
}

function readPayload(read: ByteReader, box: Box): Promise<Uint8Array> {
  return read(box.start, Math.min(box.end - box.start, MAX_PAYLOAD_BYTES));
}

/** The `keys` box lists names; the `ilst` box holds one item per name, typed by its 1-based index. */
async function findMetadataItem(
  read: ByteReader,
  meta: Box,
  key: string,
): Promise<Box | undefined> {
  const keys = await findBox(read, meta, 'keys');
  const items = await findBox(read, meta, 'ilst');
  if (!keys || !items) return undefined;

  // The entries follow a 4-byte version and a 4-byte count.
  const entries = await listBoxes(read, keys.start + 8, keys.end);
  for (const [index, entry] of entries.entries()) {
    if (decodeAscii(await readPayload(read, entry)) === key) {
      return findBox(read, items, String.fromCharCode(0, 0, 0, index + 1));
    }
  }
  return undefined;
}

async function readQuickTimeCreationDate(read: ByteReader, movie: Box): Promise<number | null> {
  const meta = await findBox(read, movie, 'meta');
  const item = meta && (await findMetadataItem(read, meta, CREATION_DATE_KEY));
  const data = item && (await findBox(read, item, 'data'));
  if (!data) return null;
  // The text follows a 4-byte type and a 4-byte locale.
  const timeMs = parseISO(decodeAscii((await readPayload(read, data)).subarray(8))).getTime();
  return Number.isNaN(timeMs) ? null : timeMs;
}

async function readMovieHeaderTime(read: ByteReader, movie: Box): Promise<number | null> {
  const header = await findBox(read, movie, 'mvhd');
  if (!header) return null;
  const payload = await readPayload(read, header);
  const is64Bit = payload[0] === 1;
  const seconds = decodeUnsigned(payload.subarray(4, is64Bit ? 12 : 8));
  return seconds === 0 ? null : QUICKTIME_EPOCH_MS + seconds * 1000;
}

/**
 * Returns the recording time in an MP4 or QuickTime file, in milliseconds since the Unix epoch.
 * Apple's creation date comes first, because exporting a video resets the movie header's time.
 */
export async function readContainerRecordingTime(
  read: ByteReader,
  sizeBytes: number,
): Promise<number | null> {
  const movie = await findBox(read, { type: 'file', start: 0, end: sizeBytes }, 'moov');
  if (!movie) return null;
  return (await readQuickTimeCreationDate(read, movie)) ?? readMovieHeaderTime(read, movie);
}
