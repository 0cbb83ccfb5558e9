import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/forms/SearchField';
import { IconAction } from '../../components/IconAction';
import { TabHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/states/StateMessage';
import { useSearchText } from '../../hooks/useSearchText';
import {
  useSeriesPagesInfiniteQuery,
  useVarietySearchPagesInfiniteQuery,
} from '../../services/api/endpoints/catalogue';
import { CatalogueOverview } from './CatalogueOverview';
import { VarietyGrid } from './VarietyGrid';

/** The banner and full rows of two, three or four tiles. */
const SERIES_PAGE_SIZE = 13;

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearchText();
  const seriesQuery = useSeriesPagesInfiniteQuery({ limit: SERIES_PAGE_SIZE });
  return (
    <Screen
      header={
        <TabHeader
          icon="flower-outline"
          title={t('appName')}
          subtitle={t('catalogue.subtitle')}
          actions={
            <IconAction
              icon="call-outline"
              variant="outlined"
              label={t('catalogue.contact')}
              onPress={() => navigation.navigate('Contact')}
              testID="catalogue-contact"
            />
          }
        />
      }
      toolbar={
        <SearchField
          value={search.text}
          onChangeText={search.setText}
          placeholder={t('catalogue.searchPlaceholder')}
          testID="catalogue-search"
        />
      }
      savedAt={search.query ? undefined : seriesQuery.fulfilledTimeStamp}
      testID="catalogue-screen"
    >
      {search.query ? (
        <SearchResults
          search={search.query}
          onClear={() => search.setText('')}
        />
      ) : (
        <CatalogueOverview seriesQuery={seriesQuery} />
      )}
    </Screen>
  );
}

function SearchResults({
  search,
  onClear,
}: {
  search: string;
  onClear(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <VarietyGrid
      query={useVarietySearchPagesInfiniteQuery({ search })}
      empty={
        <StateMessage
          icon="search-outline"
          title={t('catalogue.noMatchTitle', { search })}
          message={t('catalogue.noMatchMessage')}
          action={{
            title: t('common.clearSearch'),
            variant: 'secondary',
            onPress: onClear,
          }}
          testID="no-match"
        />
      }
    />
  );
}
