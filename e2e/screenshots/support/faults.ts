import type { Page, Route } from '@playwright/test';

import { API_URL } from '@/e2e/support/stackConfig';

export type FaultMode = 'none' | 'pending' | 'failing';
export type SetFaultMode = (mode: FaultMode) => Promise<void>;

/** Holds or fails the app's SELECT statements on their way to expo-sqlite's worker. */
export async function interceptDatabaseReads(phone: Page): Promise<SetFaultMode> {
  const setMode = await phone.evaluateHandle(() => {
    const missingTableName = 'injected_failure';
    const { postMessage } = Worker.prototype;
    const pendingReads: (() => void)[] = [];
    let mode = 'none';

    Worker.prototype.postMessage = function interceptMessage(message) {
      const isRead = message.type === 'prepare' && /^\s*(SELECT|WITH)/i.test(message.data.source);
      if (isRead && mode === 'pending') {
        pendingReads.push(() => this.postMessage(message));
        return;
      }
      if (isRead && mode === 'failing') message.data.source = `SELECT 1 FROM ${missingTableName}`;
      postMessage.call(this, message);
    };

    // The app reports each failed read, and the preview's crash reporter logs it.
    const logError = console.error;
    console.error = (...values) => {
      if (!values.join().includes(missingTableName)) logError(...values);
    };

    return (nextMode: string) => {
      mode = nextMode;
      pendingReads.splice(0).forEach((resumeRead) => resumeRead());
    };
  });
  return (mode) => setMode.evaluate((applyMode, nextMode) => applyMode(nextMode), mode);
}

/** Holds or fails the app's requests to the server, except those that sign in. */
export async function interceptRequests(phone: Page): Promise<SetFaultMode> {
  const pendingRoutes: Route[] = [];
  let mode: FaultMode = 'none';

  async function handleRoute(route: Route) {
    if (mode === 'pending') pendingRoutes.push(route);
    else await (mode === 'failing' ? route.abort() : route.fallback());
  }

  await phone.route(
    ({ origin, pathname }) => origin === API_URL && !pathname.startsWith('/auth/'),
    handleRoute,
  );
  return async (nextMode) => {
    mode = nextMode;
    await Promise.all(pendingRoutes.splice(0).map(handleRoute));
  };
}

/** Answers as the server does for an account over its quota, which fails an upload at once. */
export function rejectUploads(phone: Page) {
  const json = { code: 'quota_exceeded', message: 'Your cloud storage is full.' };
  return phone.route(/\/upload-url$/, (route) => route.fulfill({ status: 400, json }));
}
