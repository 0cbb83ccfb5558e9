import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function RequestsScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Requests" />} testID="requests-screen">
      {null}
    </Screen>
  );
}
