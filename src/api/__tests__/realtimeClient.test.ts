import { createStore } from 'zustand';

import { NetworkError } from '@/src/api/errors';
import { createRealtimeClient } from '@/src/api/realtimeClient';

const NOW = '2026-03-14T18:00:00.000Z';
let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  readonly sentMessages: unknown[] = [];
  readonly close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }
}

const getSocket = () => sockets.at(-1)!;
const receiveMessage = (message: object) =>
  getSocket().onmessage?.({ data: JSON.stringify(message) });

function acceptConnection(serverTime = NOW) {
  getSocket().onopen?.();
  receiveMessage({ type: 'ready', serverTime });
}

async function startClient() {
  const dependencies = {
    serverUrl: 'https://api.example.com',
    tokens: { getAccessToken: async () => 'old', refreshAccessToken: jest.fn(async () => 'new') },
    connectivityStore: createStore(() => ({ isOnline: true })),
    appStateStore: createStore(() => ({ isForeground: true })),
    crashReporter: { reportError: jest.fn() },
  };
  const client = createRealtimeClient(dependencies);
  const stopClient = client.start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...dependencies, client, stopClient };
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends the token in the first message, not in the URL', async () => {
  await startClient();

  acceptConnection();

  expect(getSocket().url).toBe('wss://api.example.com/ws');
  expect(getSocket().sentMessages).toEqual([{ type: 'auth', token: 'old' }]);
});

it('refuses to send until the server is ready', async () => {
  const { client } = await startClient();
  expect(client.send({ type: 'ping' })).toBe(false);

  acceptConnection();

  expect(client.send({ type: 'ping' })).toBe(true);
});

it('delivers only the subscribed message type', async () => {
  const { client } = await startClient();
  const listener = jest.fn();
  client.subscribe('sync', listener);

  acceptConnection();
  receiveMessage({ type: 'sync', revision: 7 });

  expect(listener.mock.calls).toEqual([[{ type: 'sync', revision: 7 }]]);
});

it('corrects a device clock that is 90 seconds slow', async () => {
  const { client } = await startClient();

  acceptConnection('2026-03-14T18:01:30.000Z');

  expect(client.getServerTimeMs() - Date.now()).toBe(90_000);
});

it('keeps the clock offset after a slow heartbeat', async () => {
  const { client } = await startClient();
  acceptConnection();

  await jest.advanceTimersByTimeAsync(25_000 + 8000);
  receiveMessage({ type: 'pong', serverTime: '2026-03-14T18:00:25.100Z' });

  expect(client.getServerTimeMs() - Date.now()).toBe(0);
});

it('reconnects when a heartbeat gets no answer', async () => {
  const { client } = await startClient();
  acceptConnection();

  await jest.advanceTimersByTimeAsync(25_000 + 10_000 + 1000);

  expect(client.statusStore.getState().isConnected).toBe(false);
  expect(sockets).toHaveLength(2);
});

it('doubles the reconnection delay up to 30 seconds', async () => {
  await startClient();
  const delaysMs = [];

  while (delaysMs.length < 7) {
    const closedAtMs = Date.now();
    getSocket().onclose?.({ code: 1006 });
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - closedAtMs);
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('refreshes a rejected token, even if the first refresh fails', async () => {
  const { tokens } = await startClient();
  tokens.refreshAccessToken.mockRejectedValueOnce(new NetworkError('POST request failed'));

  getSocket().onclose?.({ code: 4401 });
  await jest.advanceTimersByTimeAsync(1000 + 2000);
  acceptConnection();

  expect(getSocket().sentMessages).toEqual([{ type: 'auth', token: 'new' }]);
});

it('waits in the background and reconnects on foregrounding', async () => {
  const { appStateStore } = await startClient();
  appStateStore.setState({ isForeground: false });
  getSocket().onclose?.({ code: 1006 });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(1);

  appStateStore.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(2);
});

it('disconnects when the device goes offline', async () => {
  const { client, connectivityStore } = await startClient();
  acceptConnection();

  connectivityStore.setState({ isOnline: false });

  expect(client.statusStore.getState().isConnected).toBe(false);
});

it('opens no socket if it is stopped while it reads the token', async () => {
  const { client, stopClient } = await startClient();
  stopClient();

  const stopAgain = client.start();
  stopAgain();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
