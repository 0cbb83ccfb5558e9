import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/sheets/ConfirmProvider';
import { showToast } from '../../../components/toast';
import { formatInteger, formatYuan } from '../../../domain/money';
import { planReorder, type ReorderRemark } from '../../../domain/reorder';
import { useErrorText } from '../../../hooks/useErrorText';
import { useUserId } from '../../../hooks/useUserId';
import type { RequestRead } from '../../../services/api/generated';
import { linesAdded, selectCart } from '../../../store/cart';
import { fetchOffers } from '../../../store/checkout';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useOfferText } from '../useOfferText';

interface Reorder {
  reorder(): Promise<void>;
  isReordering: boolean;
}

/** "Order again": refills the cart at today's prices, after naming everything that differs. */
export function useReorder(request: RequestRead): Reorder {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const confirm = useConfirm();
  const getErrorText = useErrorText();
  const { describeLine } = useOfferText();
  const cart = useAppSelector(selectCart);
  const [isReordering, setIsReordering] = useState(false);

  const describeRemark = (remark: ReorderRemark): string => {
    const name = describeLine(remark.line);
    switch (remark.kind) {
      case 'price':
        return t('ordering.changes.price', {
          name,
          oldPrice: formatYuan(remark.line.priceFen),
          newPrice: formatYuan(remark.newPriceFen),
        });
      case 'rounded':
      case 'replaced':
        return t(`ordering.reorder.${remark.kind}`, {
          name,
          qty: formatInteger(remark.qty),
        });
      default:
        return t(`ordering.reorder.${remark.kind}`, { name });
    }
  };

  const refillCart = async (): Promise<void> => {
    const offers = await dispatch(
      fetchOffers(request.lines.map(line => line.specId)),
    );
    if (!navigation.isFocused()) {
      return;
    }
    const { lines, remarks } = planReorder(request.lines, offers, cart.lines);
    const isConfirmed =
      remarks.length === 0 ||
      (await confirm({
        title: t('ordering.reorder.title'),
        message: remarks.map(describeRemark).join('\n'),
        confirmLabel:
          lines.length > 0
            ? t('ordering.reorder.confirm', { count: lines.length })
            : t('ordering.reorder.openCart'),
      }));
    if (isConfirmed) {
      dispatch(linesAdded({ userId, lines }));
      navigation.navigate('Cart');
    }
  };

  const reorder = async (): Promise<void> => {
    if (cart.pendingSubmission) {
      showToast({ tone: 'error', message: t('ordering.refusals.locked') });
      navigation.navigate('Cart');
      return;
    }
    setIsReordering(true);
    await refillCart().catch(error =>
      showToast({ tone: 'error', message: getErrorText(error) }),
    );
    setIsReordering(false);
  };

  return { reorder, isReordering };
}
