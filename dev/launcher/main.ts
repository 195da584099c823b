import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { findMissingPrerequisites } from './prerequisites';
import { DATABASE_URL, REPOSITORY_ROOT, runManagementCommand, runStack } from './stack';
import type { StackConfig } from './stack';

const config: StackConfig = {
  apiHost: process.env.DEV_API_HOST ?? 'localhost',
  apiPort: 8000,
  photoLibraryPort: 8082,
  databaseUrl: DATABASE_URL,
  redisKeyPrefix: 'liftreel-dev',
  dataDirectory: path.join(REPOSITORY_ROOT, '.data', 'dev'),
};

async function main(): Promise<void> {
  const missingPrerequisites = await findMissingPrerequisites();
  if (missingPrerequisites.length > 0) throw new Error(missingPrerequisites.join('\n'));

  mkdirSync(config.dataDirectory, { recursive: true });
  runManagementCommand(config, 'create_database');
  runManagementCommand(config, 'migrate --verbosity 0');
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  runManagementCommand(config, `seed_demo --time-zone ${timeZone}`);
  await runStack(config, [{ name: 'preview', command: 'expo start dev --web --port 8081' }]);
}

main().catch((error: unknown) => {
  // concurrently rejects with exit events, after the failed process has printed its own error.
  if (error instanceof Error) console.error(error.message);
  process.exitCode = 1;
});
