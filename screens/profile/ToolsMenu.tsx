import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { StatusChip } from '../../components/StatusChip';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useUnreadCount } from '../../hooks/useUnreadCount';

export function ToolsMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPrintLabels = useHasPermission('labels');
  const unreadCount = useUnreadCount();
  return (
    <RowCard>
      <MenuRow
        icon="notifications-outline"
        title={t('profile.notifications')}
        detail={
          unreadCount > 0 ? (
            <StatusChip
              tone="primary"
              label={t('profile.unread', { count: unreadCount })}
            />
          ) : undefined
        }
        onPress={() => navigation.navigate('Notifications')}
        testID="me-notifications"
      />
      <MenuRow
        icon="location-outline"
        title={t('profile.addresses')}
        onPress={() => navigation.navigate('Addresses')}
        testID="me-addresses"
      />
      {canPrintLabels && (
        <MenuRow
          icon="print-outline"
          title={t('profile.labels')}
          onPress={() => navigation.navigate('Labels')}
          testID="me-labels"
        />
      )}
    </RowCard>
  );
}
