import type { DeviceAdapters } from '@/src/device/adapters';
import type { NotificationResponse } from '@/src/device/notifications';

import { createFakeFileStorage } from '@/dev/fakes/fakeFileStorage';
import { createFakeFileTransfer } from '@/dev/fakes/fakeFileTransfer';
import { createFakeLocation } from '@/dev/fakes/fakeLocation';
import { createFakeMotion } from '@/dev/fakes/fakeMotion';
import { createFakeNetwork } from '@/dev/fakes/fakeNetwork';
import { createFakeNotifications } from '@/dev/fakes/fakeNotifications';
import { createFakePhotoLibrary } from '@/dev/fakes/fakePhotoLibrary';
import type { PhoneBackend } from '@/dev/fakes/phoneBackend';
import type { PhoneState } from '@/dev/fakes/phoneState';

/** What a person, or the system, does to a phone from outside the app. */
export interface PhoneControls {
  getState(): PhoneState;
  /** For example `{ network: 'offline' }` or `{ photoAccess: 'denied' }`. */
  setState(changes: Partial<PhoneState>): void;
  subscribe(listener: () => void): () => void;
  deleteAsset(assetId: string): void;
  emitBump(): void;
  tapNotification(response: NotificationResponse): void;
  /** Lists the paths in the app's file storage, temporary files included. */
  listStoredPaths(): string[];
}

export interface FakePhone extends DeviceAdapters {
  controls: PhoneControls;
}

export function createFakePhone(backend: PhoneBackend): FakePhone {
  const { store, secrets, storedFiles } = backend;
  const motion = createFakeMotion();
  const notifications = createFakeNotifications(store);

  return {
    photoLibrary: createFakePhotoLibrary(backend),
    fileStorage: createFakeFileStorage(backend),
    fileTransfer: createFakeFileTransfer(backend),
    network: createFakeNetwork(store),
    location: createFakeLocation(store),
    motion,
    notifications,
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    backgroundTask: {
      register: async () => store.setState({ isBackgroundTaskRegistered: true }),
      unregister: async () => store.setState({ isBackgroundTaskRegistered: false }),
    },
    crashReporter: {
      setUserId: () => undefined,
      setEnabled: () => undefined,
      reportError: backend.reportError,
    },
    openSystemSettings: async () =>
      store.setState((state) => ({ systemSettingsOpenCount: state.systemSettingsOpenCount + 1 })),
    controls: {
      getState: store.getState,
      setState: (changes) => store.setState(changes),
      subscribe: store.subscribe,
      deleteAsset: (assetId) =>
        store.setState(({ assets }) => ({ assets: assets.filter(({ id }) => id !== assetId) })),
      emitBump: motion.emitBump,
      tapNotification: notifications.emitResponse,
      listStoredPaths: () => [...storedFiles.keys()].sort(),
    },
  };
}
