import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { LABEL_FIELD_NAMES } from '../../../domain/labels/fields';
import type { PrintRecord } from '../../../domain/labels/history';
import { PrintBar } from '../printing/PrintBar';

interface ReprintSheetProps {
  record: PrintRecord;
  onPrint(copies: number): void;
  onClose(): void;
}

export function ReprintSheet({
  record: { fields, copies },
  onPrint,
  onClose,
}: ReprintSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      title={t('labels.history.reprint')}
      onClose={onClose}
      footer={
        <PrintBar initialCopies={copies} onPrint={onPrint} testID="reprint" />
      }
      testID="reprint-sheet"
    >
      <RowCard>
        {LABEL_FIELD_NAMES.filter(name => fields[name] !== '').map(name => (
          <DetailRow
            key={name}
            label={t(`labels.elements.${name}`)}
            value={fields[name]}
          />
        ))}
      </RowCard>
      <AppText variant="caption" color="muted">
        {t('labels.history.reprintHint')}
      </AppText>
    </Sheet>
  );
}
