import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FooterHint } from '../../../components/layout/FooterHint';
import { useConfirm } from '../../../components/sheets/ConfirmProvider';
import { showToast } from '../../../components/toast';
import { useCallManagerAction } from '../../../hooks/useCallManagerAction';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useCancelRequestMutation } from '../../../services/api/endpoints/ordering';
import { toApiError } from '../../../services/api/errors';
import type { RequestRead } from '../../../services/api/generated';
import { layout } from '../../../styles/layout';
import { useReorder } from './useReorder';

export function RequestActions({
  request,
}: {
  request: RequestRead;
}): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getErrorText = useErrorText();
  const isOffline = useIsOffline();
  const callAction = useCallManagerAction();
  const { reorder, isReordering } = useReorder(request);
  const [cancelRequest, { isLoading: isCancelling }] =
    useCancelRequestMutation();

  const confirmCancellation = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('ordering.request.cancelTitle'),
      message: t('ordering.request.cancelMessage', { number: request.number }),
      confirmLabel: t('ordering.request.cancel'),
      cancelLabel: t('ordering.request.keep'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await cancelRequest({ requestId: request.id });
    // An earlier attempt whose response was lost has already cancelled it.
    const isCancelled =
      !error || toApiError(error).body?.currentStatus === 'cancelled';
    showToast(
      isCancelled
        ? { message: t('ordering.request.cancelled') }
        : { tone: 'error', message: getErrorText(error) },
    );
  };

  return (
    <>
      {isOffline && <FooterHint text={t('offline.actionUnavailable')} />}
      <View style={layout.buttonRow}>
        {request.status === 'submitted' ? (
          <Button
            title={t('ordering.request.cancel')}
            variant="destructive"
            grow
            onPress={confirmCancellation}
            loading={isCancelling}
            disabled={isOffline}
            testID="cancel-request"
          />
        ) : (
          callAction && <Button variant="secondary" grow {...callAction} />
        )}
        <Button
          title={t('ordering.reorder.action')}
          icon="repeat"
          grow
          onPress={reorder}
          loading={isReordering}
          disabled={isOffline}
          testID="order-again"
        />
      </View>
    </>
  );
}
