import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function TermsScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Terms" />} testID="terms-screen">
      {null}
    </Screen>
  );
}
