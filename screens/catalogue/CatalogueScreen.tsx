import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function CatalogueScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Catalogue" />} testID="catalogue-screen">
      {null}
    </Screen>
  );
}
