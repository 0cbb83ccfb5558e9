import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { applyPushMessage } from '../../store/pushMessages';
import { selectToken } from '../../store/session';
import { usePresentNotification } from './usePresentNotification';

/** Keeps the push service registered while a grower is signed in, and acts on its messages. */
export function LiveUpdates(): null {
  const { notifications, push } = useDevice();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isOffline = useIsOffline();
  const presentNotification = usePresentNotification();

  useEffect(
    () =>
      push.onMessage(message => {
        dispatch(applyPushMessage(message));
        if (message.type === 'change' && message.notification) {
          presentNotification(message.notification);
        }
      }),
    [dispatch, presentNotification, push],
  );

  useEffect(() => {
    if (token === null || isOffline) {
      return;
    }
    push.register(token);
    // The system may have dropped the connection in the background without closing it.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        push.register(token);
      }
    });
    return () => {
      subscription.remove();
      push.unregister();
    };
  }, [isOffline, push, token]);

  // Notifications show record numbers and amounts, which the phone's next user must not see.
  useEffect(() => {
    if (token === null) {
      notifications.dismissAllNotifications();
    }
  }, [notifications, token]);

  return null;
}
