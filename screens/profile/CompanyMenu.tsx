import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';

export function CompanyMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      <MenuRow
        icon="chatbubbles-outline"
        title={t('profile.contact')}
        onPress={() => navigation.navigate('Contact')}
        testID="me-contact"
      />
      <MenuRow
        icon="lock-closed-outline"
        title={t('profile.privacy')}
        onPress={() => navigation.navigate('Privacy')}
        testID="me-privacy"
      />
      <MenuRow
        icon="reader-outline"
        title={t('profile.terms')}
        onPress={() => navigation.navigate('Terms')}
        testID="me-terms"
      />
    </RowCard>
  );
}
