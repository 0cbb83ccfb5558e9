import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '../../../components/toast';
import { getValidQuantity } from '../../../domain/cart';
import type { Checkout } from '../../../domain/checkout';
import { useErrorText } from '../../../hooks/useErrorText';
import { useUserId } from '../../../hooks/useUserId';
import type { ApiError } from '../../../services/api/errors';
import type { RequestCreate } from '../../../services/api/generated';
import { selectCart } from '../../../store/cart';
import { submitCart, type SubmissionOutcome } from '../../../store/checkout';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface Submission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** The field errors of the last refusal. */
  fields: ApiError['fields'];
}

/** Submits the checkout, or resends the pending submission, and reports the outcome. */
export function useSubmission(
  { lines, arrivalMonth }: Checkout,
  addressId: string | undefined,
): Submission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const getErrorText = useErrorText();
  const { note, pendingSubmission } = useAppSelector(selectCart);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [fields, setFields] = useState<ApiError['fields']>();
  // A second tap can arrive before the button has rendered as busy.
  const isInFlight = useRef(false);

  const buildBody = (): RequestCreate | null =>
    addressId && arrivalMonth
      ? {
          addressId,
          arrivalMonth,
          note,
          lines: lines.map(line => ({
            specId: line.specId,
            qty: getValidQuantity(line),
            priceFen: line.priceFen,
          })),
        }
      : null;

  const reportOutcome = (outcome: SubmissionOutcome): void => {
    if (outcome.kind === 'created') {
      showToast({
        message: t('ordering.cart.submitted', {
          number: outcome.request.number,
        }),
      });
      if (navigation.isFocused()) {
        navigation.dispatch(
          StackActions.replace('Request', { requestId: outcome.request.id }),
        );
      }
    } else if (outcome.kind === 'storageFailed') {
      showToast({ tone: 'error', message: t('common.storageFailed') });
    } else if (outcome.error.code !== 'quoteChanged') {
      setFields(outcome.error.fields);
      showToast({ tone: 'error', message: getErrorText(outcome.error) });
    }
  };

  const submit = async (): Promise<void> => {
    const body = pendingSubmission?.body ?? buildBody();
    if (body === null || isInFlight.current) {
      return;
    }
    Keyboard.dismiss();
    isInFlight.current = true;
    setIsSubmitting(true);
    setFields(undefined);
    reportOutcome(await dispatch(submitCart(userId, body)));
    isInFlight.current = false;
    setIsSubmitting(false);
  };

  return { submit, isSubmitting, fields };
}
