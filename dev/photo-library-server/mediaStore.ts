import { memoize } from 'es-toolkit';
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { readdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import {
  probeVideo,
  renderFrame,
  transcodeToH264,
  type VideoProbe,
} from '@/dev/photo-library-server/ffmpeg';
import type { MediaFile } from '@/dev/photo-library-server/mediaFile';

const VIDEO_FILE_PATTERN = /^[^.].*\.(mp4|m4v|mov|3gp|webm|mkv|avi|mts|m2ts)$/i;

type FileAttributes = Pick<MediaFile, 'fileName' | 'modifiedAtMs'>;

interface MediaRecord {
  filePath: string;
  probe: VideoProbe | null;
}

export interface MediaStore {
  addDirectory(directory: string): Promise<MediaFile[]>;
  addUpload(contents: Readable, attributes: FileAttributes): Promise<MediaFile>;
  getOriginalPath(fileId: string): Promise<string>;
  /** Returns null when the file is not a video, as does `getFramePath`. */
  getPlaybackPath(fileId: string): Promise<string | null>;
  getFramePath(fileId: string, timeSec: number): Promise<string | null>;
}

/** Keeps uploads, probe results, frames and transcodes in `cacheDirectory`, across restarts. */
export function createMediaStore(cacheDirectory: string): MediaStore {
  /** Runs `write` once per `fileName`, and exposes the file only when it is complete. */
  const getCachedPath = memoize(
    async (entry: { fileName: string; write(outputPath: string): Promise<void> }) => {
      const cachedPath = path.join(cacheDirectory, entry.fileName);
      if (!existsSync(cachedPath)) {
        const partialPath = path.join(cacheDirectory, `partial-${randomUUID()}-${entry.fileName}`);
        await entry.write(partialPath);
        await rename(partialPath, cachedPath);
      }
      return cachedPath;
    },
    { getCacheKey: (entry) => entry.fileName },
  );

  async function readRecord(fileId: string): Promise<MediaRecord> {
    return JSON.parse(await readFile(path.join(cacheDirectory, `${fileId}.json`), 'utf8'));
  }

  async function addFile(filePath: string, fileName = path.basename(filePath)): Promise<MediaFile> {
    const { size, mtimeMs } = await stat(filePath);
    const id = createHash('sha1').update(`${filePath}:${size}:${mtimeMs}`).digest('hex');
    await getCachedPath({
      fileName: `${id}.json`,
      async write(outputPath) {
        // Posters arrive here too, and a probe would delay each one.
        const probe = fileName.endsWith('.jpg') ? null : await probeVideo(filePath);
        await writeFile(outputPath, JSON.stringify({ filePath, probe }));
      },
    });
    const { probe } = await readRecord(id);
    return {
      id,
      fileName,
      sizeBytes: size,
      modifiedAtMs: Math.floor(mtimeMs),
      durationSec: probe?.durationSec ?? 0,
      width: probe?.width ?? 0,
      height: probe?.height ?? 0,
      recordedAtMs: probe?.recordedAtMs ?? null,
    };
  }

  return {
    async addDirectory(directory) {
      const fileNames = (await readdir(directory)).filter((name) => VIDEO_FILE_PATTERN.test(name));
      return Promise.all(fileNames.sort().map((name) => addFile(path.resolve(directory, name))));
    },
    async addUpload(contents, attributes) {
      const filePath = path.join(cacheDirectory, `upload-${randomUUID()}`);
      await pipeline(contents, createWriteStream(filePath));
      return { ...(await addFile(filePath, attributes.fileName)), ...attributes };
    },
    getOriginalPath: async (fileId) => (await readRecord(fileId)).filePath,
    async getPlaybackPath(fileId) {
      const { filePath, probe } = await readRecord(fileId);
      if (!probe) return null;
      if (probe.isPlayableInBrowser) return filePath;
      return getCachedPath({
        fileName: `${fileId}.mp4`,
        write: (outputPath) => transcodeToH264({ filePath, probe }, outputPath),
      });
    },
    async getFramePath(fileId, timeSec) {
      const { filePath, probe } = await readRecord(fileId);
      if (!probe) return null;
      return getCachedPath({
        fileName: `${fileId}-${Math.round(timeSec * 1000)}.jpg`,
        write: (outputPath) => renderFrame({ filePath, probe, timeSec }, outputPath),
      });
    },
  };
}
