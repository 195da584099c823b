import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`, and only the original changes the time zone.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the device's time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

afterEach(() => setTimeZone(originalTimeZone));
