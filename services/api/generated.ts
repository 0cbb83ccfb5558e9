// Generated from server/openapi.json by `npm run generate`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listSeriesVarieties: build.query<
      ListSeriesVarietiesApiResponse,
      ListSeriesVarietiesApiArg
    >({
      query: queryArg => ({
        url: `/series/${encodeURIComponent(String(queryArg.seriesId))}/varieties`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listSeries: build.query<ListSeriesApiResponse, ListSeriesApiArg>({
      query: queryArg => ({
        url: `/series`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    searchVarieties: build.query<
      SearchVarietiesApiResponse,
      SearchVarietiesApiArg
    >({
      query: queryArg => ({
        url: `/varieties`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
        },
      }),
    }),
    getVariety: build.query<GetVarietyApiResponse, GetVarietyApiArg>({
      query: queryArg => ({
        url: `/varieties/${encodeURIComponent(String(queryArg.varietyId))}`,
      }),
    }),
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
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/verify/${encodeURIComponent(String(queryArg.code))}`,
        method: 'GET',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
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
    listArticles: build.query<ListArticlesApiResponse, ListArticlesApiArg>({
      query: queryArg => ({
        url: `/articles`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getArticle: build.query<GetArticleApiResponse, GetArticleApiArg>({
      query: queryArg => ({
        url: `/articles/${encodeURIComponent(String(queryArg.articleId))}`,
      }),
    }),
    getContact: build.query<GetContactApiResponse, GetContactApiArg>({
      query: () => ({ url: `/contact` }),
    }),
    createApplication: build.mutation<
      CreateApplicationApiResponse,
      CreateApplicationApiArg
    >({
      query: queryArg => ({
        url: `/applications`,
        method: 'POST',
        body: queryArg.applicationCreate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getApplicationStatus: build.query<
      GetApplicationStatusApiResponse,
      GetApplicationStatusApiArg
    >({
      query: queryArg => ({
        url: `/applications/${encodeURIComponent(String(queryArg.receipt))}`,
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: queryArg => ({
        url: `/orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
      }),
    }),
    listProductionOrders: build.query<
      ListProductionOrdersApiResponse,
      ListProductionOrdersApiArg
    >({
      query: queryArg => ({
        url: `/production-orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          status: queryArg.status,
        },
      }),
    }),
    getProductionOrder: build.query<
      GetProductionOrderApiResponse,
      GetProductionOrderApiArg
    >({
      query: queryArg => ({
        url: `/production-orders/${encodeURIComponent(String(queryArg.productionOrderId))}`,
      }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/account` }),
    }),
    listLedger: build.query<ListLedgerApiResponse, ListLedgerApiArg>({
      query: queryArg => ({
        url: `/ledger`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          type: queryArg['type'],
        },
      }),
    }),
    getStatement: build.mutation<GetStatementApiResponse, GetStatementApiArg>({
      query: queryArg => ({
        url: `/ledger/statement`,
        method: 'GET',
        params: {
          month: queryArg.month,
          language: queryArg.language,
        },
      }),
    }),
    getSummary: build.query<GetSummaryApiResponse, GetSummaryApiArg>({
      query: () => ({ url: `/summary` }),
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
    getDeletionBlockers: build.query<
      GetDeletionBlockersApiResponse,
      GetDeletionBlockersApiArg
    >({
      query: () => ({ url: `/me/deletion` }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: queryArg => ({
        url: `/me/deletion`,
        method: 'POST',
        body: queryArg.deletionCreate,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListSeriesVarietiesApiResponse =
  /** status 200 Successful Response */ PageVarietySummary;
export type ListSeriesVarietiesApiArg = {
  seriesId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListSeriesApiResponse =
  /** status 200 Successful Response */ PageSeriesRead;
export type ListSeriesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SearchVarietiesApiResponse =
  /** status 200 Successful Response */ PageVarietySummary;
export type SearchVarietiesApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Words of a name or colour, in any order. */
  search?: string;
};
export type GetVarietyApiResponse =
  /** status 200 Successful Response */ VarietyRead;
export type GetVarietyApiArg = {
  varietyId: string;
};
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
  q?: string | null;
  specId?: string[];
};
export type GetShopFiltersApiResponse =
  /** status 200 Successful Response */ ShopFilters;
export type GetShopFiltersApiArg = void;
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ VerificationRead;
export type VerifyCodeApiArg = {
  /** 12 to 20 letters and digits; separators are ignored. */
  code: string;
  'Idempotency-Key'?: string | null;
};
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
export type ListArticlesApiResponse =
  /** status 200 Successful Response */ PageArticleSummary;
export type ListArticlesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetArticleApiResponse =
  /** status 200 Successful Response */ ArticleRead;
export type GetArticleApiArg = {
  articleId: string;
};
export type GetContactApiResponse =
  /** status 200 Successful Response */ ContactRead;
export type GetContactApiArg = void;
export type CreateApplicationApiResponse =
  /** status 201 Successful Response */ ReceiptRead;
export type CreateApplicationApiArg = {
  'Idempotency-Key'?: string | null;
  applicationCreate: ApplicationCreate;
};
export type GetApplicationStatusApiResponse =
  /** status 200 Successful Response */ ReceiptRead;
export type GetApplicationStatusApiArg = {
  receipt: string;
};
export type ListOrdersApiResponse =
  /** status 200 Successful Response */ PageOrderListItem;
export type ListOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: OrderStatus | null;
};
export type GetOrderApiResponse =
  /** status 200 Successful Response */ OrderRead;
export type GetOrderApiArg = {
  orderId: string;
};
export type ListProductionOrdersApiResponse =
  /** status 200 Successful Response */ PageProductionOrderRead;
export type ListProductionOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: ProductionStatus | null;
};
export type GetProductionOrderApiResponse =
  /** status 200 Successful Response */ ProductionOrderRead;
export type GetProductionOrderApiArg = {
  productionOrderId: string;
};
export type GetAccountApiResponse =
  /** status 200 Successful Response */ AccountRead;
export type GetAccountApiArg = void;
export type ListLedgerApiResponse =
  /** status 200 Successful Response */ LedgerPage;
export type ListLedgerApiArg = {
  cursor?: string | null;
  limit?: number;
  type?: EntryType | null;
};
export type GetStatementApiResponse =
  /** status 200 Successful Response */ string;
export type GetStatementApiArg = {
  month: string;
  language?: 'zh' | 'en';
};
export type GetSummaryApiResponse =
  /** status 200 Successful Response */ SummaryRead;
export type GetSummaryApiArg = void;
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
export type GetDeletionBlockersApiResponse =
  /** status 200 Successful Response */ DeletionBlockersRead;
export type GetDeletionBlockersApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  deletionCreate: DeletionCreate;
};
export type VarietySummary = {
  id: string;
  seriesId: string;
  seriesName: string;
  name: string;
  colour: string;
  patented: boolean;
  thumbnailUrl: string | null;
};
export type PageVarietySummary = {
  items: VarietySummary[];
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
  | 'accountDeleted'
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
export type SeriesRead = {
  id: string;
  name: string;
  /** A thumbnail of the cover or the first variety. */
  coverUrl: string | null;
  sort: number;
  varietyCount: number;
};
export type PageSeriesRead = {
  items: SeriesRead[];
  nextCursor: string | null;
};
export type Size = '1.7' | '2.5' | '3.5';
export type Stage = 'flask' | 'seedling' | 'mature';
export type SpecRead = {
  id: string;
  varietyId: string;
  size: Size;
  stage: Stage;
  unit: string;
};
export type VarietyRead = {
  id: string;
  seriesId: string;
  seriesName: string;
  name: string;
  colour: string;
  patented: boolean;
  thumbnailUrl: string | null;
  images: string[];
  description: string;
  cultivationNotes: string;
  specs: SpecRead[];
};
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
export type VerificationResult = 'genuine' | 'repeat' | 'notFound' | 'revoked';
export type VerificationRead = {
  result: VerificationResult;
  code: string;
  varietyId: string | null;
  variety: VarietySummary | null;
  batchNo: string | null;
  nurseryName: string | null;
  producedOn: string | null;
  firstQueriedAt: string | null;
  queryCount: number | null;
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
export type StatusEventRequestStatus = {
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
  history: StatusEventRequestStatus[];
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
export type ArticleSummary = {
  id: string;
  title: string;
  /** A thumbnail in lists. */
  coverUrl: string | null;
  publishedAt: string;
};
export type PageArticleSummary = {
  items: ArticleSummary[];
  nextCursor: string | null;
};
export type ArticleRead = {
  id: string;
  title: string;
  /** A thumbnail in lists. */
  coverUrl: string | null;
  publishedAt: string;
  /** Sanitised HTML. */
  body: string;
};
export type ContactRead = {
  phoneText: string;
  addressText: string;
  lat: number;
  lng: number;
  wechatQrUrl: string | null;
};
export type ApplicationStatus =
  'submitted' | 'contacted' | 'approved' | 'rejected';
export type ReceiptRead = {
  /** Reads the status at `GET /applications/{receipt}`. */
  receipt: string;
  status: ApplicationStatus;
  createdAt: string;
};
export type ApplicationCreate = {
  name: string;
  phone: string;
  region: string;
  scale: string;
  message?: string;
};
export type OrderStatus =
  | 'awaitingDeposit'
  | 'inProduction'
  | 'ready'
  | 'shipped'
  | 'settled'
  | 'cancelled';
export type OrderListItem = {
  id: string;
  number: string;
  userId: string;
  requestId: string;
  requestNumber: string;
  status: OrderStatus;
  arrivalMonth: string;
  lines: RequestLineRead[];
  totalFen: number;
  depositFen: number;
  balanceFen: number;
  /** Net of refunds and reversals. */
  paidFen: number;
  /** The unpaid deposit, plus the unpaid balance once the order is ready. */
  dueNowFen: number;
  createdAt: string;
};
export type PageOrderListItem = {
  items: OrderListItem[];
  nextCursor: string | null;
};
export type OrderEvent = {
  status: OrderStatus;
  at: string;
  note: string;
};
export type ProductionStatus = 'planned' | 'growing' | 'transferred' | 'done';
export type ProductionEvent = {
  status: ProductionStatus;
  at: string;
  note: string;
};
export type TransferRead = {
  fromNurseryName: string;
  toNurseryName: string;
  at: string;
  note: string;
};
export type ProductionOrderRead = {
  id: string;
  number: string;
  userId: string;
  orderId: string;
  orderNumber: string;
  requestId: string;
  requestNumber: string;
  specId: string;
  varietyId: string;
  varietyName: string;
  thumbnailUrl: string | null;
  size: Size;
  stage: Stage;
  unit: string;
  qty: number;
  dueMonth: string;
  labName: string;
  /** The nursery that holds the plants now. */
  nurseryName: string;
  status: ProductionStatus;
  /** The order is cancelled, so nothing can change. */
  frozen: boolean;
  history: ProductionEvent[];
  transfers: TransferRead[];
  createdAt: string;
};
export type OrderRead = {
  id: string;
  number: string;
  userId: string;
  requestId: string;
  requestNumber: string;
  status: OrderStatus;
  arrivalMonth: string;
  lines: RequestLineRead[];
  totalFen: number;
  depositFen: number;
  balanceFen: number;
  /** Net of refunds and reversals. */
  paidFen: number;
  /** The unpaid deposit, plus the unpaid balance once the order is ready. */
  dueNowFen: number;
  createdAt: string;
  depositPaidFen: number;
  balancePaidFen: number;
  address: RequestAddressRead;
  history: OrderEvent[];
  /** Empty for a grower without the production permission. */
  productionOrders: ProductionOrderRead[];
};
export type PageProductionOrderRead = {
  items: ProductionOrderRead[];
  nextCursor: string | null;
};
export type EscrowOrderRead = {
  id: string;
  number: string;
  status: OrderStatus;
  escrowFen: number;
};
export type AccountRead = {
  balanceFen: number;
  escrowFen: number;
  userId: string;
  escrowOrders: EscrowOrderRead[];
  availableFen: number;
};
export type EntryType = 'deposit' | 'balance' | 'refund' | 'settlement';
export type LedgerEntryRead = {
  id: string;
  userId: string;
  type: EntryType;
  /** The signed change of the account balance. */
  amountFen: number;
  /** The signed change of escrow. */
  escrowDeltaFen: number;
  orderId: string | null;
  orderNumber: string | null;
  reversesEntryId: string | null;
  at: string;
  note: string;
  /** The month of `at` in Asia/Shanghai. */
  month: string;
};
export type MonthTotalRead = {
  month: string;
  inFen: number;
  /** Not negative. */
  outFen: number;
};
export type LedgerPage = {
  items: LedgerEntryRead[];
  nextCursor: string | null;
  /** Whole-month totals of the filtered entries, for the months on this page. */
  months: MonthTotalRead[];
};
export type AccountAmounts = {
  balanceFen: number;
  escrowFen: number;
  availableFen: number;
};
export type SummaryRead = {
  /** Orders with an unpaid deposit, until ready. */
  depositDueCount: number | null;
  /** Ready or shipped orders not fully paid. */
  balanceDueCount: number | null;
  /** Production orders growing or transferred. */
  growingCount: number | null;
  account: AccountAmounts | null;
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
export type DeletionBlockersRead = {
  openRequestCount: number;
  openOrderCount: number;
  hasFunds: boolean;
};
export type DeletionCreate = {
  password: string;
};
