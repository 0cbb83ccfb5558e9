import type {
  PushHandler,
  PushMessage,
  PushService,
} from '../../services/device/push';

export interface RequestChange {
  requestId: string;
  number: string;
  status: string;
}

export interface FakePushService extends PushService {
  getRegisteredToken(): string | null;
  /** Delivers `message` to the handlers, if a token is registered. */
  emitMessage(message: PushMessage): void;
  /** Announces a request's new status without changing it on the server. */
  emitRequestChange(change: RequestChange): void;
}

/** Emits messages on demand. With `upstream`, it also passes on that service's messages. */
export function createFakePushService(upstream?: PushService): FakePushService {
  const handlers = new Set<PushHandler>();
  let registeredToken: string | null = null;
  let emittedCount = 0;

  function emitMessage(message: PushMessage): void {
    if (registeredToken !== null) {
      handlers.forEach(handler => handler(message));
    }
  }

  upstream?.onMessage(emitMessage);

  return {
    register(token) {
      registeredToken = token;
      upstream?.register(token);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    unregister() {
      registeredToken = null;
      upstream?.unregister();
    },
    getRegisteredToken: () => registeredToken,
    emitMessage,
    emitRequestChange({ requestId, number, status }) {
      emittedCount += 1;
      emitMessage({
        type: 'change',
        kind: 'request',
        recordId: requestId,
        notification: {
          id: `fake-${emittedCount}`,
          kind: 'request',
          recordId: requestId,
          number,
          status,
          amountFen: null,
        },
      });
    },
  };
}
