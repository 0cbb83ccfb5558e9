import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function ProductionOrdersScreen(): ReactElement {
  return (
    <Screen
      header={<BackHeader title="ProductionOrders" />}
      testID="production-orders-screen"
    >
      {null}
    </Screen>
  );
}
