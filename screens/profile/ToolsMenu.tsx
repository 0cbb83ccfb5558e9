import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { useHasPermission } from '../../hooks/useHasPermission';

export function ToolsMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPrintLabels = useHasPermission('labels');
  return (
    <RowCard>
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
