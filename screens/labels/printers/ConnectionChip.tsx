import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';
import type { Tone } from '../../../theme';
import {
  useConnectionStatus,
  type ConnectionStatus,
} from '../printing/usePrinterSession';

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  connected: 'success',
  connecting: 'primary',
  disconnected: 'warning',
};

interface ConnectionChipProps {
  printerId: string;
  testID: string;
}

export function ConnectionChip({
  printerId,
  testID,
}: ConnectionChipProps): ReactElement {
  const { t } = useTranslation();
  const status = useConnectionStatus(printerId);
  return (
    <StatusChip
      label={t(`labels.printers.status.${status}`)}
      tone={STATUS_TONES[status]}
      testID={testID}
    />
  );
}
