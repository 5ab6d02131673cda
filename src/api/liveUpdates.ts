/** The client of the server's WebSocket. Its protocol is described in consumers.py. */
import { buildApiUrl } from './httpClient';
import type { Resource } from './resources';

const INVALID_SESSION_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 seconds.
const INACTIVITY_TIMEOUT_MS = 60_000;

export type LiveMessage =
  { type: 'ready' } | { type: 'heartbeat' } | { type: 'changed'; resources: Resource[] };

interface LiveUpdateHandlers {
  /** Changes before this moment may not have been announced. */
  onReady: () => void;
  onChange: (resources: Resource[]) => void;
  onInvalidSession: () => void;
}

/** Keeps a socket open until the returned function is called. */
export function subscribeToLiveUpdates(
  sessionToken: string,
  handlers: LiveUpdateHandlers,
): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(buildApiUrl('/live').replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(sessionToken);
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data) as LiveMessage);
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === INVALID_SESSION_CLOSE_CODE) {
        handlers.onInvalidSession();
      }
    };
    restartInactivityTimer();
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function handleMessage(message: LiveMessage): void {
    restartInactivityTimer();
    if (message.type === 'ready') {
      handlers.onReady();
    } else if (message.type === 'changed') {
      handlers.onChange(message.resources);
    } else {
      // Only a connection that has lasted until a heartbeat resets the backoff.
      failureCount = 0;
    }
  }

  // A mobile network can drop a connection without closing it.
  function restartInactivityTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, INACTIVITY_TIMEOUT_MS);
  }

  function scheduleReconnect(): void {
    closeSocket();
    timer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  openSocket();
  return closeSocket;
}

/** Exponential backoff, with jitter so that phones do not all return at once after an outage. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
