import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../services/api/errors';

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
