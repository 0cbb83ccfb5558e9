import axios, { AxiosError, type AxiosAdapter } from 'axios';

export interface StubRequest {
  route: string;
  url: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: any;
}

export interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

type Handler = (request: StubRequest) => StubResponse | Promise<StubResponse>;

export function createErrorResponse(
  status: number,
  code: string,
  members = {},
) {
  return { status, body: { code, message: code, ...members } };
}

/** Thrown by a handler, it loses the response to a request that the server received. */
export function createNetworkError() {
  return new AxiosError('Network Error', 'ERR_NETWORK');
}

/** Answers the app's calls in place of the network. A route is written `GET /orders/1`. */
export function createStubServer() {
  const handlers = new Map<string, Handler>();
  const requests: StubRequest[] = [];

  function setRoute(route: string, response: StubResponse | Handler) {
    handlers.set(
      route,
      typeof response === 'function' ? response : () => response,
    );
  }

  const adapter: AxiosAdapter = async config => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      url: axios.getUri(config),
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);
    const {
      status = 200,
      headers = {},
      body,
    }: StubResponse = (await handlers.get(request.route)?.(request)) ??
    createErrorResponse(404, 'notFound');
    const response = {
      status,
      statusText: '',
      headers,
      data: body,
      config,
    };
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };

  setRoute('GET /health/ping', { status: 204 });

  return {
    adapter,
    setRoute,
    getRequests: (route: string) =>
      requests.filter(request => request.route === route),
  };
}
