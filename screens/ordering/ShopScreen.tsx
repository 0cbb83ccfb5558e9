import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function ShopScreen(
  _props: StaticScreenProps<
    { varietyId?: string; varietyName?: string } | undefined
  >,
): ReactElement {
  return (
    <Screen header={<BackHeader title="Shop" />} testID="shop-screen">
      {null}
    </Screen>
  );
}
