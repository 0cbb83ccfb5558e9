import axios, { AxiosError } from 'axios';
import { createApiClient } from '../../services/api/client';
import { toApiError } from '../../services/api/errors';
import { createErrorResponse, createStubServer } from '../support/server';

function createClient(token: string | null = null) {
  const server = createStubServer();
  axios.defaults.adapter = server.adapter;
  server.setRoute('GET /shop', { body: {} });
  const { http } = createApiClient({
    baseUrl: 'https://api.example.com',
    getToken: () => token,
    onReachabilityReport: jest.fn(),
  });
  return { http, server };
}

test.each([
  ['abc', 'Bearer abc'],
  [null, undefined],
])(
  'with the token %s the Authorization header is %s',
  async (token, header) => {
    const { http, server } = createClient(token);

    await http.get('/shop');

    expect(server.getRequests('GET /shop')[0].headers.Authorization).toBe(
      header,
    );
  },
);

test('a call times out after 10 seconds', async () => {
  const { config } = await createClient().http.get('/shop');

  expect(config.timeout).toBe(10_000);
});

test('a list repeats its parameter, null is left out and text is encoded', async () => {
  const { http, server } = createClient();

  await http.get('/shop', {
    params: { specId: [1, 2], cursor: null, search: 'a&b=c' },
  });

  expect(server.getRequests('GET /shop')[0].url).toBe(
    'https://api.example.com/shop?specId=1&specId=2&search=a%26b%3Dc',
  );
});

test('a 422 keeps its code and field errors', async () => {
  const { http, server } = createClient();
  const fields = { phone: 'invalidPhone' };
  server.setRoute(
    'GET /shop',
    createErrorResponse(422, 'validationFailed', { fields }),
  );

  const error = await http.get('/shop').catch(toApiError);

  expect(error).toMatchObject({
    status: 422,
    code: 'validationFailed',
    fields,
  });
});

test('a 423 keeps the seconds of its Retry-After header', async () => {
  const { http, server } = createClient();
  server.setRoute('GET /shop', {
    ...createErrorResponse(423, 'signInLocked'),
    headers: { 'retry-after': '900' },
  });

  const error = await http.get('/shop').catch(toApiError);

  expect(error).toMatchObject({ retryAfterSeconds: 900 });
});

test("a proxy's HTML error page is an unexpected error", async () => {
  const { http, server } = createClient();
  server.setRoute('GET /shop', { status: 502, body: '<h1>Bad Gateway</h1>' });

  const error = await http.get('/shop').catch(toApiError);

  expect(error).toEqual({ status: 502, code: 'unexpected' });
});

test.each([
  ['ETIMEDOUT', 'timeout'],
  ['ERR_NETWORK', 'network'],
])('the axios code %s becomes %s', (axiosCode, code) => {
  expect(toApiError(new AxiosError('Failed', axiosCode))).toEqual({
    status: null,
    code,
  });
});
