import { FakeWebSocket, getLatestSocket } from '@/testing/fakes/webSocket';

import { setApiUrl } from './httpClient';
import { subscribeToLiveUpdates } from './liveUpdates';

const ABNORMAL_CLOSE_CODE = 1006;

let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  setApiUrl('https://api.fernpay.test');
  unsubscribe = subscribeToLiveUpdates('session-token', {
    onReady: jest.fn(),
    onChange: jest.fn(),
    onInvalidSession: jest.fn(),
  });
});

afterEach(() => {
  unsubscribe();
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

function measureReconnectDelayMs() {
  const startTime = Date.now();
  getLatestSocket().emitClose(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

it('sends the token as the first frame and not in the URL', () => {
  const socket = getLatestSocket();

  socket.onopen();

  expect(socket.url).toBe('wss://api.fernpay.test/live');
  expect(socket.send).toHaveBeenCalledWith('session-token');
});

it('doubles the reconnect delay up to a limit', () => {
  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it.each([
  ['heartbeat', 500],
  ['ready', 1000],
])('after a %s message, reconnects the second time in %i ms', (type, expectedDelayMs) => {
  measureReconnectDelayMs();

  getLatestSocket().emitMessage({ type });

  expect(measureReconnectDelayMs()).toBe(expectedDelayMs);
});

it('replaces a socket that has been silent for a minute', () => {
  jest.advanceTimersByTime(61_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
  expect(FakeWebSocket.instances[0].close).toHaveBeenCalled();
});

it('does not reconnect after unsubscribing', () => {
  getLatestSocket().emitClose(ABNORMAL_CLOSE_CODE);

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
