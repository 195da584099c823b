import { spawnSync } from 'node:child_process';
import { createConnection } from 'node:net';

import { DATABASE_URL, REDIS_URL } from './stack';

const PROGRAMS = ['uv', 'ffmpeg', 'ffprobe'];

const SERVERS = [
  { name: 'PostgreSQL', variable: 'DATABASE_URL', url: DATABASE_URL, defaultPort: 5432 },
  { name: 'Redis', variable: 'REDIS_URL', url: REDIS_URL, defaultPort: 6379 },
];

function isListening(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = createConnection({ host, port }, () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
  });
}

/** Returns one line for each prerequisite that is missing. */
export async function findMissingPrerequisites(): Promise<string[]> {
  const messages = PROGRAMS.filter((program) => spawnSync(program, ['--help']).error).map(
    (program) => `${program} is not installed, or not on PATH.`,
  );
  for (const { name, variable, url, defaultPort } of SERVERS) {
    const { hostname, port } = new URL(url);
    const portNumber = Number(port || defaultPort);
    // A URL without a hostname names a Unix socket.
    if (hostname && !(await isListening(hostname, portNumber))) {
      messages.push(
        `${name} is not running at ${hostname}:${portNumber}. Start it, or set ${variable}.`,
      );
    }
  }
  return messages;
}
