import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function RecoverAccountScreen(): ReactElement {
  return (
    <Screen
      header={<BackHeader title="RecoverAccount" />}
      testID="recover-account-screen"
    >
      {null}
    </Screen>
  );
}
