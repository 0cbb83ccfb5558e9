import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';

export function ArticleScreen(
  _props: StaticScreenProps<{ articleId: string }>,
): ReactElement {
  return (
    <Screen header={<BackHeader title="Article" />} testID="article-screen">
      {null}
    </Screen>
  );
}
