import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { showToast } from '../components/toast';
import { isApiError } from '../services/api/errors';
import { useErrorText, useFieldErrorText } from './useErrorText';

/** Returns a handler that shows a 422 at the form's fields, and any other failure in a toast. */
export function useSubmitErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: unknown) => void {
  const getFieldErrorText = useFieldErrorText();
  const getErrorText = useErrorText();
  return error => {
    const fieldErrors = Object.entries(
      (isApiError(error) && error.fields) || {},
    ).filter(([name]) => name in form.getValues());
    fieldErrors.forEach(([name, code], index) => {
      const message = getFieldErrorText(code);
      form.setError(
        name as FieldPath<Values>,
        { message },
        { shouldFocus: index === 0 },
      );
    });
    if (fieldErrors.length === 0) {
      showToast({ tone: 'error', message: getErrorText(error) });
    }
  };
}
