import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function ContactScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Contact" />} testID="contact-screen">
      {null}
    </Screen>
  );
}
