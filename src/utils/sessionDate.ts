import { format, subDays } from 'date-fns';

/** A recording before this wall-clock hour belongs to the previous day's session. */
const SESSION_START_HOUR = 4;

/**
 * Returns the session of `recordedAt` as `yyyy-MM-dd`, in the device's current time zone. It reads
 * the wall-clock hour: subtracting four elapsed hours is wrong on days when daylight saving changes.
 */
export function computeSessionDate(recordedAt: Date): string {
  const isBeforeSessionStart = recordedAt.getHours() < SESSION_START_HOUR;
  return format(isBeforeSessionStart ? subDays(recordedAt, 1) : recordedAt, 'yyyy-MM-dd');
}
