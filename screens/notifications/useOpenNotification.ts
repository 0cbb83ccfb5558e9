import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkNotificationReadMutation } from '../../services/api/endpoints/notifications';

interface NotificationTarget {
  id: string;
  kind: string;
  recordId: string;
  isRead?: boolean;
}

/** Returns a function that opens a notification's record and marks the notification read. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationReadMutation();
  return useCallback(
    ({ id, kind, recordId, isRead }) => {
      if (!isRead) {
        // On a failure the entry stays unread, which needs no message.
        markRead({ notificationId: id });
      }
      switch (kind) {
        case 'request':
          return navigation.navigate('Request', { requestId: recordId });
        case 'order':
          return navigation.navigate('Order', { orderId: recordId });
        case 'productionOrder':
          return navigation.navigate('ProductionOrder', {
            productionOrderId: recordId,
          });
        case 'ledger':
          return navigation.navigate('Ledger');
      }
    },
    [markRead, navigation],
  );
}
