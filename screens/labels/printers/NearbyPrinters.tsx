import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonCards } from '../../../components/states/skeletons';
import { StateMessage } from '../../../components/states/StateMessage';
import { Touchable } from '../../../components/Touchable';
import { useColors } from '../../../hooks/useColors';
import type { DiscoveredPrinter } from '../../../services/device/printer';
import { useLabelStyles } from '../../../styles/labels';
import { PrinterSummary } from './PrinterSummary';
import type { PrinterScan } from './usePrinterScan';

const STRONG_RSSI = -60;
const FAIR_RSSI = -80;

function getSignalLevel(rssi: number): 'strong' | 'fair' | 'weak' {
  if (rssi >= STRONG_RSSI) {
    return 'strong';
  }
  return rssi >= FAIR_RSSI ? 'fair' : 'weak';
}

interface NearbyPrintersProps {
  scan: PrinterScan;
  /** Listed above, so left out here. */
  selectedPrinterId: string | undefined;
  pendingPrinterId: string | null;
  disabled: boolean;
  onConnect(printer: DiscoveredPrinter): void;
}

export function NearbyPrinters({
  scan,
  selectedPrinterId,
  pendingPrinterId,
  disabled,
  onConnect,
}: NearbyPrintersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLabelStyles();
  const colors = useColors();
  const printers = scan.printers.filter(({ id }) => id !== selectedPrinterId);
  const isEmpty = printers.length === 0;
  return (
    <>
      <SectionTitle
        title={t('labels.printers.nearby')}
        trailing={
          <Button
            variant="link"
            icon="refresh-outline"
            title={t(
              scan.isScanning
                ? 'labels.printers.scanning'
                : 'labels.printers.scan',
            )}
            loading={scan.isScanning}
            onPress={scan.startScan}
            testID="scan-printers"
          />
        }
      />
      {!isEmpty && (
        <RowCard>
          {printers.map(printer => (
            <Touchable
              key={printer.id}
              disabled={disabled}
              aria-busy={printer.id === pendingPrinterId}
              onPress={() => onConnect(printer)}
              style={styles.printerRow}
              testID={`printer-${printer.id}`}
            >
              <PrinterSummary
                name={printer.name}
                detail={t(
                  `labels.printers.signal.${getSignalLevel(printer.rssi)}`,
                )}
                trailing={
                  printer.id === pendingPrinterId ? (
                    <ActivityIndicator aria-hidden color={colors.primary} />
                  ) : (
                    <AppText variant="subheading" color="primary">
                      {t('labels.printers.connect')}
                    </AppText>
                  )
                }
              />
            </Touchable>
          ))}
        </RowCard>
      )}
      {isEmpty && scan.isScanning && <SkeletonCards count={1} />}
      {isEmpty && !scan.isScanning && (
        <StateMessage
          icon="print-outline"
          title={t(
            selectedPrinterId
              ? 'labels.printers.noOthers'
              : 'labels.printers.none',
          )}
          message={t('labels.printers.noneMessage')}
          testID="no-printers"
        />
      )}
    </>
  );
}
