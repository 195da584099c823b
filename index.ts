import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createPhoneAdapters } from '@/src/device/phone/createPhoneAdapters';
import { defineBackgroundTask } from '@/src/device/phone/phoneBackgroundTask';
import { runBackgroundTask } from '@/src/services/backgroundTask';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import { createServiceContainer } from '@/src/services/serviceContainer';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '');
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built');
}

const device = createPhoneAdapters({
  serverUrl,
  bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
});
const container = createServiceContainer({ device, serverUrl });

defineBackgroundTask(
  (signal) => runBackgroundTask(container, signal),
  (error) => reportUnexpectedError(device.crashReporter, error),
);
registerRootComponent(() => createElement(App, { container }));
