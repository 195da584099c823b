import path from 'node:path';

import { DATABASE_URL, REPOSITORY_ROOT } from '@/dev/launcher/stack';
import type { StackConfig } from '@/dev/launcher/stack';

/** The stack uses this port and the next two. It also names the database and the Redis keys. */
const BASE_PORT = Number(process.env.E2E_PORT ?? 8100);

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += `_e2e_${BASE_PORT}`;

export const stackConfig: StackConfig = {
  apiHost: 'localhost',
  apiPort: BASE_PORT,
  photoLibraryPort: BASE_PORT + 2,
  databaseUrl: databaseUrl.href,
  redisKeyPrefix: `liftreel-e2e-${BASE_PORT}`,
  dataDirectory: path.join(REPOSITORY_ROOT, '.data', `e2e-${BASE_PORT}`),
};

export const PREVIEW_PORT = BASE_PORT + 1;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://localhost:${stackConfig.apiPort}`;
export const PHOTO_LIBRARY_URL = `http://localhost:${stackConfig.photoLibraryPort}`;
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev', 'dist');
