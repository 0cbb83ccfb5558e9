import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Privacy" />} testID="privacy-screen">
      {null}
    </Screen>
  );
}
