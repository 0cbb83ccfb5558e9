import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function NotificationsScreen(): ReactElement {
  return (
    <Screen
      header={<BackHeader title="Notifications" />}
      testID="notifications-screen"
    >
      {null}
    </Screen>
  );
}
