import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/sheets/ConfirmProvider';
import { showToast } from '../../../components/toast';
import { useDevice } from '../../../hooks/useDevice';
import type { PrinterErrorCode } from '../../../services/device/printer';
import { getSettingsOpener } from '../../../services/printing/bluetoothAccess';

type ReportProblem = (
  problem: PrinterErrorCode,
  retry: () => void,
) => Promise<void>;

/** Offers the phone's settings where they solve the problem, and otherwise a toast with Retry. */
export function useReportProblem(): ReportProblem {
  const { t } = useTranslation();
  const device = useDevice();
  const confirm = useConfirm();
  return async (problem, retry) => {
    const message = t(`labels.problems.${problem}.message`);
    const openSettings = getSettingsOpener(device, problem);
    if (!openSettings) {
      const action = { label: t('common.retry'), onPress: retry };
      showToast({ tone: 'error', message, action });
      return;
    }
    const shouldOpenSettings = await confirm({
      title: t(`labels.problems.${problem}.title`),
      message,
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (shouldOpenSettings) {
      await openSettings();
    }
  };
}
