import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { clearVideoCacheAsync } from 'expo-video';

import type { FileStorage } from '@/src/device/fileStorage';
import { deleteIfExists, getStoredFile } from '@/src/device/phone/phoneFiles';

export const phoneFileStorage: FileStorage = {
  getUri: (path) => getStoredFile(path).uri,
  getAvailableBytes: () => Paths.availableDiskSpace,
  deleteFile: async (path) => deleteIfExists(getStoredFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
  async clearMediaCaches() {
    await Promise.all([Image.clearDiskCache(), clearVideoCacheAsync()]);
  },
};
