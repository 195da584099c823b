import Bugsnag, { type Event } from '@bugsnag/expo';
import { noop, pick } from 'es-toolkit';

import type { CrashReporter } from '@/src/device/crashReporter';

/** Signed URLs and asset ids, JSON Web Tokens, and coordinates. */
const SENSITIVE_TEXT_PATTERN = /\w+:\/\/\S+|eyJ[\w.-]+|-?\d{1,3}\.\d{4,}/g;

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(SENSITIVE_TEXT_PATTERN, '[redacted]');
  }
  event.device = pick(event.device, ['manufacturer', 'model', 'osName', 'osVersion']);
}

/** Without `apiKey`, nothing leaves the phone and errors go to the console. */
export function createPhoneCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { setUserId: noop, setEnabled: noop, reportError: console.error };

  let currentUserId: string | null = null;
  let isReportingEnabled = true;
  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs hold full request URLs and console output.
    enabledBreadcrumbTypes: [],
    onError(event) {
      redactEvent(event);
      // Bugsnag would otherwise identify a signed-out user by a device id.
      event.setUser(currentUserId ?? undefined);
      return isReportingEnabled;
    },
  });

  return {
    setUserId(userId) {
      currentUserId = userId;
    },
    setEnabled(isEnabled) {
      isReportingEnabled = isEnabled;
    },
    // Bugsnag would attach any other value to the report as metadata.
    reportError: (error) =>
      client.notify(
        error instanceof Error ? error : new Error(`Thrown value of type ${typeof error}`),
      ),
  };
}
