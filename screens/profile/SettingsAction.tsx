import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';

export function SettingsAction(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconAction
      icon="settings-outline"
      variant="outlined"
      label={t('profile.settings')}
      onPress={() => navigation.navigate('Settings')}
      testID="me-settings"
    />
  );
}
