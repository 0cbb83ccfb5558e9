import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, changePermission } = useNotificationPermission();
  return (
    <>
      <SectionTitle title={t('settings.account')} />
      <RowCard>
        <MenuRow
          icon="notifications-outline"
          title={t('settings.notifications')}
          detail={
            status && t(status === 'granted' ? 'settings.on' : 'settings.off')
          }
          onPress={changePermission}
          testID="settings-notifications"
        />
        <MenuRow
          icon="key-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
          testID="settings-change-password"
        />
        <MenuRow
          icon="trash-outline"
          title={t('settings.deletion.title')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
          testID="settings-delete-account"
        />
      </RowCard>
    </>
  );
}
