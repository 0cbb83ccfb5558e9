import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { listLineChanges, type LineChange } from '../../../domain/cartRevision';
import { formatInteger, formatYuan } from '../../../domain/money';
import { useUserId } from '../../../hooks/useUserId';
import { revisionsAccepted, selectCart } from '../../../store/cart';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useOfferText } from '../useOfferText';

/** Shows old and new terms of each changed line, for the grower to confirm. */
export function ChangesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const { describeLine, describeMonths } = useOfferText();
  const { lines, arrivalMonth, pendingSubmission } = useAppSelector(selectCart);
  if (pendingSubmission || lines.every(line => line.revision === undefined)) {
    return null;
  }

  const describeChange = (name: string, change: LineChange): string => {
    switch (change.kind) {
      case 'price':
        return t('ordering.changes.price', {
          name,
          oldPrice: formatYuan(change.oldPriceFen),
          newPrice: formatYuan(change.newPriceFen),
        });
      case 'months':
        return t('ordering.changes.months', {
          name,
          oldMonths: describeMonths(change.oldMonths),
          newMonths: describeMonths(change.newMonths),
        });
      case 'quantityRule':
        return t('ordering.changes.quantityRule', {
          name,
          min: formatInteger(change.minQty),
          multiple: formatInteger(change.qtyMultiple),
        });
      default:
        return t(`ordering.changes.${change.kind}`, { name });
    }
  };
  const descriptions = lines.flatMap(line =>
    line.revision === undefined
      ? []
      : listLineChanges(line, line.revision, arrivalMonth).map(change =>
          describeChange(describeLine(line), change),
        ),
  );

  return (
    <Notice
      title={t('ordering.changes.title')}
      message={descriptions.join('\n')}
      testID="cart-changes"
    >
      <Button
        title={t('ordering.changes.accept')}
        variant="secondary"
        compact
        grow
        onPress={() => dispatch(revisionsAccepted({ userId }))}
        testID="accept-changes"
      />
    </Notice>
  );
}
