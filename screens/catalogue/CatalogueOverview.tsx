import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryContent } from '../../components/states/QueryContent';
import type { PagedQueryState } from '../../components/states/queryState';
import { StateMessage } from '../../components/states/StateMessage';
import { useArticlePagesInfiniteQuery } from '../../services/api/endpoints/catalogue';
import type { SeriesRead } from '../../services/api/generated';
import { getPageItems } from '../../services/api/paging';
import { ArticleCard } from './ArticleCard';
import { SeriesCards, SeriesCardsSkeleton } from './SeriesCards';

const LATEST_ARTICLE_COUNT = 2;

/** The catalogue's first page while nothing is searched: series, articles and ways to reach us. */
export function CatalogueOverview({
  seriesQuery,
}: {
  seriesQuery: PagedQueryState<SeriesRead>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const articlesQuery = useArticlePagesInfiniteQuery({});
  const latestArticles = getPageItems(articlesQuery.currentData).slice(
    0,
    LATEST_ARTICLE_COUNT,
  );
  const series = getPageItems(seriesQuery.currentData);
  const refetch = (): Promise<unknown> =>
    Promise.all([seriesQuery.refetch(), articlesQuery.refetch()]);

  return (
    <QueryContent
      query={{ ...seriesQuery, refetch }}
      skeleton={<SeriesCardsSkeleton />}
    >
      {() => (
        <>
          {series.length > 0 ? (
            <SeriesCards series={series} />
          ) : (
            <StateMessage
              icon="flower-outline"
              title={t('catalogue.emptyTitle')}
              message={t('catalogue.emptyMessage')}
              testID="catalogue-empty"
            />
          )}
          {seriesQuery.hasNextPage && (
            <Button
              title={t('catalogue.moreSeries')}
              variant="secondary"
              compact
              loading={seriesQuery.isFetchingNextPage}
              onPress={seriesQuery.fetchNextPage}
              testID="catalogue-more-series"
            />
          )}
          <SectionTitle
            title={t('catalogue.articles.title')}
            trailing={
              <Button
                title={t('catalogue.articles.seeAll')}
                variant="link"
                onPress={() =>
                  navigation.navigate('Tabs', {
                    screen: 'CatalogueTab',
                    params: { screen: 'Articles' },
                  })
                }
                testID="catalogue-articles"
              />
            }
          />
          {latestArticles.map(article => (
            <ArticleCard key={article.id} article={article} />
          ))}
          <RowCard>
            <MenuRow
              icon="storefront-outline"
              title={t('catalogue.joinTitle')}
              subtitle={t('catalogue.joinMessage')}
              onPress={() => navigation.navigate('Join')}
              testID="catalogue-join"
            />
            <MenuRow
              icon="call-outline"
              title={t('catalogue.contact')}
              subtitle={t('catalogue.contactMessage')}
              onPress={() => navigation.navigate('Contact')}
              testID="catalogue-contact-row"
            />
          </RowCard>
        </>
      )}
    </QueryContent>
  );
}
