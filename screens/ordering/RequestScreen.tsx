import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function RequestScreen(
  _props: StaticScreenProps<{ requestId: string }>,
): ReactElement {
  return (
    <Screen header={<BackHeader title="Request" />} testID="request-screen">
      {null}
    </Screen>
  );
}
