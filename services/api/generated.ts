// Generated from server/openapi.json by `npm run generate`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listShopItems: build.query<ListShopItemsApiResponse, ListShopItemsApiArg>({
      query: queryArg => ({
        url: `/shop`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          seriesId: queryArg.seriesId,
          varietyId: queryArg.varietyId,
          size: queryArg.size,
          stage: queryArg.stage,
          month: queryArg.month,
          q: queryArg.q,
          specId: queryArg.specId,
        },
      }),
    }),
    getShopFilters: build.query<
      GetShopFiltersApiResponse,
      GetShopFiltersApiArg
    >({
      query: () => ({ url: `/shop/filters` }),
    }),
    listRequests: build.query<ListRequestsApiResponse, ListRequestsApiArg>({
      query: queryArg => ({
        url: `/requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
    }),
    submitRequest: build.mutation<
      SubmitRequestApiResponse,
      SubmitRequestApiArg
    >({
      query: queryArg => ({
        url: `/requests`,
        method: 'POST',
        body: queryArg.requestCreate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
      query: queryArg => ({
        url: `/requests/${encodeURIComponent(String(queryArg.requestId))}`,
      }),
    }),
    cancelRequest: build.mutation<
      CancelRequestApiResponse,
      CancelRequestApiArg
    >({
      query: queryArg => ({
        url: `/requests/${encodeURIComponent(String(queryArg.requestId))}/cancel`,
        method: 'POST',
      }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    listAddresses: build.query<ListAddressesApiResponse, ListAddressesApiArg>({
      query: queryArg => ({
        url: `/addresses`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createAddress: build.mutation<
      CreateAddressApiResponse,
      CreateAddressApiArg
    >({
      query: queryArg => ({
        url: `/addresses`,
        method: 'POST',
        body: queryArg.addressWrite,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getAddress: build.query<GetAddressApiResponse, GetAddressApiArg>({
      query: queryArg => ({
        url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
      }),
    }),
    updateAddress: build.mutation<
      UpdateAddressApiResponse,
      UpdateAddressApiArg
    >({
      query: queryArg => ({
        url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
        method: 'PUT',
        body: queryArg.addressWrite,
      }),
    }),
    deleteAddress: build.mutation<
      DeleteAddressApiResponse,
      DeleteAddressApiArg
    >({
      query: queryArg => ({
        url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
        method: 'DELETE',
      }),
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
export type ListShopItemsApiResponse =
  /** status 200 Successful Response */ PageShopItem;
export type ListShopItemsApiArg = {
  cursor?: string | null;
  limit?: number;
  seriesId?: string | null;
  varietyId?: string | null;
  size?: Size | null;
  stage?: Stage | null;
  month?: string | null;
  /** Part of a variety's name or colour. */
  q?: string | null;
  /** Repeat it to quote a whole cart. */
  specId?: string[];
};
export type GetShopFiltersApiResponse =
  /** status 200 Successful Response */ ShopFilters;
export type GetShopFiltersApiArg = void;
export type ListRequestsApiResponse =
  /** status 200 Successful Response */ PageRequestRead;
export type ListRequestsApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: RequestStatus | null;
};
export type SubmitRequestApiResponse =
  /** status 201 Successful Response */ RequestRead;
export type SubmitRequestApiArg = {
  'Idempotency-Key': string;
  requestCreate: RequestCreate;
};
export type GetRequestApiResponse =
  /** status 200 Successful Response */ RequestRead;
export type GetRequestApiArg = {
  requestId: string;
};
export type CancelRequestApiResponse =
  /** status 200 Successful Response */ RequestRead;
export type CancelRequestApiArg = {
  requestId: string;
};
export type GetMeApiResponse = /** status 200 Successful Response */ UserRead;
export type GetMeApiArg = void;
export type ListAddressesApiResponse =
  /** status 200 Successful Response */ PageAddressRead;
export type ListAddressesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateAddressApiResponse =
  /** status 201 Successful Response */ AddressRead;
export type CreateAddressApiArg = {
  'Idempotency-Key'?: string | null;
  addressWrite: AddressWrite;
};
export type GetAddressApiResponse =
  /** status 200 Successful Response */ AddressRead;
export type GetAddressApiArg = {
  addressId: string;
};
export type UpdateAddressApiResponse =
  /** status 200 Successful Response */ AddressRead;
export type UpdateAddressApiArg = {
  addressId: string;
  addressWrite: AddressWrite;
};
export type DeleteAddressApiResponse = unknown;
export type DeleteAddressApiArg = {
  addressId: string;
};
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
export type Size = '1.7' | '2.5' | '3.5';
export type Stage = 'flask' | 'seedling' | 'mature';
export type ShopItem = {
  specId: string;
  varietyId: string;
  varietyName: string;
  seriesId: string;
  seriesName: string;
  thumbnailUrl: string | null;
  size: Size;
  stage: Stage;
  unit: string;
  /** Null when there is no quote. */
  priceFen: number | null;
  /** Ascending, from the current month on. */
  months: string[];
  minQty: number;
  qtyMultiple: number;
};
export type PageShopItem = {
  items: ShopItem[];
  nextCursor: string | null;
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
export type ShopSeries = {
  id: string;
  name: string;
};
export type ShopFilters = {
  series: ShopSeries[];
  months: string[];
  /** The number of specs that are bound to the grower. */
  totalCount: number;
};
export type RequestAddressRead = {
  contact: string;
  phone: string;
  region: string;
  detail: string;
};
export type RequestLineRead = {
  specId: string;
  varietyId: string;
  varietyName: string;
  thumbnailUrl: string | null;
  size: Size;
  stage: Stage;
  unit: string;
  qty: number;
  priceFen: number;
};
export type RequestStatus =
  | 'submitted'
  | 'reviewing'
  | 'accepted'
  | 'rejected'
  | 'converted'
  | 'cancelled';
export type RequestEventRead = {
  status: RequestStatus;
  at: string;
  note: string;
};
export type RequestRead = {
  id: string;
  number: string;
  userId: string;
  addressId: string;
  /** The address as it was at submission. */
  address: RequestAddressRead;
  arrivalMonth: string;
  note: string;
  lines: RequestLineRead[];
  totalFen: number;
  status: RequestStatus;
  /** Oldest first. */
  history: RequestEventRead[];
  orderId: string | null;
  orderNumber: string | null;
  createdAt: string;
};
export type PageRequestRead = {
  items: RequestRead[];
  nextCursor: string | null;
};
export type DifferenceReason =
  | 'withdrawn'
  | 'noQuote'
  | 'priceChanged'
  | 'monthUnavailable'
  | 'quantityNotAllowed';
export type LineDifference = {
  specId: string;
  reasons: DifferenceReason[];
  submittedPriceFen: number;
  /** Today's terms; null when withdrawn. */
  current: ShopItem | null;
};
export type RequestConflictBody = {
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
  /** Sent with `quoteChanged`, for the lines that differ. */
  differences?: LineDifference[] | null;
};
export type RequestLineCreate = {
  specId: string;
  qty: number;
  /** The unit price that the grower saw. */
  priceFen: number;
};
export type RequestCreate = {
  addressId: string;
  arrivalMonth: string;
  note?: string | null;
  lines: RequestLineCreate[];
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
export type AddressRead = {
  id: string;
  userId: string;
  contact: string;
  phone: string;
  region: string;
  detail: string;
  isDefault: boolean;
};
export type PageAddressRead = {
  items: AddressRead[];
  nextCursor: string | null;
};
export type AddressWrite = {
  contact: string;
  phone: string;
  region: string;
  detail: string;
  isDefault?: boolean;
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
