import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../services/api/errors';
import type { FieldCode } from '../services/api/generated';

/** Returns a function that words any failed call in the user's language. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const defaultValue = t('errors.unknown');
      return isApiError(error)
        ? t(`errors.codes.${error.code}`, { defaultValue })
        : defaultValue;
    },
    [t],
  );
}

/** Returns a function that words the error code of one field of a 422 response. */
export function useFieldErrorText(): (
  code: FieldCode | undefined,
) => string | undefined {
  const { t } = useTranslation();
  return code =>
    code &&
    t(`errors.fields.${code}`, { defaultValue: t('errors.fields.invalid') });
}
