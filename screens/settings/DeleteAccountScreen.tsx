import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen
      header={<BackHeader title="DeleteAccount" />}
      testID="delete-account-screen"
    >
      {null}
    </Screen>
  );
}
