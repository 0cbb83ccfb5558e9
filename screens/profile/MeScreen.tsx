import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function MeScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Me" />} testID="me-screen">
      {null}
    </Screen>
  );
}
