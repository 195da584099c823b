import { round } from 'es-toolkit';

const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
/** Binary multiples, so that the 200 GiB quota reads "200 GB". */
const UNIT_RATIO = 1024;

/** "512 B", "48 MB" or "2.4 GB": one decimal below 10, none from 10 on. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= UNIT_RATIO && unitIndex < UNITS.length - 1) {
    value /= UNIT_RATIO;
    unitIndex += 1;
  }
  return `${round(value, value < 10 ? 1 : 0)} ${UNITS[unitIndex]}`;
}
