"""Errors that services raise. `error_handlers` turns each into its HTTP response."""

from datetime import datetime
from math import ceil
from typing import ClassVar

from pydantic import ConfigDict, Field

from lanyuan.core.error_codes import ErrorCode, FieldCode
from lanyuan.core.schemas import Schema


class ErrorBody(Schema):
    """The body of every error response. Members without a value are omitted."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str = Field(description="For developers; never shown to users.")
    fields: dict[str, FieldCode] | None = Field(
        default=None, description="Maps a field path, such as `lines.0.qty`, to its error."
    )
    retry_at: datetime | None = Field(default=None, description="Sent with 423 and 429.")
    current_status: str | None = Field(default=None, description="Sent with `illegalTransition`.")
    target_status: str | None = Field(default=None, description="Sent with `illegalTransition`.")


class ServiceError(Exception):
    """To send more members, subclass `ErrorBody` and assign an instance to `body`."""

    status_code: ClassVar[int]

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ServiceError):
    status_code = 401

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ServiceError):
    status_code = 403


class NotFoundError(ServiceError):
    status_code = 404

    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource} {resource_id} does not exist.")


class ConflictError(ServiceError):
    status_code = 409


class IllegalTransitionError(ConflictError):
    def __init__(self, resource: str, current: str, target: str) -> None:
        super().__init__(
            ErrorCode.ILLEGAL_TRANSITION, f"{resource} cannot move from {current} to {target}."
        )
        self.body.current_status = current
        self.body.target_status = target


class PayloadTooLargeError(ServiceError):
    status_code = 413

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.PAYLOAD_TOO_LARGE, message)


class InvalidFieldsError(ServiceError):
    """`fields` is keyed by camelCase field path."""

    status_code = 422

    def __init__(self, fields: dict[str, FieldCode], message: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, message)
        self.body.fields = fields


class RetryLaterError(ServiceError):
    def __init__(self, code: ErrorCode, message: str, *, retry_at: datetime, now: datetime) -> None:
        super().__init__(code, message)
        self.body.retry_at = retry_at
        self.headers["Retry-After"] = str(max(1, ceil((retry_at - now).total_seconds())))


class LockedError(RetryLaterError):
    status_code = 423


class RateLimitedError(RetryLaterError):
    status_code = 429

    def __init__(self, message: str, *, retry_at: datetime, now: datetime) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, message, retry_at=retry_at, now=now)
