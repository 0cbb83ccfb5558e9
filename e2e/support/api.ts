import { randomUUID } from 'node:crypto';
import type { SessionRead } from '../../services/api/generated';
import type { Credentials } from './accounts';
import { getRunEnvironment } from './environment';

export type HttpClient = ReturnType<typeof createHttpClient>;

/** Calls the real server. Each call has a new Idempotency-Key and throws on an error status. A Buffer body is sent as it is. */
export function createHttpClient(
  token?: string,
  apiUrl = getRunEnvironment().apiUrl,
) {
  const bindMethod =
    (method: string) =>
    async <Result = any>(path: string, body?: unknown): Promise<Result> => {
      const isFile = body instanceof Buffer;
      const response = await fetch(apiUrl + path, {
        method,
        headers: {
          'Content-Type': isFile
            ? 'application/octet-stream'
            : 'application/json',
          'Idempotency-Key': randomUUID(),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: isFile ? body : JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) {
        throw new Error(
          `${method} ${path} returned ${response.status}: ${text}`,
        );
      }
      const isJson = response.headers.get('Content-Type')?.includes('json');
      return isJson && text ? JSON.parse(text) : (text as Result);
    };

  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

export function createSession(
  { account, password }: Credentials,
  apiUrl?: string,
) {
  return createHttpClient(undefined, apiUrl).post<SessionRead>('/auth/login', {
    account,
    password,
  });
}

export async function signInGrower(credentials: Credentials) {
  return createHttpClient((await createSession(credentials)).token);
}

export async function signInStaff(credentials: Credentials) {
  const { token } = await createHttpClient().post('/admin/login', credentials);
  return createHttpClient(token);
}
