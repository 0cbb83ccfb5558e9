import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseMobileNumber } from '../../domain/phone';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequestResetCodeMutation } from '../../services/api/endpoints/recovery';
import { toApiError } from '../../services/api/errors';

const RESEND_INTERVAL_MS = 60_000;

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
    const { code, retryAfterSeconds } = toApiError(error);
    if (code !== 'rateLimited' || retryAfterSeconds === undefined) {
      return { phone, isSent: false, message: getErrorText(error) };
    }
    const waitMs = retryAfterSeconds * 1000;
    const resendAtMs = Date.now() + waitMs;
    if (waitMs > RESEND_INTERVAL_MS) {
      const time = formatDayTime(resendAtMs);
      const message = t('recovery.code.limitReached', { time });
      return { phone, isSent: false, message };
    }
    return {
      phone,
      isSent: false,
      message: t('recovery.code.tooSoon'),
      resendAtMs,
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
