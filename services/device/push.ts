export type RecordKind = 'request' | 'order' | 'productionOrder' | 'ledger';

/** The facts of one inbox entry. The app words them in the user's language. */
export interface PushNotification {
  id: string;
  kind: RecordKind;
  recordId: string;
  /** The record's readable number. For a ledger entry, the number of its order. */
  number: string | null;
  /** The record's new status. For a ledger entry, its type. */
  status: string;
  amountFen: number | null;
}

export type PushMessage =
  /** The connection opened; changes made while it was closed were not delivered. */
  | { type: 'ready' }
  /** `notification` is null when the grower made the change. */
  | {
      type: 'change';
      kind: RecordKind;
      recordId: string;
      notification: PushNotification | null;
    }
  /** The server no longer accepts the registered token. */
  | { type: 'sessionEnded' };

export type PushHandler = (message: PushMessage) => void;

export interface PushService {
  /** Starts receiving the messages of the session `token`, replacing any earlier registration. */
  register(token: string): void;
  /** Returns the unsubscribe function. */
  onMessage(handler: PushHandler): () => void;
  unregister(): void;
}
