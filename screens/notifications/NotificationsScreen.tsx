import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/states/PagedList';
import { SkeletonCards } from '../../components/states/skeletons';
import { StateMessage } from '../../components/states/StateMessage';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { useNotificationPagesInfiniteQuery } from '../../services/api/endpoints/notifications';
import { useOpenShop } from '../ordering/useOpenShop';
import { NotificationCard } from './NotificationCard';
import { UnreadSummary } from './UnreadSummary';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationPagesInfiniteQuery({});
  const unreadCount = useUnreadCount();
  const openNotification = useOpenNotification();
  const { status, changePermission } = useNotificationPermission();
  const newestId = query.currentData?.pages[0]?.items[0]?.id;

  const permissionNotice = (status === 'denied' || status === 'blocked') && (
    <Notice
      tone="primary"
      icon="notifications-off-outline"
      title={t('notifications.permission.title')}
      message={t('notifications.permission.message')}
      testID="notifications-permission"
    >
      <Button
        variant="secondary"
        compact
        grow
        title={t(
          status === 'blocked'
            ? 'common.openSettings'
            : 'notifications.permission.enable',
        )}
        onPress={changePermission}
        testID="notifications-enable"
      />
    </Notice>
  );

  return (
    <Screen
      header={<BackHeader title={t('notifications.title')} />}
      toolbar={
        newestId !== undefined && (
          <UnreadSummary unreadCount={unreadCount} newestId={newestId} />
        )
      }
      savedAt={query.fulfilledTimeStamp}
      testID="notifications-screen"
    >
      <PagedList
        query={query}
        header={permissionNotice}
        keyExtractor={notification => notification.id}
        renderItem={({ item }) => (
          <NotificationCard notification={item} onOpen={openNotification} />
        )}
        skeleton={<SkeletonCards imageSize={40} lineCount={2} />}
        empty={<EmptyInbox />}
        testID="notifications-list"
      />
    </Screen>
  );
}

function EmptyInbox(): ReactElement {
  const { t } = useTranslation();
  const canShop = useHasPermission('shop');
  const openShop = useOpenShop();
  return (
    <StateMessage
      icon="notifications-outline"
      title={t('notifications.emptyTitle')}
      message={t('notifications.emptyMessage')}
      action={
        canShop
          ? { title: t('notifications.emptyAction'), onPress: openShop }
          : undefined
      }
      testID="notifications-empty"
    />
  );
}
