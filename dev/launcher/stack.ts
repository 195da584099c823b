import { concurrently } from 'concurrently';
import { execSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/liftreel';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

const UV_RUN = 'uv run --directory server';
const API = `${UV_RUN} uvicorn config.asgi:application --lifespan off --no-access-log`;
const WORKER = `${UV_RUN} celery --quiet -A config worker --concurrency 2 --without-mingle`;

/** Everything that must differ between two stacks that run on one machine. */
export interface StackConfig {
  apiHost: string;
  apiPort: number;
  photoLibraryPort: number;
  databaseUrl: string;
  redisKeyPrefix: string;
  dataDirectory: string;
}

export interface StackProcess {
  name: string;
  command: string;
}

function buildEnvironment(config: StackConfig): NodeJS.ProcessEnv {
  const apiUrl = `http://${config.apiHost}:${config.apiPort}`;
  return {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: config.databaseUrl,
    REDIS_URL,
    REDIS_KEY_PREFIX: config.redisKeyPrefix,
    DEV_API_URL: apiUrl,
    DEV_DATA_DIRECTORY: config.dataDirectory,
    DEV_PHOTO_LIBRARY_PORT: String(config.photoLibraryPort),
    EXPO_PUBLIC_SERVER_URL: apiUrl,
    PYTHONUNBUFFERED: '1',
  };
}

export function runManagementCommand(config: StackConfig, command: string): void {
  execSync(`${UV_RUN} manage.py ${command}`, {
    cwd: REPOSITORY_ROOT,
    env: buildEnvironment(config),
    stdio: 'inherit',
  });
}

/** Runs the server's processes and `extraProcesses` until one exits, then stops the others. */
export async function runStack(config: StackConfig, extraProcesses: StackProcess[]): Promise<void> {
  const schedulePath = path.join(config.dataDirectory, 'celerybeat-schedule');
  const processes: StackProcess[] = [
    { name: 'api', command: `${API} --host ${config.apiHost} --port ${config.apiPort}` },
    { name: 'worker', command: `${WORKER} -Q default -n default --beat -s "${schedulePath}"` },
    { name: 'media', command: `${WORKER} -Q media -n media` },
    { name: 'photos', command: 'tsx dev/photo-library-server/main.ts' },
    ...extraProcesses,
  ];
  const env = buildEnvironment(config);
  await concurrently(
    processes.map((stackProcess) => ({ ...stackProcess, env })),
    { cwd: REPOSITORY_ROOT, killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  ).result;
}
