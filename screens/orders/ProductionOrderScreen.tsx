import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function ProductionOrderScreen(
  _props: StaticScreenProps<{ productionOrderId: string }>,
): ReactElement {
  return (
    <Screen
      header={<BackHeader title="ProductionOrder" />}
      testID="production-order-screen"
    >
      {null}
    </Screen>
  );
}
