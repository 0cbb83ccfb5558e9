import { generatedApi } from '../generated';
import { definePagedQuery } from '../paging';

const { endpoints } = generatedApi;
const SAVED = { persist: 'public' } as const;

export const {
  useGetVarietyQuery,
  useGetArticleQuery,
  useSeriesPagesInfiniteQuery,
  useSeriesVarietyPagesInfiniteQuery,
  useVarietySearchPagesInfiniteQuery,
  useArticlePagesInfiniteQuery,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getVariety: { extraOptions: SAVED },
      getArticle: { extraOptions: SAVED },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      seriesPages: definePagedQuery(build, endpoints.listSeries, SAVED),
      seriesVarietyPages: definePagedQuery(
        build,
        endpoints.listSeriesVarieties,
        SAVED,
      ),
      // Not saved: each search would evict a page that was opened.
      varietySearchPages: definePagedQuery(build, endpoints.searchVarieties),
      articlePages: definePagedQuery(build, endpoints.listArticles, SAVED),
    }),
  });
