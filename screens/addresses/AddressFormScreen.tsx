import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function AddressFormScreen(
  _props: StaticScreenProps<{ addressId?: string } | undefined>,
): ReactElement {
  return (
    <Screen
      header={<BackHeader title="AddressForm" />}
      testID="address-form-screen"
    >
      {null}
    </Screen>
  );
}
