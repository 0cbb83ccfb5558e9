// Generated from server/openapi.json by `npm run generate`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: queryArg => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg.credentials,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetMeApiResponse = /** status 200 Successful Response */ UserRead;
export type GetMeApiArg = void;
export type SignInApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type SignInApiArg = {
  credentials: Credentials;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type Permission =
  'shop' | 'orders' | 'production' | 'account' | 'ledger' | 'labels';
export type UserRead = {
  id: string;
  account: string;
  displayName: string;
  phone: string | null;
  managerName: string;
  managerPhone: string;
  permissions: Permission[];
};
export type ErrorCode =
  | 'validationFailed'
  | 'notFound'
  | 'methodNotAllowed'
  | 'payloadTooLarge'
  | 'rateLimited'
  | 'alreadyExists'
  | 'inUse'
  | 'illegalTransition'
  | 'idempotencyKeyReused'
  | 'serviceUnavailable'
  | 'internalError'
  | 'unauthenticated'
  | 'invalidCredentials'
  | 'signInLocked'
  | 'appAccessDisabled'
  | 'permissionDenied'
  | 'quoteChanged'
  | 'addressLimitReached'
  | 'overpayment'
  | 'insufficientFunds'
  | 'insufficientEscrow'
  | 'paymentRequired'
  | 'alreadyReversed'
  | 'orderClosed'
  | 'productionFrozen'
  | 'invalidResetCode'
  | 'deletionBlocked'
  | 'importRejected';
export type FieldCode =
  | 'required'
  | 'invalid'
  | 'tooShort'
  | 'tooLong'
  | 'tooSmall'
  | 'tooLarge'
  | 'duplicate'
  | 'notFound'
  | 'invalidPhone'
  | 'invalidMonth'
  | 'invalidImage'
  | 'invalidCode'
  | 'wrongPassword'
  | 'sumMismatch';
export type ErrorBody = {
  code: ErrorCode;
  /** For developers; never shown to users. */
  message: string;
  /** Maps a field path, such as `lines.0.qty`, to its error. */
  fields?: {
    [key: string]: FieldCode;
  } | null;
  /** Sent with 423 and 429. */
  retryAt?: string | null;
  /** Sent with `illegalTransition`. */
  currentStatus?: string | null;
  /** Sent with `illegalTransition`. */
  targetStatus?: string | null;
};
export type SessionRead = {
  token: string;
  expiresAt: string;
  user: UserRead;
};
export type Credentials = {
  account: string;
  password: string;
};
