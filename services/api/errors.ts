import { isAxiosError } from 'axios';
import type { ErrorBody, ErrorCode } from './generated';

/** Failures that have no error body from the server. */
export type ClientErrorCode = 'network' | 'timeout' | 'unexpected';

export interface ApiError {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  code: ErrorCode | ClientErrorCode;
  /** Maps a field path of a 422 response, such as `lines.0.qty`, to its error code. */
  fields?: ErrorBody['fields'];
  /** The `Retry-After` header of a 423 or 429 response, which does not depend on the phone's clock. */
  retryAfterSeconds?: number;
  /** The whole response body, for errors that carry more, such as `retryAt`. */
  body?: ErrorBody;
}

function hasErrorCode(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string'
  );
}

export function isApiError(error: unknown): error is ApiError {
  return hasErrorCode(error) && 'status' in error && !isAxiosError(error);
}

/** Normalises anything that axios throws, `unwrap()` rejects with or a query hook returns as `error`. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return { status: null, code: 'unexpected' };
  }
  if (!error.response) {
    // Android reports a timeout as ERR_NETWORK.
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
    return { status: null, code };
  }
  const { status, headers, data: body } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return hasErrorCode(body)
    ? { status, code: body.code, fields: body.fields, retryAfterSeconds, body }
    : { status, code: 'unexpected' };
}
