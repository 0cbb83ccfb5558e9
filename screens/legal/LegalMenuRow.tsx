import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import type { LegalDocumentName } from './LegalDocument';

const DOCUMENTS = {
  privacy: { routeName: 'Privacy', icon: 'lock-closed-outline' },
  terms: { routeName: 'Terms', icon: 'document-text-outline' },
} as const;

export function LegalMenuRow({
  name,
  testID,
}: {
  name: LegalDocumentName;
  testID: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { routeName, icon } = DOCUMENTS[name];
  return (
    <MenuRow
      icon={icon}
      title={t(`legal.${name}.title`)}
      onPress={() => navigation.navigate(routeName)}
      testID={testID}
    />
  );
}
