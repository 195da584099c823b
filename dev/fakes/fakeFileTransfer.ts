import type { FileTransfer } from '@/src/device/fileTransfer';
import { getVideoContentType } from '@/src/utils/videoFileType';

import { getVideoFile } from '@/dev/fakes/fakeAssets';
import { writeStoredFile } from '@/dev/fakes/fakeFileStorage';
import type { PhoneBackend } from '@/dev/fakes/phoneBackend';

export function createFakeFileTransfer(backend: PhoneBackend): FileTransfer {
  function assertStorageReachable(): void {
    const { network, isStorageReachable } = backend.store.getState();
    if (network === 'offline' || !isStorageReachable) {
      throw new Error('Connection to the object store failed');
    }
  }

  return {
    async stageVideo(video) {
      const file = getVideoFile(backend, video);
      return {
        sizeBytes: file.sizeBytes,
        contentType: getVideoContentType(file.fileName),
        async upload(request) {
          assertStorageReachable();
          return backend.uploadFile(file, request);
        },
        // As on Android, the upload reads the source directly and there is no staging file.
        release: () => Promise.resolve(),
      };
    },
    async downloadFile(request) {
      assertStorageReachable();
      const file = await backend.downloadFile(request);
      writeStoredFile(backend, request.destinationPath, {
        uri: backend.getOriginalUri(file),
        file,
      });
    },
  };
}
