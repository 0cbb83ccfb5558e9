import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function AccountScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Account" />} testID="account-screen">
      {null}
    </Screen>
  );
}
