import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function VerifyScreen(
  _props: StaticScreenProps<{ code?: string } | undefined>,
): ReactElement {
  return (
    <Screen header={<BackHeader title="Verify" />} testID="verify-screen">
      {null}
    </Screen>
  );
}
