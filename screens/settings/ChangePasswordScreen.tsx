import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function ChangePasswordScreen(): ReactElement {
  return (
    <Screen
      header={<BackHeader title="ChangePassword" />}
      testID="change-password-screen"
    >
      {null}
    </Screen>
  );
}
