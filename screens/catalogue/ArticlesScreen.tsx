import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { SkeletonCards } from '../../components/states/skeletons';
import { StateMessage } from '../../components/states/StateMessage';
import { useArticlePagesInfiniteQuery } from '../../services/api/endpoints/catalogue';
import { ArticleCard } from './ArticleCard';

export function ArticlesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useArticlePagesInfiniteQuery({});
  return (
    <Screen
      header={<BackHeader title={t('catalogue.articles.title')} />}
      savedAt={query.fulfilledTimeStamp}
      testID="articles-screen"
    >
      <PagedList
        query={query}
        skeleton={<SkeletonCards imageSize={64} />}
        empty={
          <StateMessage
            icon="book-outline"
            title={t('catalogue.articles.emptyTitle')}
            message={t('catalogue.articles.emptyMessage')}
            action={{
              title: t('catalogue.articles.browse'),
              onPress: navigation.goBack,
            }}
            testID="articles-empty"
          />
        }
        keyExtractor={article => article.id}
        renderItem={({ item }) => <ArticleCard article={item} />}
      />
    </Screen>
  );
}
