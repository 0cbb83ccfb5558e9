"""The stable codes that the app translates."""

from enum import StrEnum


class ErrorCode(StrEnum):
    # Any route
    VALIDATION_FAILED = "validationFailed"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    RATE_LIMITED = "rateLimited"
    ALREADY_EXISTS = "alreadyExists"
    IN_USE = "inUse"
    ILLEGAL_TRANSITION = "illegalTransition"
    IDEMPOTENCY_KEY_REUSED = "idempotencyKeyReused"
    SERVICE_UNAVAILABLE = "serviceUnavailable"
    INTERNAL_ERROR = "internalError"

    # Sign-in
    UNAUTHENTICATED = "unauthenticated"
    INVALID_CREDENTIALS = "invalidCredentials"
    SIGN_IN_LOCKED = "signInLocked"
    APP_ACCESS_DISABLED = "appAccessDisabled"
    PERMISSION_DENIED = "permissionDenied"

    # Ordering
    QUOTE_CHANGED = "quoteChanged"
    ADDRESS_LIMIT_REACHED = "addressLimitReached"

    # Orders and ledger
    OVERPAYMENT = "overpayment"
    INSUFFICIENT_FUNDS = "insufficientFunds"
    INSUFFICIENT_ESCROW = "insufficientEscrow"
    PAYMENT_REQUIRED = "paymentRequired"
    ALREADY_REVERSED = "alreadyReversed"
    ORDER_CLOSED = "orderClosed"
    PRODUCTION_FROZEN = "productionFrozen"

    # Recovery and account deletion
    INVALID_RESET_CODE = "invalidResetCode"
    DELETION_BLOCKED = "deletionBlocked"
    ACCOUNT_DELETED = "accountDeleted"

    # Imports
    IMPORT_REJECTED = "importRejected"


class FieldCode(StrEnum):
    # Any field
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "tooShort"
    TOO_LONG = "tooLong"
    TOO_SMALL = "tooSmall"
    TOO_LARGE = "tooLarge"
    DUPLICATE = "duplicate"
    NOT_FOUND = "notFound"
    INVALID_PHONE = "invalidPhone"
    INVALID_MONTH = "invalidMonth"
    INVALID_IMAGE = "invalidImage"

    # Verification and recovery
    INVALID_CODE = "invalidCode"
    WRONG_PASSWORD = "wrongPassword"

    # Orders and ledger
    SUM_MISMATCH = "sumMismatch"
