import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import {
  QueryFallback,
  StaleDataNotice,
} from '../../components/states/QueryFallback';
import { isNotFound } from '../../components/states/queryState';
import { showToast } from '../../components/toast';
import { useColors } from '../../hooks/useColors';
import { useDevice } from '../../hooks/useDevice';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetArticleQuery } from '../../services/api/endpoints/catalogue';
import type { ArticleRead } from '../../services/api/generated';
import { buildArticleDocument } from '../../styles/articleDocument';
import { PageSkeleton } from './PageSkeleton';

export function ArticleScreen({
  route,
}: StaticScreenProps<{ articleId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useGetArticleQuery({ articleId: route.params.articleId });
  const article = isNotFound(query) ? undefined : query.currentData;
  return (
    <Screen
      header={<BackHeader title={t('catalogue.articles.articleTitle')} />}
      toolbar={article && <StaleDataNotice query={query} />}
      savedAt={query.fulfilledTimeStamp}
      testID="article-screen"
    >
      {article ? (
        <ArticleBody article={article} />
      ) : (
        <QueryFallback query={query} skeleton={<PageSkeleton />} />
      )}
    </Screen>
  );
}

function ArticleBody({ article }: { article: ArticleRead }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const { ArticleView, apiUrl, links } = useDevice();
  const openLink = (url: string): void => {
    links.openUrl(url).catch(() =>
      showToast({
        tone: 'error',
        message: t('catalogue.articles.linkFailed'),
      }),
    );
  };
  return (
    <ArticleView
      html={buildArticleDocument({
        ...article,
        dateText: formatDate(article.publishedAt),
        serverUrl: apiUrl,
        colors,
      })}
      baseUrl={apiUrl}
      backgroundColor={colors.background}
      onLinkPress={openLink}
    />
  );
}
