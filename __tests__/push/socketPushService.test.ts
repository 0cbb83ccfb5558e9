import fc from 'fast-check';
import {
  getReconnectDelayMs,
  MAX_RECONNECT_DELAY_MS,
} from '../../services/push/backoff';
import {
  createSocketPushService,
  HEARTBEAT_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from '../../services/push/socketPushService';

const CHANGE = {
  type: 'change',
  kind: 'request',
  recordId: 'r1',
  notification: null,
};

class FakeSocket {
  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
  }
  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }
  close() {
    this.isClosed = true;
  }
  receiveFrame(frame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }
  receiveClose(code) {
    this.onclose?.({ code });
  }
  completeHandshake() {
    this.onopen();
    this.receiveFrame({ type: 'ready' });
  }
}

function registerService() {
  const sockets = [];
  const messages = [];
  const service = createSocketPushService('https://api.example.com', url => {
    sockets.push(new FakeSocket(url));
    return sockets.at(-1);
  });
  const unsubscribe = service.onMessage(message => messages.push(message));
  service.register('token-1');
  return { service, sockets, messages, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token in the first frame and not in the URL', () => {
  const { sockets } = registerService();
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://api.example.com/live');
  expect(sockets[0].sentFrames).toEqual([
    { type: 'authenticate', token: 'token-1' },
  ]);
});

test('passes on ready and change frames only', () => {
  const { sockets, messages } = registerService();
  sockets[0].completeHandshake();
  sockets[0].receiveFrame({ type: 'pong' });
  sockets[0].receiveFrame({ type: 'addedLater' });
  sockets[0].receiveFrame(CHANGE);
  expect(messages).toEqual([{ type: 'ready' }, CHANGE]);
});

test('an unsubscribed handler receives nothing', () => {
  const { sockets, messages, unsubscribe } = registerService();
  unsubscribe();
  sockets[0].completeHandshake();
  expect(messages).toEqual([]);
});

test('keeps a connection that answers the heartbeat', () => {
  const { sockets } = registerService();
  sockets[0].completeHandshake();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  sockets[0].receiveFrame({ type: 'pong' });
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);
  expect(sockets[0].sentFrames.at(-1)).toEqual({ type: 'ping' });
  expect(sockets[0].isClosed).toBe(false);
});

test('replaces a connection that does not answer the heartbeat', () => {
  const { sockets } = registerService();
  sockets[0].completeHandshake();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1_000);
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('replaces a connection that never opens', () => {
  const { sockets } = registerService();
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS + 1_000);
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('waits longer after consecutive failures', () => {
  const { sockets } = registerService();
  for (const delayMs of [1_000, 2_000]) {
    sockets.at(-1).receiveClose(1006);
    jest.advanceTimersByTime(delayMs);
  }
  sockets.at(-1).receiveClose(1006);
  jest.advanceTimersByTime(1_999);
  expect(sockets).toHaveLength(3);
  jest.advanceTimersByTime(2_001);
  expect(sockets).toHaveLength(4);
});

test('a successful connection resets the backoff', () => {
  const { sockets } = registerService();
  for (const delayMs of [1_000, 2_000, 4_000]) {
    sockets.at(-1).receiveClose(1006);
    jest.advanceTimersByTime(delayMs);
  }
  sockets.at(-1).completeHandshake();
  sockets.at(-1).receiveClose(1006);
  jest.advanceTimersByTime(1_000);
  expect(sockets).toHaveLength(5);
});

test('reports an ended session and does not reconnect', () => {
  const { sockets, messages } = registerService();
  sockets[0].receiveClose(4401);
  jest.advanceTimersByTime(10 * MAX_RECONNECT_DELAY_MS);
  expect(messages).toEqual([{ type: 'sessionEnded' }]);
  expect(sockets).toHaveLength(1);
});

test('ignores the socket of an earlier registration', () => {
  const { service, sockets, messages } = registerService();
  service.register('token-2');
  sockets[0].receiveFrame(CHANGE);
  sockets[0].receiveClose(4401);
  expect(sockets[0].isClosed).toBe(true);
  expect(messages).toEqual([]);
});

test('unregister cancels a pending reconnect', () => {
  const { service, sockets } = registerService();
  sockets[0].receiveClose(1006);
  service.unregister();
  jest.advanceTimersByTime(10 * MAX_RECONNECT_DELAY_MS);
  expect(sockets).toHaveLength(1);
});

test('the reconnect delay is bounded and never shrinks with more failures', () => {
  const jitters = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(fc.nat(5_000), jitters, (failureCount, jitter) => {
      const delayMs = getReconnectDelayMs(failureCount, jitter);
      expect(delayMs).toBeGreaterThanOrEqual(500);
      expect(delayMs).toBeLessThanOrEqual(MAX_RECONNECT_DELAY_MS);
      expect(
        getReconnectDelayMs(failureCount + 1, jitter),
      ).toBeGreaterThanOrEqual(delayMs);
    }),
    { seed: 1 },
  );
});
