// Generated from server/openapi.json by `npm run generate`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: queryArg => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnreadCount: build.query<
      GetUnreadCountApiResponse,
      GetUnreadCountApiArg
    >({
      query: () => ({ url: `/notifications/unread-count` }),
    }),
    markAllNotificationsRead: build.mutation<
      MarkAllNotificationsReadApiResponse,
      MarkAllNotificationsReadApiArg
    >({
      query: queryArg => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.readMarker,
      }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: queryArg => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
        method: 'POST',
      }),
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
    requestResetCode: build.mutation<
      RequestResetCodeApiResponse,
      RequestResetCodeApiArg
    >({
      query: queryArg => ({
        url: `/auth/reset-code`,
        method: 'POST',
        body: queryArg.resetCodeCreate,
      }),
    }),
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: queryArg => ({
        url: `/auth/reset`,
        method: 'POST',
        body: queryArg.passwordReset,
      }),
    }),
    recoverAccount: build.mutation<
      RecoverAccountApiResponse,
      RecoverAccountApiArg
    >({
      query: queryArg => ({
        url: `/auth/recover`,
        method: 'POST',
        body: queryArg.phoneProof,
      }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: queryArg => ({
        url: `/me/password`,
        method: 'POST',
        body: queryArg.passwordChange,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetMeApiResponse = /** status 200 Successful Response */ UserRead;
export type GetMeApiArg = void;
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationRead;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetUnreadCountApiResponse =
  /** status 200 Successful Response */ UnreadCountRead;
export type GetUnreadCountApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = {
  readMarker: ReadMarker;
};
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type SignInApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type SignInApiArg = {
  credentials: Credentials;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RequestResetCodeApiResponse =
  /** status 200 Successful Response */ ResetCodeRead;
export type RequestResetCodeApiArg = {
  resetCodeCreate: ResetCodeCreate;
};
export type ResetPasswordApiResponse =
  /** status 200 Successful Response */ RecoveredAccountRead;
export type ResetPasswordApiArg = {
  passwordReset: PasswordReset;
};
export type RecoverAccountApiResponse =
  /** status 200 Successful Response */ RecoveredAccountRead;
export type RecoverAccountApiArg = {
  phoneProof: PhoneProof;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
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
export type RecordKind = 'request' | 'order' | 'productionOrder' | 'ledger';
export type NotificationRead = {
  id: string;
  kind: RecordKind;
  recordId: string;
  /** The record's number; for `ledger`, its order's. */
  number: string | null;
  /** The new status; for `ledger`, the entry type or `reversal`. */
  status: string;
  amountFen: number | null;
  isRead: boolean;
  createdAt: string;
};
export type PageNotificationRead = {
  items: NotificationRead[];
  nextCursor: string | null;
};
export type UnreadCountRead = {
  count: number;
};
export type ReadMarker = {
  /** The newest notification that the grower has seen. */
  throughId: string;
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
export type ResetCodeRead = {
  resendAt: string;
};
export type ResetCodeCreate = {
  phone: string;
};
export type RecoveredAccountRead = {
  account: string;
};
export type PasswordReset = {
  phone: string;
  code: string;
  newPassword: string;
};
export type PhoneProof = {
  phone: string;
  code: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
