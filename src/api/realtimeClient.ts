import { clamp } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { computeBackoffDelayMs } from '@/src/utils/backoff';
import { combineCleanups } from '@/src/utils/combineCleanups';

import type { TokenProvider } from './client';
import { isTransientError } from './errors';
import {
  type ClientMessage,
  type ClockSample,
  openRealtimeConnection,
  type RealtimeConnection,
  type ServerMessage,
} from './realtimeConnection';

const MAX_RECONNECT_DELAY_MS = 30_000;

type ServerMessageType = ServerMessage['type'];
export type ServerMessageOf<Type extends ServerMessageType> = Extract<
  ServerMessage,
  { type: Type }
>;

export interface RealtimeClient {
  /** `isConnected` is true from the `ready` message until the connection ends. */
  statusStore: StoreApi<{ isConnected: boolean }>;
  /** Events sent while disconnected are lost, so a subscriber should also refetch on `ready`. */
  subscribe<Type extends ServerMessageType>(
    type: Type,
    listener: (message: ServerMessageOf<Type>) => void,
  ): () => void;
  /** Returns false, and queues nothing, while disconnected. */
  send(message: ClientMessage): boolean;
  /** Estimates the server's current time, in milliseconds since the Unix epoch. */
  getServerTimeMs(): number;
  /** Keeps a connection open until the returned function is called. */
  start(): () => void;
}

interface RealtimeDependencies {
  serverUrl: string;
  tokens: TokenProvider;
  connectivityStore: Pick<StoreApi<{ isOnline: boolean }>, 'getState' | 'subscribe'>;
  appStateStore: StoreApi<{ isForeground: boolean }>;
  crashReporter: { reportError(error: unknown): void };
}

class ReconnectingClient implements RealtimeClient {
  readonly statusStore = createStore(() => ({ isConnected: false }));

  private readonly listeners = new Set<(message: ServerMessage) => void>();
  private connection: RealtimeConnection | null = null;
  /** Lets an attempt that awaited a token detect that it was cancelled. */
  private attemptId = 0;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private rejectedToken: string | null = null;
  private clockOffsetMs = 0;

  constructor(private readonly dependencies: RealtimeDependencies) {}

  subscribe<Type extends ServerMessageType>(
    type: Type,
    listener: (message: ServerMessageOf<Type>) => void,
  ): () => void {
    const filteredListener = (message: ServerMessage): void => {
      if (message.type === type) listener(message as ServerMessageOf<Type>);
    };
    this.listeners.add(filteredListener);
    return () => {
      this.listeners.delete(filteredListener);
    };
  }

  send(message: ClientMessage): boolean {
    const { isConnected } = this.statusStore.getState();
    if (isConnected) this.connection?.send(message);
    return isConnected;
  }

  getServerTimeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  start(): () => void {
    const { appStateStore, connectivityStore } = this.dependencies;
    this.checkConnection();
    return combineCleanups([
      appStateStore.subscribe(() => this.checkConnection()),
      connectivityStore.subscribe(() => this.checkConnection()),
      () => this.disconnect(),
    ]);
  }

  private checkConnection(): void {
    const { appStateStore, connectivityStore } = this.dependencies;
    if (!connectivityStore.getState().isOnline) return this.disconnect();
    if (!appStateStore.getState().isForeground) return;
    if (this.connection) this.connection.sendHeartbeat();
    else void this.connect();
  }

  private async connect(): Promise<void> {
    const { tokens, crashReporter } = this.dependencies;
    this.disconnect();
    const { attemptId, rejectedToken } = this;
    try {
      const token = await (rejectedToken
        ? tokens.refreshAccessToken(rejectedToken)
        : tokens.getAccessToken());
      if (attemptId === this.attemptId) this.openConnection(token);
    } catch (error) {
      if (!isTransientError(error)) crashReporter.reportError(error);
      if (attemptId === this.attemptId) this.scheduleReconnect();
    }
  }

  private openConnection(token: string): void {
    const url = this.dependencies.serverUrl.replace(/^http/, 'ws').replace(/\/?$/, '/ws');
    this.rejectedToken = null;
    this.connection = openRealtimeConnection(url, token, {
      onClockSample: (sample) => this.adjustClockOffset(sample),
      onMessage: (message) => this.dispatchMessage(message),
      onDisconnect: ({ isTokenRejected }) => {
        if (isTokenRejected) this.rejectedToken = token;
        this.scheduleReconnect();
      },
    });
  }

  /** A sample only bounds the offset, so a slow round trip cannot spoil a good estimate. */
  private adjustClockOffset({ requestedAtMs, serverTimeMs, receivedAtMs }: ClockSample): void {
    const [minimumMs, maximumMs] = [serverTimeMs - receivedAtMs, serverTimeMs - requestedAtMs];
    this.clockOffsetMs = clamp(this.clockOffsetMs, minimumMs, maximumMs);
  }

  private dispatchMessage(message: ServerMessage): void {
    if (message.type === 'ready') {
      this.failureCount = 0;
      this.statusStore.setState({ isConnected: true });
    }
    this.listeners.forEach((listener) => listener(message));
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const delayMs = computeBackoffDelayMs(this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.checkConnection(), delayMs);
  }

  private disconnect(): void {
    this.attemptId += 1;
    clearTimeout(this.reconnectTimer);
    this.connection?.close();
    this.connection = null;
    this.statusStore.setState({ isConnected: false });
  }
}

export function createRealtimeClient(dependencies: RealtimeDependencies): RealtimeClient {
  return new ReconnectingClient(dependencies);
}
