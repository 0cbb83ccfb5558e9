import type { Action } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { ApiClient } from './client';
import { toApiError, type ApiError } from './errors';

/** The request that a generated endpoint describes. */
export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
  body?: unknown;
}

/** Public results stay on the phone for everyone; private ones are erased when the session ends. */
export type PersistScope = 'public' | 'private';

export interface EndpointOptions {
  /** Saves the query's last result for offline reading. */
  persist?: PersistScope;
}

export interface CallMeta extends EndpointOptions {
  /** The token that the call was sent with. */
  token: string | null;
}

export type ApiBaseQuery = BaseQueryFn<
  ApiRequest,
  unknown,
  ApiError,
  EndpointOptions,
  CallMeta
>;

export const baseQuery: ApiBaseQuery = async (
  { url, method, params, headers, body },
  { extra, signal },
  options,
) => {
  const { client } = extra as { client: ApiClient };
  // Saving the result of each search would displace the pages that are read offline.
  const persist = params?.q ? undefined : options?.persist;
  const meta = { token: client.getToken(), persist };
  try {
    const { data } = await client.http.request({
      url,
      method,
      params,
      headers,
      data: body,
      signal,
    });
    return { data, meta };
  } catch (error) {
    return { error: toApiError(error), meta };
  }
};

/** Returns the `CallMeta` of a fulfilled or rejected RTK Query action. */
export function getCallMeta(action: Action): CallMeta | undefined {
  return (action as { meta?: { baseQueryMeta?: CallMeta } }).meta
    ?.baseQueryMeta;
}
