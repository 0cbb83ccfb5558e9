import type { Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { toApiError } from '../../services/api/errors';
import type { PhoneProof } from '../../services/api/generated';

/** Like `useSubmitErrorHandler`, and explains what to do about a refused code. */
export function useProofErrorHandler<Values extends PhoneProof>(
  form: UseFormReturn<Values>,
): (error: unknown) => void {
  const { t } = useTranslation();
  const handleSubmitError = useSubmitErrorHandler(form);
  return error => {
    if (toApiError(error).code === 'invalidResetCode') {
      form.setError(
        'code' as Path<Values>,
        { message: t('recovery.code.refused') },
        { shouldFocus: true },
      );
    } else {
      handleSubmitError(error);
    }
  };
}
