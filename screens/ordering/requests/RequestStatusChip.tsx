import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';
import type { RequestStatus } from '../../../services/api/generated';
import type { Tone } from '../../../theme';

const STATUS_TONES: Record<RequestStatus, Tone> = {
  submitted: 'primary',
  reviewing: 'warning',
  accepted: 'success',
  converted: 'success',
  rejected: 'error',
  cancelled: 'neutral',
};

export const REQUEST_STATUSES = Object.keys(STATUS_TONES) as RequestStatus[];

export function RequestStatusChip({
  status,
}: {
  status: RequestStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`ordering.requestStatus.${status}`)}
      tone={STATUS_TONES[status]}
      testID="request-status"
    />
  );
}
