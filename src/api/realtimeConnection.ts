import type { Schemas } from './types';

export type ServerMessage = Schemas['ServerMessage'];
export type ClientMessage = Schemas['ClientMessage'];

const HEARTBEAT_INTERVAL_MS = 25_000;
const REPLY_TIMEOUT_MS = 10_000;
const CLOSE_CODE_UNAUTHORIZED = 4401;

/** The server read its clock as `serverTimeMs` between two readings of the device's clock. */
export interface ClockSample {
  requestedAtMs: number;
  serverTimeMs: number;
  receivedAtMs: number;
}

interface ConnectionHandlers {
  onClockSample(sample: ClockSample): void;
  onMessage(message: ServerMessage): void;
  /** Not called after `close`. */
  onDisconnect(cause: { isTokenRejected: boolean }): void;
}

export interface RealtimeConnection {
  send(message: ClientMessage): void;
  /** Checks now that the server still answers, unless a reply is already outstanding. */
  sendHeartbeat(): void;
  close(): void;
}

/** Opens one authenticated WebSocket. It sends heartbeats, since phones do not report a dead socket. */
export function openRealtimeConnection(
  url: string,
  token: string,
  handlers: ConnectionHandlers,
): RealtimeConnection {
  const socket = new WebSocket(url);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let requestedAtMs: number | null = null;

  function send(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
  }

  function close(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function handleDisconnect(closeCode?: number): void {
    close();
    handlers.onDisconnect({ isTokenRejected: closeCode === CLOSE_CODE_UNAUTHORIZED });
  }

  function startReplyTimeout(): void {
    requestedAtMs = Date.now();
    clearTimeout(timer);
    timer = setTimeout(() => handleDisconnect(), REPLY_TIMEOUT_MS);
  }

  function sendHeartbeat(): void {
    if (requestedAtMs !== null) return;
    startReplyTimeout();
    send({ type: 'ping' });
  }

  function handleReply(serverTime: string): void {
    if (requestedAtMs === null) return;
    const serverTimeMs = Date.parse(serverTime);
    handlers.onClockSample({ requestedAtMs, serverTimeMs, receivedAtMs: Date.now() });
    requestedAtMs = null;
    clearTimeout(timer);
    timer = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  socket.onopen = () => {
    startReplyTimeout();
    send({ type: 'auth', token });
  };
  socket.onmessage = (event) => {
    const message = JSON.parse(event.data as string) as ServerMessage;
    if (message.type === 'ready' || message.type === 'pong') handleReply(message.serverTime);
    handlers.onMessage(message);
  };
  socket.onclose = (event) => handleDisconnect(event.code);
  startReplyTimeout();

  return { send, sendHeartbeat, close };
}
