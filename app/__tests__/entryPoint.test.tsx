import '@/src/device/phone/__tests__/support/installMediaMocks';
// On a cold cache, transforming the whole app outlasts the timeout of a hook.
import '@/app/App';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { createElement } from 'react';

import { InMemoryDatabaseFiles } from '@/src/db/__tests__/support/InMemoryDatabaseFiles';
import { createTestDriver } from '@/src/db/__tests__/support/testDatabase';
import { phoneSecureStorage } from '@/src/device/phone/phoneSecureStorage';
import { FakeHttpServer } from '@/src/services/__tests__/support/FakeHttpServer';
import { buildAuthSession } from '@/src/services/__tests__/support/testServices';
import { createTokenStorage } from '@/src/services/auth/tokenStorage';
import { loadAuthStore } from '@/src/store/authStore';

const mockDatabaseFiles = new InMemoryDatabaseFiles();
const mockKeychain = new Map<string, string>();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async () => undefined,
  addExpirationListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: (fileName: string) => mockDatabaseFiles.openFile(fileName),
  deleteDatabaseAsync: (fileName: string) => mockDatabaseFiles.deleteFile(fileName),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('@/components/clips/__tests__/support/fakeFlashListLayout'),
);

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const server = new FakeHttpServer();

/** Runs the production entry point, with the phone adapters, on a phone that is signed in. */
beforeAll(async () => {
  // Loading SQLite takes real time, which a query under fake timers does not wait for.
  await createTestDriver();
  const { user, ...tokens } = buildAuthSession();
  await createTokenStorage(phoneSecureStorage).updateTokens(() => ({ userId: user.id, ...tokens }));
  (await loadAuthStore(AsyncStorage)).setState({ user, status: 'signedIn' });
  Object.assign(globalThis, { WebSocket: jest.fn(() => ({ close: jest.fn() })) });
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://api.liftreel.test/';
  jest.requireActual('@/index');
});

function renderRootComponent() {
  return renderAsync(createElement(jest.mocked(registerRootComponent).mock.calls[0]![0]));
}

it('opens on Home', async () => {
  await renderRootComponent();
  expect(await screen.findByText('Import your first video')).toBeOnTheScreen();
});

it('opens the Library when the weekly reminder launches the app', async () => {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request: { content: {} } } } as never);
  await renderRootComponent();
  expect(await screen.findByRole('tab', { name: 'Library', selected: true })).toBeOnTheScreen();
});

it('posts an unread reaction in a background run that mounts no component', async () => {
  const notification = {
    id: 'notification-1',
    clipId: 'clip-1',
    actorName: 'Maya',
    reactionKind: 'fire',
    createdAt: '2026-03-14T18:00:00Z',
    readAt: null,
  };
  server.setResponse('GET /notifications', 200, { results: [notification], nextCursor: null });
  await jest.mocked(defineTask).mock.calls[0]![1]({} as never);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'notification-1' }),
  );
});
