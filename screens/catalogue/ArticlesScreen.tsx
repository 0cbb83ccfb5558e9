import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function ArticlesScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Articles" />} testID="articles-screen">
      {null}
    </Screen>
  );
}
