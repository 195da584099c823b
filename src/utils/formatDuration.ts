function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "0:14", "12:05" or "1:02:03", rounded to the nearest second. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "0:03.20", rounded to the nearest hundredth of a second. */
export function formatPreciseDuration(durationSec: number): string {
  const hundredths = Math.max(0, Math.round(durationSec * 100));
  return `${formatDuration(Math.floor(hundredths / 100))}.${padToTwoDigits(hundredths % 100)}`;
}
