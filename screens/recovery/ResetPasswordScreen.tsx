import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function ResetPasswordScreen(): ReactElement {
  return (
    <Screen
      header={<BackHeader title="ResetPassword" />}
      testID="reset-password-screen"
    >
      {null}
    </Screen>
  );
}
