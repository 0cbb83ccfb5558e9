import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function CartScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Cart" />} testID="cart-screen">
      {null}
    </Screen>
  );
}
