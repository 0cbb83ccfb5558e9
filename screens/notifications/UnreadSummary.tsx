import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toast';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMarkAllNotificationsReadMutation } from '../../services/api/endpoints/notifications';
import { layout } from '../../styles/layout';

interface UnreadSummaryProps {
  unreadCount: number;
  /** The newest notification on screen. One that arrives later is not marked read. */
  newestId: string;
}

export function UnreadSummary({
  unreadCount,
  newestId,
}: UnreadSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getErrorText = useErrorText();
  const [markAllRead, { isLoading }] = useMarkAllNotificationsReadMutation();

  const markListedRead = async (): Promise<void> => {
    const { error } = await markAllRead({
      readMarker: { throughId: newestId },
    });
    if (error) {
      showToast({ tone: 'error', message: getErrorText(error) });
    }
  };

  return (
    <View style={layout.spread}>
      <AppText color="muted" testID="notifications-unread-count">
        {unreadCount > 0
          ? t('notifications.unreadCount', { total: unreadCount })
          : t('notifications.allRead')}
      </AppText>
      <Button
        variant="link"
        icon="checkmark-done-outline"
        title={t('notifications.markAllRead')}
        onPress={markListedRead}
        loading={isLoading}
        disabled={isOffline || unreadCount === 0}
        testID="notifications-mark-all-read"
      />
    </View>
  );
}
