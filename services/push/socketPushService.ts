import type { PushHandler, PushMessage, PushService } from '../device/push';
import { getReconnectDelayMs } from './backoff';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

type ServerFrame = PushMessage | { type: 'pong' };

/** The PushService that rides the server's `/live` WebSocket; see docs/notifications.md. */
export function createSocketPushService(
  apiUrl: string,
  createSocket: (url: string) => WebSocket = url => new WebSocket(url),
): PushService {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/live`;
  const handlers = new Set<PushHandler>();
  let socket: WebSocket | null = null;
  let failureCount = 0;
  // At most one step is pending: the next ping, the response timeout or the next reconnect.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function emitMessage(message: PushMessage): void {
    handlers.forEach(handler => handler(message));
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function openSocket(token: string): void {
    const connection = createSocket(socketUrl);
    socket = connection;

    function scheduleReconnect(): void {
      closeSocket();
      const delayMs = getReconnectDelayMs(failureCount, Math.random());
      failureCount += 1;
      scheduleStep(() => openSocket(token), delayMs);
    }

    function sendPing(): void {
      connection.send(JSON.stringify({ type: 'ping' }));
      scheduleStep(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    }

    connection.onopen = () =>
      connection.send(JSON.stringify({ type: 'authenticate', token }));

    connection.onmessage = event => {
      failureCount = 0;
      scheduleStep(sendPing, HEARTBEAT_INTERVAL_MS);
      const frame: ServerFrame = JSON.parse(event.data);
      // Other frame types are ignored, so a newer server can add some.
      if (frame.type === 'ready' || frame.type === 'change') {
        emitMessage(frame);
      }
    };

    connection.onclose = event => {
      if (event.code === SESSION_ENDED_CLOSE_CODE) {
        closeSocket();
        emitMessage({ type: 'sessionEnded' });
      } else {
        scheduleReconnect();
      }
    };

    scheduleStep(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  return {
    register(token) {
      closeSocket();
      failureCount = 0;
      openSocket(token);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    unregister: closeSocket,
  };
}
