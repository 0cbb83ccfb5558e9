import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Settings" />} testID="settings-screen">
      {null}
    </Screen>
  );
}
