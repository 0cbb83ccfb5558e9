import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/IconAction';
import { IconBadge } from '../../components/IconBadge';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import type { UserRead } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { useProfileStyles } from '../../styles/profile';
import { SettingsAction } from './SettingsAction';

export function GrowerHeader({ user }: { user: UserRead }): ReactElement {
  const { t } = useTranslation();
  const styles = useProfileStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View style={styles.header}>
      <IconBadge icon="leaf" size={52} />
      <View style={layout.fill}>
        <AppText
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={1.3}
          testID="me-name"
        >
          {user.displayName}
        </AppText>
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {t('profile.role')}
        </AppText>
      </View>
      <IconAction
        icon="notifications-outline"
        variant="outlined"
        label={
          unreadCount > 0
            ? t('profile.unreadNotifications', { count: unreadCount })
            : t('profile.notifications')
        }
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
        testID="me-notifications"
      />
      <SettingsAction />
    </View>
  );
}
