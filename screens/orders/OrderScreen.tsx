import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function OrderScreen(
  _props: StaticScreenProps<{ orderId: string }>,
): ReactElement {
  return (
    <Screen header={<BackHeader title="Order" />} testID="order-screen">
      {null}
    </Screen>
  );
}
