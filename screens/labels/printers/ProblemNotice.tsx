import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useDevice } from '../../../hooks/useDevice';
import type { PrinterErrorCode } from '../../../services/device/printer';
import { getSettingsOpener } from '../../../services/printing/bluetoothAccess';

interface ProblemNoticeProps {
  problem: PrinterErrorCode;
  onRetry(): void;
}

export function ProblemNotice({
  problem,
  onRetry,
}: ProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const openSettings = getSettingsOpener(useDevice(), problem);
  return (
    <Notice
      title={t(`labels.problems.${problem}.title`)}
      message={t(`labels.problems.${problem}.message`)}
      testID="bluetooth-problem"
    >
      {openSettings && (
        <Button
          compact
          grow
          variant="secondary"
          icon="settings-outline"
          title={t('common.openSettings')}
          onPress={openSettings}
          testID="bluetooth-settings"
        />
      )}
      <Button
        compact
        grow
        variant="secondary"
        title={t('common.retry')}
        onPress={onRetry}
        testID="bluetooth-retry"
      />
    </Notice>
  );
}
