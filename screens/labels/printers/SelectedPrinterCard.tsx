import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { toShanghaiDate } from '../../../domain/dates';
import { createTestLabel } from '../../../domain/labels/draft';
import { useAppSelector } from '../../../store/hooks';
import {
  selectPrinterProfile,
  type SelectedPrinter,
} from '../../../store/labels';
import { useLabelStyles } from '../../../styles/labels';
import { layout } from '../../../styles/layout';
import { useConnectionStatus } from '../printing/usePrinterSession';
import { usePrintLabel } from '../printing/usePrintLabel';
import { useSavedDraft } from '../printing/useSavedDraft';
import { ConnectionChip } from './ConnectionChip';
import { PrinterSettingsSheet } from './PrinterSettingsSheet';
import { PrinterSummary } from './PrinterSummary';

interface SelectedPrinterCardProps {
  printer: SelectedPrinter;
  disabled: boolean;
  onConnect(): void;
  onDisconnect(): void;
}

export function SelectedPrinterCard({
  printer,
  disabled,
  onConnect,
  onDisconnect,
}: SelectedPrinterCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLabelStyles();
  const status = useConnectionStatus(printer.id);
  const language = useAppSelector(
    state => selectPrinterProfile(state, printer.id).settings.language,
  );
  const { settings } = useSavedDraft();
  const print = usePrintLabel();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);

  function printTestLabel(): void {
    const content = createTestLabel(settings, toShanghaiDate(Date.now()));
    print({ content, copies: 1, isTest: true });
  }

  const buttonProps = {
    variant: 'secondary',
    compact: true,
    grow: true,
    disabled,
  } as const;
  return (
    <>
      <RowCard testID="selected-printer">
        <View style={[styles.printerRow, layout.stack]}>
          <PrinterSummary
            name={printer.name}
            detail={`${language.toUpperCase()} · 203 dpi`}
            trailing={
              <ConnectionChip
                printerId={printer.id}
                testID="selected-printer-status"
              />
            }
          />
          <View style={layout.buttonRow}>
            {status === 'connected' ? (
              <Button
                {...buttonProps}
                icon="print-outline"
                title={t('labels.printers.testLabel')}
                onPress={printTestLabel}
                testID="print-test-label"
              />
            ) : (
              <Button
                {...buttonProps}
                title={t('labels.printers.connect')}
                loading={status === 'connecting'}
                onPress={onConnect}
                testID="reconnect-printer"
              />
            )}
            <Button
              {...buttonProps}
              title={t(
                status === 'connected'
                  ? 'labels.printers.disconnect'
                  : 'labels.printers.forget',
              )}
              onPress={onDisconnect}
              testID="disconnect-printer"
            />
          </View>
        </View>
        <MenuRow
          icon="options-outline"
          title={t('labels.printerSettings.title')}
          onPress={() => setIsSettingsOpen(true)}
          testID="printer-settings"
        />
      </RowCard>
      <PrinterSettingsSheet
        visible={isSettingsOpen}
        printerId={printer.id}
        onClose={() => setIsSettingsOpen(false)}
      />
    </>
  );
}
