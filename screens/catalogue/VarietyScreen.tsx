import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function VarietyScreen(
  _props: StaticScreenProps<{ varietyId: string }>,
): ReactElement {
  return (
    <Screen header={<BackHeader title="Variety" />} testID="variety-screen">
      {null}
    </Screen>
  );
}
