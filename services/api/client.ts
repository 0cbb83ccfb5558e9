import axios, { isAxiosError, type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  /** Called after each call: true when any response arrived, false after a timeout or a failed connection. */
  onReachabilityReport(isReachable: boolean): void;
}

export interface ApiClient {
  http: AxiosInstance;
  getToken(): string | null;
}

export function getAuthorizationHeader(token: string): string {
  return `Bearer ${token}`;
}

export function createApiClient({
  baseUrl,
  getToken,
  onReachabilityReport,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list as `size=1.7&size=2.5`.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  http.interceptors.request.use(
    config => {
      const token = getToken();
      if (token !== null) {
        config.headers.set(
          'Authorization',
          getAuthorizationHeader(token),
          false,
        );
      }
      return config;
    },
    undefined,
    { synchronous: true },
  );

  http.interceptors.response.use(
    response => {
      onReachabilityReport(true);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.code !== 'ERR_CANCELED') {
        onReachabilityReport(error.response !== undefined);
      }
      throw error;
    },
  );

  return { http, getToken };
}
