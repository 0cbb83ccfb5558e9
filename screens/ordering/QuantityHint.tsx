import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { getQuantityRule, type Offer } from '../../domain/cart';
import { formatInteger } from '../../domain/money';
import { useQuantityErrorText } from '../../hooks/useQuantityErrorText';

/** Below a stepper: what is wrong with the quantity, or else the offer's minimum and tray size. */
export function QuantityHint({
  offer,
  qty,
}: {
  offer: Offer;
  qty: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useQuantityErrorText(qty, getQuantityRule(offer));
  if (errorText) {
    return (
      <AppText
        variant="caption"
        color="error"
        aria-live="polite"
        testID="quantity-error"
      >
        {errorText}
      </AppText>
    );
  }
  const rules = [
    offer.minQty > 1 &&
      t('ordering.minimum', { qty: formatInteger(offer.minQty) }),
    offer.qtyMultiple > 1 &&
      t('ordering.tray', { qty: formatInteger(offer.qtyMultiple) }),
  ].filter(Boolean);
  return rules.length > 0 ? (
    <AppText variant="caption" color="muted">
      {rules.join(' · ')}
    </AppText>
  ) : null;
}
