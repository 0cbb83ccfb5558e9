import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { useDevice } from '../../hooks/useDevice';
import type { PushNotification } from '../../services/device/push';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session';
import { describeNotification } from './notificationText';
import { useOpenNotification } from './useOpenNotification';

/**
 * Returns a function that shows a system notification, or a toast if that is not
 * permitted. A tap on either opens the record.
 */
export function usePresentNotification(): (
  notification: PushNotification,
) => Promise<void> {
  const { t } = useTranslation();
  const { notifications, permissions } = useDevice();
  const userId = useAppSelector(selectUserId);
  const openNotification = useOpenNotification();

  useEffect(
    () =>
      notifications.onNotificationPress(({ id, kind, recordId, ownerId }) => {
        // A notification can outlive the session of the account that received it.
        if (id && kind && recordId && (userId ?? ownerId) === ownerId) {
          openNotification({ id, kind, recordId });
        }
      }),
    [notifications, openNotification, userId],
  );

  return useCallback(
    async notification => {
      const { id, kind, recordId } = notification;
      const { title, message, reference } = describeNotification(
        t,
        notification,
      );
      if ((await permissions.checkPermission('notifications')) !== 'granted') {
        return showToast({
          message: [title, reference].filter(Boolean).join(' · '),
          action: {
            label: t('notifications.view'),
            onPress: () => openNotification(notification),
          },
        });
      }
      await notifications.showNotification({
        // A record's newer notification replaces its older one.
        id: `${kind}-${recordId}`,
        title,
        body: [reference, message].filter(Boolean).join(' · '),
        channelName: t('notifications.channel'),
        data: { id, kind, recordId, ownerId: userId ?? '' },
      });
    },
    [notifications, openNotification, permissions, t, userId],
  );
}
