import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError, VideoUnavailableError } from '@/src/device/errors';
import { isStorageFull } from '@/src/device/fileStorage';
import { getTemporaryPath, TEMPORARY_DIRECTORY } from '@/src/device/storagePaths';

export function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

/** Returns the file at `path`, after creating its directory. */
export function prepareStoredFile(path: string): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function prepareTemporaryFile(fileExtension: string): File {
  return prepareStoredFile(getTemporaryPath(randomUUID() + fileExtension));
}

export function moveToStorage(uri: string, destinationPath: string): Promise<void> {
  return new File(uri).move(prepareStoredFile(destinationPath), { overwrite: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The directory into which expo-image-picker copies every picked video. */
export function getPickerDirectory(): Directory {
  return new Directory(Paths.cache, 'ImagePicker');
}

/** Removes the video copies that a killed process left behind. Call it before any transfer starts. */
export function deleteTemporaryFiles(): void {
  deleteIfExists(new Directory(Paths.document, TEMPORARY_DIRECTORY));
  deleteIfExists(getPickerDirectory());
}

/**
 * The native modules have no error code for a full disk, so the free space decides. Call it before
 * deleting a partial file, which frees that space.
 */
export function detectStorageFull(cause: unknown): StorageFullError | null {
  const availableBytes = Paths.availableDiskSpace;
  if (!isStorageFull(availableBytes)) return null;
  return new StorageFullError(`Write failed with availableBytes=${availableBytes}`, { cause });
}

/** Converts a native failure to read or copy a video into one of the adapters' errors. */
export function toVideoError(cause: unknown): Error {
  if (cause instanceof StorageFullError || cause instanceof VideoUnavailableError) return cause;
  return detectStorageFull(cause) ?? new VideoUnavailableError('Cannot read the video', { cause });
}
