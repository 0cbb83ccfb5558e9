import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function LabelsScreen(
  _props: StaticScreenProps<{ prefill?: Record<string, string> } | undefined>,
): ReactElement {
  return (
    <Screen header={<BackHeader title="Labels" />} testID="labels-screen">
      {null}
    </Screen>
  );
}
