import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';

export function PatentedChip(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t('catalogue.patented')}
      tone="primary"
      icon="ribbon-outline"
      testID="patented-badge"
    />
  );
}
