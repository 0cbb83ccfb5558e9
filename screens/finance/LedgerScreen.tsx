import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function LedgerScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Ledger" />} testID="ledger-screen">
      {null}
    </Screen>
  );
}
