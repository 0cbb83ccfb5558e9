import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonCards } from '../../components/states/skeletons';
import { StateMessage } from '../../components/states/StateMessage';
import { useListAddressesQuery } from '../../services/api/endpoints/addresses';
import type { AddressRead } from '../../services/api/generated';
import { AddressForm } from './AddressForm';

/** Route parameters outlive a session, so they hold an address's id and none of its text. */
type AddressFormScreenProps = StaticScreenProps<
  { addressId?: string; isForCart?: boolean } | undefined
>;

export function AddressFormScreen({
  route,
}: AddressFormScreenProps): ReactElement {
  const { addressId, isForCart } = route.params ?? {};
  return addressId === undefined ? (
    <AddressForm isForCart={isForCart} />
  ) : (
    <SavedAddressForm addressId={addressId} />
  );
}

function SavedAddressForm({ addressId }: { addressId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useListAddressesQuery({}, { refetchOnMountOrArgChange: false });
  // The first match is kept, so that a reload of the list cannot discard typed text.
  const [address, setAddress] = useState<AddressRead>();
  if (address) {
    return <AddressForm address={address} />;
  }
  const match = query.currentData?.items.find(({ id }) => id === addressId);
  if (match) {
    setAddress(match);
  }
  return (
    <Screen
      header={<BackHeader title={t('addresses.edit')} />}
      testID="address-form-screen"
    >
      <QueryContent query={query} skeleton={<SkeletonCards count={3} />}>
        {() => (
          <StateMessage
            icon="help-circle-outline"
            tone="neutral"
            title={t('states.notFoundTitle')}
            message={t('states.notFoundMessage')}
            testID="error-state"
          />
        )}
      </QueryContent>
    </Screen>
  );
}
