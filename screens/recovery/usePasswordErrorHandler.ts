import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import { toApiError } from '../../services/api/errors';

type ErrorHandler = (error: unknown) => void;

/** Passes a refusal to `handleRefusal`. Without a response the new password may be in effect, and a toast says so. */
export function usePasswordErrorHandler(
  handleRefusal: ErrorHandler,
): ErrorHandler {
  const { t } = useTranslation();
  return error => {
    if (toApiError(error).status === null) {
      showToast({ tone: 'error', message: t('recovery.password.unconfirmed') });
    } else {
      handleRefusal(error);
    }
  };
}
