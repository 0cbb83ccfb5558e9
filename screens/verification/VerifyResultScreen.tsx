import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function VerifyResultScreen(
  _props: StaticScreenProps<{ code: string; idempotencyKey: string }>,
): ReactElement {
  return (
    <Screen
      header={<BackHeader title="VerifyResult" />}
      testID="verify-result-screen"
    >
      {null}
    </Screen>
  );
}
