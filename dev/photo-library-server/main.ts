import cors from 'cors';
import express, { type Response } from 'express';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { MediaCatalog } from '@/dev/photo-library-server/mediaFile';
import { createMediaStore } from '@/dev/photo-library-server/mediaStore';

const SAMPLES_DIRECTORY = path.resolve(__dirname, '../samples');
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const port = Number(process.env.DEV_PHOTO_LIBRARY_PORT ?? 8082);
const videoDirectory = process.env.DEV_PHOTO_LIBRARY_DIRECTORY;
const cacheDirectory = path.resolve(process.env.DEV_DATA_DIRECTORY ?? '.data', 'photo-library');

mkdirSync(cacheDirectory, { recursive: true });
const mediaStore = createMediaStore(cacheDirectory);
const app = express();

function sendMedia(response: Response, filePath: string | null): void {
  if (filePath === null) response.status(422).send('The file is not a video');
  else response.sendFile(filePath, { dotfiles: 'allow', immutable: true, maxAge: '1y' });
}

// The server exposes a developer's own videos, so it refuses pages from other sites.
app.use((request, response, next) => {
  const origins = [`http://${request.host}`, request.get('Origin') ?? 'http://localhost'];
  if (origins.every((origin) => LOOPBACK_ORIGIN_PATTERN.test(origin))) next();
  else response.sendStatus(403);
});
app.use(cors());

app.param('fileId', (_request, response, next, fileId: string) => {
  if (/^[0-9a-f]+$/.test(fileId)) next();
  else response.sendStatus(404);
});

app.get('/health', (_request, response) => {
  response.sendStatus(204);
});

app.get('/catalog', async (_request, response: Response<MediaCatalog>) => {
  response.json({
    samples: await mediaStore.addDirectory(SAMPLES_DIRECTORY),
    directoryFiles: videoDirectory ? await mediaStore.addDirectory(videoDirectory) : [],
  });
});

app.post('/files', async (request, response) => {
  const fileName = String(request.query.fileName);
  const modifiedAtMs = Number(request.query.modifiedAtMs);
  response.json(await mediaStore.addUpload(request, { fileName, modifiedAtMs }));
});

app.get('/files/:fileId/original', async (request, response) => {
  sendMedia(response, await mediaStore.getOriginalPath(request.params.fileId));
});

app.get('/files/:fileId/playback', async (request, response) => {
  sendMedia(response.type('video/mp4'), await mediaStore.getPlaybackPath(request.params.fileId));
});

app.get('/files/:fileId/frame', async (request, response) => {
  const timeSec = Number(request.query.timeSec);
  sendMedia(response, await mediaStore.getFramePath(request.params.fileId, timeSec));
});

app.listen(port, '127.0.0.1', (error) => {
  if (error) throw error;
  console.log(`Photo library on http://127.0.0.1:${port}`);
});
