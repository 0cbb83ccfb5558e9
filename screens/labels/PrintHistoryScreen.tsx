import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function PrintHistoryScreen(): ReactElement {
  return (
    <Screen
      header={<BackHeader title="PrintHistory" />}
      testID="print-history-screen"
    >
      {null}
    </Screen>
  );
}
