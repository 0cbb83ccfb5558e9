import type {
  EndpointBuilder,
  InfiniteQueryDefinition,
} from '@reduxjs/toolkit/query';
import { baseApi, type CacheTag } from './baseApi';
import type { ApiBaseQuery, ApiRequest, EndpointOptions } from './baseQuery';

type Cursor = string | null;

export interface Page<Item> {
  items: Item[];
  nextCursor?: Cursor;
}

interface ListEndpoint<Arg, Result> {
  name: string;
  Types: { QueryArg: Arg; ResultType: Result };
}

interface PagedQueryOptions extends EndpointOptions {
  providesTags?: CacheTag[];
}

type RequestBuilder = (arg: object) => ApiRequest;

function getRequestBuilder(endpointName: string): RequestBuilder {
  let buildRequest!: RequestBuilder;
  baseApi.enhanceEndpoints({
    endpoints: {
      [endpointName]: (definition: { query: RequestBuilder }) => {
        buildRequest = definition.query;
      },
    },
  });
  return buildRequest;
}

/** Defines an infinite query over a generated `{items, nextCursor}` endpoint. Its argument is the endpoint's, without `cursor`. */
export function definePagedQuery<Arg, Result extends Page<unknown>>(
  build: EndpointBuilder<ApiBaseQuery, CacheTag, 'api'>,
  endpoint: ListEndpoint<Arg, Result>,
  { providesTags, persist }: PagedQueryOptions = {},
): InfiniteQueryDefinition<
  Omit<Arg, 'cursor'>,
  Cursor,
  ApiBaseQuery,
  CacheTag,
  Result,
  'api'
> {
  const buildRequest = getRequestBuilder(endpoint.name);
  return build.infiniteQuery<Result, Omit<Arg, 'cursor'>, Cursor>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) =>
      buildRequest({ ...queryArg, cursor: pageParam }),
    providesTags,
    extraOptions: { persist },
  });
}

/** Returns the items of all loaded pages. The array is new on each call, so memoise it on `data`. */
export function getPageItems<Item>(
  data: { pages: Page<Item>[] } | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
