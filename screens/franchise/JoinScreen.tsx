import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function JoinScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Join" />} testID="join-screen">
      {null}
    </Screen>
  );
}
