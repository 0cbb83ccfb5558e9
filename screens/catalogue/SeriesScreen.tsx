import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/states/StateMessage';
import { useSeriesVarietyPagesInfiniteQuery } from '../../services/api/endpoints/catalogue';
import { VarietyGrid } from './VarietyGrid';

export function SeriesScreen({
  route,
}: StaticScreenProps<{ seriesId: string; name?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { seriesId, name } = route.params;
  const query = useSeriesVarietyPagesInfiniteQuery({ seriesId });
  const title =
    query.currentData?.pages[0]?.items[0]?.seriesName ??
    name ??
    t('catalogue.series.title');
  return (
    <Screen
      header={<BackHeader title={title} />}
      savedAt={query.fulfilledTimeStamp}
      testID="series-screen"
    >
      <VarietyGrid
        query={query}
        empty={
          <StateMessage
            icon="flower-outline"
            title={t('catalogue.series.emptyTitle')}
            message={t('catalogue.series.emptyMessage')}
            action={{
              title: t('catalogue.series.browse'),
              onPress: navigation.goBack,
            }}
            testID="series-empty"
          />
        }
      />
    </Screen>
  );
}
