import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import {
  createCartLine,
  MAX_CART_LINES,
  type Offer,
} from '../../../domain/cart';
import { useUserId } from '../../../hooks/useUserId';
import { addCartLine } from '../../../store/cart';
import { useAppDispatch } from '../../../store/hooks';

/** Returns a function that adds an offer to the cart, or says why it cannot and returns false. */
export function useAddToCart(): (offer: Offer, qty: number | null) => boolean {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  return (offer, qty) => {
    const line = createCartLine(offer, qty);
    const refusal = line && dispatch(addCartLine(userId, line));
    if (refusal) {
      showToast({
        tone: 'error',
        message: t(`ordering.refusals.${refusal}`, { max: MAX_CART_LINES }),
        action: {
          label: t('ordering.cart.title'),
          onPress: () => navigation.navigate('Cart'),
        },
      });
    }
    return line !== null && refusal === null;
  };
}
