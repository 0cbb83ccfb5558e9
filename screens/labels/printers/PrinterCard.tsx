import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PAPERS, type PaperName } from '../../../domain/labels/draft';
import { useAppSelector } from '../../../store/hooks';
import { selectPrinter } from '../../../store/labels';
import { ConnectionChip } from './ConnectionChip';
import { PrinterSummary } from './PrinterSummary';

/** The selected printer and paper; opens the list of printers. */
export function PrinterCard({ paper }: { paper: PaperName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const printer = useAppSelector(selectPrinter);
  return (
    <Card
      onPress={() => navigation.navigate('Printers')}
      testID="open-printers"
    >
      <PrinterSummary
        name={printer?.name ?? t('labels.printers.choose')}
        detail={`${t('labels.paperSize', { ...PAPERS[paper] })} · 203 dpi`}
        trailing={
          printer ? (
            <ConnectionChip printerId={printer.id} testID="printer-status" />
          ) : (
            <Icon name="chevron-forward" size={17} color="muted" />
          )
        }
      />
    </Card>
  );
}
