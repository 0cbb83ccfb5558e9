import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  printerSelected,
  selectPrinter,
  type SelectedPrinter,
} from '../../store/labels';
import { NearbyPrinters } from './printers/NearbyPrinters';
import { ProblemNotice } from './printers/ProblemNotice';
import { SelectedPrinterCard } from './printers/SelectedPrinterCard';
import { usePrinterScan } from './printers/usePrinterScan';
import { PrintProgress } from './printing/PrintProgress';
import { useIsPrinting, usePrinterSession } from './printing/usePrinterSession';
import { useReportProblem } from './printing/useReportProblem';

export function PrintersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const session = usePrinterSession();
  const scan = usePrinterScan();
  const reportProblem = useReportProblem();
  const printer = useAppSelector(selectPrinter);
  const isPrinting = useIsPrinting();
  const [pendingPrinterId, setPendingPrinterId] = useState<string | null>(null);
  const isBusy = isPrinting || pendingPrinterId !== null;

  async function connectPrinter({ id, name }: SelectedPrinter): Promise<void> {
    // Many Android phones fail to connect while they scan.
    scan.stopScan();
    setPendingPrinterId(id);
    const problem = await session.connect(id);
    setPendingPrinterId(null);
    if (problem) {
      await reportProblem(problem, () => connectPrinter({ id, name }));
    } else {
      dispatch(printerSelected({ id, name }));
    }
  }

  async function disconnectPrinter(): Promise<void> {
    dispatch(printerSelected(null));
    await session.disconnect();
    // A printer advertises only while it is not connected.
    scan.startScan();
  }

  return (
    <Screen
      header={<BackHeader title={t('labels.printers.title')} />}
      footer={
        isPrinting ? (
          <PrintProgress />
        ) : (
          printer && (
            <Button
              title={t('common.done')}
              onPress={navigation.goBack}
              testID="printers-done"
            />
          )
        )
      }
      testID="printers-screen"
    >
      <ScrollContent>
        {scan.problem && (
          <ProblemNotice problem={scan.problem} onRetry={scan.startScan} />
        )}
        {printer && (
          <SelectedPrinterCard
            printer={printer}
            disabled={isBusy}
            onConnect={() => connectPrinter(printer)}
            onDisconnect={disconnectPrinter}
          />
        )}
        {!scan.problem && (
          <NearbyPrinters
            scan={scan}
            selectedPrinterId={printer?.id}
            pendingPrinterId={pendingPrinterId}
            disabled={isBusy}
            onConnect={connectPrinter}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
