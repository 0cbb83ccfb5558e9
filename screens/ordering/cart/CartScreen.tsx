import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { RowCard } from '../../../components/Card';
import { TextField } from '../../../components/forms/TextField';
import { BackHeader } from '../../../components/layout/headers';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { StateMessage } from '../../../components/states/StateMessage';
import { planCheckout } from '../../../domain/checkout';
import { useFieldErrorText } from '../../../hooks/useErrorText';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useUserId } from '../../../hooks/useUserId';
import { useListAddressesQuery } from '../../../services/api/endpoints/addresses';
import { detailsChanged, selectCart } from '../../../store/cart';
import { refreshCartOffers } from '../../../store/checkout';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectHasWriteFailed } from '../../../store/storageStatus';
import { useOpenShop } from '../useOpenShop';
import { AddressSection } from './AddressSection';
import { CartFooter } from './CartFooter';
import { CartLineRow } from './CartLineRow';
import { ChangesNotice } from './ChangesNotice';
import { MonthConflictNotice } from './MonthConflictNotice';
import { MonthSection } from './MonthSection';
import { useSubmission } from './useSubmission';

const MAX_NOTE_LENGTH = 500;

export function CartScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const openShop = useOpenShop();
  const getFieldErrorText = useFieldErrorText();
  const isOffline = useIsOffline();
  const cart = useAppSelector(selectCart);
  const hasWriteFailed = useAppSelector(state =>
    selectHasWriteFailed(state, 'cart'),
  );
  const isLocked = cart.pendingSubmission !== null;
  const [isSplit, setIsSplit] = useState(isLocked);

  const addressQuery = useListAddressesQuery({});
  const addresses = addressQuery.currentData?.items;
  const addressId = cart.pendingSubmission?.body.addressId ?? cart.addressId;
  // The default address is listed first. A chosen address that was deleted is not replaced by it.
  const address =
    addressId === null
      ? addresses?.[0]
      : addresses?.find(({ id }) => id === addressId);
  const checkout = planCheckout({
    lines: cart.lines,
    addressId: address?.id,
    chosenMonth: cart.arrivalMonth,
    isSplit,
  });
  const { submit, isSubmitting, fields } = useSubmission(checkout, address?.id);

  useFocusEffect(
    useCallback(() => {
      if (!isOffline) {
        dispatch(refreshCartOffers(userId));
      }
    }, [dispatch, isOffline, userId]),
  );

  const scrollRef = useRef<ScrollView>(null);
  const isUnconfirmed = isLocked && !isSubmitting;
  const needsAttention =
    isUnconfirmed || checkout.blocker === 'unconfirmedChanges';
  useEffect(() => {
    if (needsAttention) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [needsAttention]);

  const header = <BackHeader title={t('ordering.cart.title')} />;
  if (cart.lines.length === 0) {
    return (
      <Screen header={header} testID="cart-screen">
        <ScrollContent>
          <StateMessage
            icon="cart-outline"
            title={t('ordering.cart.emptyTitle')}
            message={t('ordering.cart.emptyMessage')}
            action={{ title: t('ordering.openShop'), onPress: openShop }}
            testID="cart-empty"
          />
        </ScrollContent>
      </Screen>
    );
  }

  const splitByMonth = (arrivalMonth: string): void => {
    dispatch(detailsChanged({ userId, arrivalMonth }));
    setIsSplit(true);
  };

  return (
    <Screen
      header={header}
      footer={
        <CartFooter
          checkout={checkout}
          isPending={isLocked}
          isSubmitting={isSubmitting}
          onSubmit={submit}
        />
      }
      testID="cart-screen"
    >
      <ScrollContent ref={scrollRef}>
        {hasWriteFailed && (
          <Notice tone="error" title={t('common.storageFailed')} />
        )}
        {isUnconfirmed && (
          <Notice
            title={t('ordering.cart.pendingTitle')}
            message={t('ordering.cart.pendingMessage')}
            testID="cart-pending"
          />
        )}
        <ChangesNotice />
        {!isLocked && (
          <MonthConflictNotice
            lines={cart.lines}
            checkout={checkout}
            onSplit={splitByMonth}
            onCancelSplit={() => setIsSplit(false)}
          />
        )}
        <RowCard>
          {cart.lines.map((line, index) => (
            <CartLineRow
              key={line.specId}
              line={line}
              index={index}
              isLocked={isLocked}
              isKept={!checkout.lines.includes(line)}
              showsMonths={checkout.offeredMonths.length === 0}
            />
          ))}
        </RowCard>
        <AddressSection
          query={addressQuery}
          address={address}
          isLocked={isLocked}
          error={getFieldErrorText(fields?.addressId)}
        />
        <MonthSection
          checkout={checkout}
          isLocked={isLocked}
          error={getFieldErrorText(fields?.arrivalMonth)}
        />
        <TextField
          label={t('ordering.cart.note')}
          hideLabel
          placeholder={t('ordering.cart.note')}
          value={cart.note}
          onChangeText={note => dispatch(detailsChanged({ userId, note }))}
          editable={!isLocked}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          error={getFieldErrorText(fields?.note)}
          testID="cart-note"
        />
      </ScrollContent>
    </Screen>
  );
}
