import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';

export function LostPhoneHelp(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      <MenuRow
        icon="help-circle-outline"
        title={t('recovery.help.title')}
        subtitle={t('recovery.help.message')}
        onPress={() => navigation.navigate('Contact')}
        testID="recovery-contact"
      />
    </RowCard>
  );
}
