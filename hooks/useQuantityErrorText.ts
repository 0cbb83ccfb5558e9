import { useTranslation } from 'react-i18next';
import { formatInteger } from '../domain/money';
import { findQuantityError, type QuantityRule } from '../domain/quantity';

/** Explains why `quantity` breaks `rule`; undefined when it is valid. */
export function useQuantityErrorText(
  quantity: number | null,
  rule: QuantityRule,
): string | undefined {
  const { t } = useTranslation();
  const error = findQuantityError(quantity, rule);
  if (error === null) {
    return undefined;
  }
  return t(`validation.quantity.${error}`, {
    min: formatInteger(rule.min),
    max: formatInteger(rule.max),
    multiple: formatInteger(rule.multiple),
  });
}
