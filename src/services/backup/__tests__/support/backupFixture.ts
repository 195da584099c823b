import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice, type FakeDevice } from '@/dev/fakes/createFakeDevice';
import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { findClipById } from '@/src/db/repositories/clipRepository';
import type { UploadRequest } from '@/src/device/fileTransfer';
import { createServiceContainer, type ServiceContainer } from '@/src/services/serviceContainer';
import type { NewClip } from '@/src/types/library';

import { FakeBackupServer } from './FakeBackupServer';

jest.mock('@/src/db/accountDatabase', () => ({
  openAccountDatabase: jest
    .requireActual('es-toolkit')
    .memoize(jest.requireActual('@/src/db/__tests__/support/testDatabase').createTestDatabase),
}));

/** How the object store treats a PUT. `hang` accepts the connection and never answers. */
export type StoreBehavior = 'accept' | 'refuse' | 'hang';

interface RecordedUpload extends UploadRequest {
  startedAtMs: number;
  dropConnection(): void;
}

/** Behaves as iOS does: each staged video is a temporary file until it is released. */
function mockFileTransfer(device: FakeDevice, server: FakeBackupServer) {
  const store = {
    uploads: [] as RecordedUpload[],
    stagedFileCount: 0,
    getBehavior: jest.fn((): StoreBehavior => 'accept'),
  };
  const uploadVideo = (request: UploadRequest) =>
    new Promise<{ status: number }>((resolve, reject) => {
      const dropConnection = () => reject(new Error('Connection closed'));
      store.uploads.push({ ...request, startedAtMs: Date.now(), dropConnection });
      request.signal.addEventListener('abort', dropConnection);
      const behavior = store.getBehavior();
      if (behavior === 'refuse') dropConnection();
      if (behavior !== 'accept') return;
      server.storedClipIds.add(request.url);
      resolve({ status: 200 });
    });
  jest.spyOn(device.fileTransfer, 'stageVideo').mockImplementation(async () => {
    store.stagedFileCount += 1;
    const release = async () => void (store.stagedFileCount -= 1);
    return { sizeBytes: 1000, contentType: 'video/mp4', upload: uploadVideo, release };
  });
  return store;
}

export async function signIn(container: ServiceContainer, server: FakeBackupServer) {
  globalThis.fetch = (request) => server.handleRequest(request as Request);
  const { auth } = await container.loadAppServices();
  await auth.signIn({ email: server.profile.email, password: 'heavy-triple-140' });
  const services = await container.loadAccountServices({ ...server.profile });
  services.preferencesStore.setState({ uploadConsent: 'granted' });
  return services;
}

/** A signed-in phone on Wi-Fi that has consented to upload. No service is started. */
export async function createBackupFixture(server = new FakeBackupServer()) {
  await AsyncStorage.clear();
  const device = createFakeDevice();
  const container = createServiceContainer({ device, serverUrl: 'https://api.liftreel.test' });
  const services = await signIn(container, server);
  return {
    server,
    device,
    container,
    services,
    store: mockFileTransfer(device, server),
    addClip: async (fields?: Partial<NewClip>) =>
      (await insertTestClip(services.database, fields)).id,
    getClip: (clipId: string) => findClipById(services.database, clipId),
  };
}

export function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}
