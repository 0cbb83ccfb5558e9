import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@rneui/themed';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../hooks/useFormatters';
import type {
  NotificationRead,
  RecordKind,
} from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { describeNotification } from './notificationText';

const ICONS: Record<RecordKind, IconName> = {
  request: 'document-text-outline',
  order: 'cube-outline',
  productionOrder: 'leaf-outline',
  ledger: 'wallet-outline',
};

interface NotificationCardProps {
  notification: NotificationRead;
  onOpen(notification: NotificationRead): void;
}

export const NotificationCard = memo(function NotificationCardContent({
  notification,
  onOpen,
}: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayTime } = useFormatters();
  const { title, message, reference } = describeNotification(t, notification);
  const { id, kind, isRead, createdAt } = notification;
  return (
    <Card
      onPress={() => onOpen(notification)}
      style={[layout.row, styles.topAligned]}
      testID={`notification-${id}`}
    >
      <IconBadge icon={ICONS[kind]} tone={isRead ? 'neutral' : 'primary'} />
      <View style={[layout.fill, styles.lines]}>
        <View style={[layout.row, styles.topAligned]}>
          <AppText variant="subheading" style={layout.fill}>
            {title}
          </AppText>
          {!isRead && (
            <StatusChip label={t('notifications.unread')} tone="primary" />
          )}
        </View>
        <AppText color={isRead ? 'muted' : 'text'}>{message}</AppText>
        <View style={layout.spread}>
          {reference ? (
            <AppText variant="caption" color="muted" style={layout.shrink}>
              {reference}
            </AppText>
          ) : null}
          <AppText variant="caption" color="muted">
            {formatDayTime(createdAt)}
          </AppText>
        </View>
      </View>
    </Card>
  );
});

const useStyles = makeStyles({
  topAligned: { alignItems: 'flex-start' },
  lines: { gap: 2 },
});
