import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function SeriesScreen(
  _props: StaticScreenProps<{ seriesId: string; name?: string }>,
): ReactElement {
  return (
    <Screen header={<BackHeader title="Series" />} testID="series-screen">
      {null}
    </Screen>
  );
}
