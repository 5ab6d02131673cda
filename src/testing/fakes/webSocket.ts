import type { LiveMessage } from '@/api/liveUpdates';

/** Replaces the global WebSocket. It stays silent until a test plays the server's part. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();
  readonly url: string;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  emitMessage(message: LiveMessage): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code: number): void {
    this.onclose?.({ code });
  }
}

export function getLatestSocket(): FakeWebSocket {
  const socket = FakeWebSocket.instances.at(-1);
  if (!socket) {
    throw new Error('No WebSocket has been opened');
  }
  return socket;
}

// This runs before each test, because msw installs its own WebSocket when it starts listening.
beforeEach(() => {
  FakeWebSocket.instances = [];
  Object.defineProperty(globalThis, 'WebSocket', { value: FakeWebSocket, configurable: true });
});
