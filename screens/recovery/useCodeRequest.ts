import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseMobileNumber } from '../../domain/phone';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequestResetCodeMutation } from '../../services/api/endpoints/recovery';
import { toApiError } from '../../services/api/errors';

const RESEND_INTERVAL_MS = 60_000;
/** A refusal that ends later than this is the daily limit, with room for a wrong phone clock. */
const MAX_RESEND_WAIT_MS = 5 * 60_000;

interface Outcome {
  phone: string;
  message: string;
  isSent: boolean;
  resendAtMs?: number;
}

interface CodeRequest {
  /** Resolves to whether a code is on its way. */
  requestCode(): Promise<boolean>;
  isRequesting: boolean;
  /** The result of the last request for the phone that is now in the field. */
  outcome?: Outcome;
  resendSeconds: number;
}

export function useCodeRequest(phoneText: string): CodeRequest {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const getErrorText = useErrorText();
  const [postRequest, { isLoading }] = useRequestResetCodeMutation();
  const [lastOutcome, setLastOutcome] = useState<Outcome>();
  const phone = parseMobileNumber(phoneText) ?? phoneText;
  const outcome = lastOutcome?.phone === phone ? lastOutcome : undefined;
  const resendSeconds = useCountdown(outcome?.resendAtMs);

  const describeFailure = (error: unknown): Outcome => {
    const retryAt = toApiError(error).body?.retryAt;
    if (!retryAt) {
      return { phone, isSent: false, message: getErrorText(error) };
    }
    const retryAtMs = Date.parse(retryAt);
    if (retryAtMs - Date.now() > MAX_RESEND_WAIT_MS) {
      const time = formatDayTime(retryAt);
      const message = t('recovery.code.limitReached', { time });
      return { phone, isSent: false, message };
    }
    return {
      phone,
      isSent: false,
      message: t('recovery.code.tooSoon'),
      resendAtMs: Math.min(retryAtMs, Date.now() + RESEND_INTERVAL_MS),
    };
  };

  const requestCode = async (): Promise<boolean> => {
    const { error } = await postRequest({ resetCodeCreate: { phone } });
    setLastOutcome(
      error
        ? describeFailure(error)
        : {
            phone,
            isSent: true,
            message: t('recovery.code.sent'),
            resendAtMs: Date.now() + RESEND_INTERVAL_MS,
          },
    );
    return !error;
  };

  return { requestCode, isRequesting: isLoading, outcome, resendSeconds };
}
