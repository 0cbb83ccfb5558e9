import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function OrdersScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Orders" />} testID="orders-screen">
      {null}
    </Screen>
  );
}
