import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function AddressesScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Addresses" />} testID="addresses-screen">
      {null}
    </Screen>
  );
}
