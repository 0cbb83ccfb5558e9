import { baseApi, type CacheTag } from '../services/api/baseApi';
import type { PushMessage, RecordKind } from '../services/device/push';
import { refreshUser } from './session';
import type { AppThunk } from './types';

/** The cached data that shows something of each kind of record. */
const AFFECTED_TAGS: Record<RecordKind, CacheTag[]> = {
  request: ['Requests'],
  order: ['Orders', 'ProductionOrders', 'Account'],
  productionOrder: ['ProductionOrders', 'Orders'],
  ledger: ['Ledger', 'Account', 'Orders'],
};
const ALL_LIVE_TAGS = Object.values(AFFECTED_TAGS).flat();

/** Refetches what `message` makes stale. */
export const applyPushMessage =
  (message: PushMessage): AppThunk =>
  dispatch => {
    if (message.type !== 'change') {
      // After `sessionEnded` this gets the 401 or 403 that tells the causes apart.
      dispatch(refreshUser());
    }
    // A newer server can send a kind that is not in the table.
    const tags =
      (message.type === 'change' && AFFECTED_TAGS[message.kind]) ||
      ALL_LIVE_TAGS;
    dispatch(baseApi.util.invalidateTags([...tags, 'Notifications']));
  };
