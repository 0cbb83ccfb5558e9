import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { LegalMenuRow } from '../legal/LegalMenuRow';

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
      <LegalMenuRow name="privacy" testID="me-privacy" />
      <LegalMenuRow name="terms" testID="me-terms" />
    </RowCard>
  );
}
