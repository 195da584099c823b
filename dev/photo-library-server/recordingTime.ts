import { isValid, parseISO } from 'date-fns';
import { open } from 'node:fs/promises';

const AVCHD_HEADER_BYTES = 64 * 1024;
/** In hexadecimal: "MDPM", other entries, tag 0x18 (zone, year, month), tag 0x19 (day, time). */
const AVCHD_DATE_PATTERN = /4d44504d(?:..){1,60}?18(..)(\d{4})(\d\d)19(\d\d)(\d\d)(\d\d)(\d\d)/;

/** Reads ffprobe's format tags. Apple's tag survives an export, which resets `creation_time`. */
export function parseTaggedRecordingTime(tags: Record<string, string>): number | null {
  const text = tags['com.apple.quicktime.creationdate'] ?? tags.creation_time ?? tags.date;
  if (text === undefined) return null;
  // Midnight would count toward the previous day's session.
  const date = parseISO(/^\d{4}-\d\d-\d\d$/.test(text) ? `${text}T12:00` : text);
  return isValid(date) ? date.getTime() : null;
}

/** AVCHD cameras store the time inside the H.264 stream, which ffprobe does not report. */
export async function readAvchdRecordingTime(filePath: string): Promise<number | null> {
  const handle = await open(filePath);
  const { buffer } = await handle
    .read({ buffer: Buffer.alloc(AVCHD_HEADER_BYTES) })
    .finally(() => handle.close());
  const match = AVCHD_DATE_PATTERN.exec(buffer.toString('hex'));
  if (!match) return null;

  const [, zoneHex = '', year, month, day, hour, minute, second] = match;
  const zone = parseInt(zoneHex, 16);
  const offsetMinutes = (zone & 0x1f) * 30 * (zone & 0x20 ? -1 : 1);
  const wallClockMs = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
  return wallClockMs - offsetMinutes * 60_000;
}
