from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from lanyuan.core.error_codes import ErrorCode, FieldCode
from lanyuan.core.errors import ErrorBody, ServiceError
from lanyuan.core.fields import MALFORMED_ID

MAX_REPORTED_FIELDS = 200

logger = structlog.get_logger()

_FIELD_CODES_BY_ERROR_TYPE = {
    **{code.value: code for code in FieldCode},
    "missing": FieldCode.REQUIRED,
    "string_too_short": FieldCode.TOO_SHORT,
    "too_short": FieldCode.TOO_SHORT,
    "string_too_long": FieldCode.TOO_LONG,
    "too_long": FieldCode.TOO_LONG,
    "greater_than": FieldCode.TOO_SMALL,
    "greater_than_equal": FieldCode.TOO_SMALL,
    "less_than": FieldCode.TOO_LARGE,
    "less_than_equal": FieldCode.TOO_LARGE,
}
_ERROR_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> Response:
    omitted = {name for name, value in body if value is None}
    content = body.model_dump_json(exclude=omitted)
    return Response(content, status_code, headers, media_type="application/json")


def _get_field_code(detail: Mapping[str, Any]) -> FieldCode:
    code = _FIELD_CODES_BY_ERROR_TYPE.get(detail["type"], FieldCode.INVALID)
    if code is FieldCode.TOO_SHORT and detail["ctx"]["min_length"] == 1:
        return FieldCode.REQUIRED
    return code


def _get_field_path(detail: Mapping[str, Any]) -> str:
    source, *path = detail["loc"]
    if detail["type"] == "json_invalid" or not path:
        return str(source)
    return ".".join(map(str, path))


async def _handle_service_error(_request: Request, error: ServiceError) -> Response:
    return build_error_response(error.status_code, error.body, error.headers)


async def _handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    details = error.errors()[:MAX_REPORTED_FIELDS]
    if any(detail["type"] == MALFORMED_ID and detail["loc"][0] == "path" for detail in details):
        body = ErrorBody(code=ErrorCode.NOT_FOUND, message="The id in the path does not exist.")
        return build_error_response(404, body)
    body = ErrorBody(
        code=ErrorCode.VALIDATION_FAILED,
        message="; ".join(f"{_get_field_path(detail)}: {detail['msg']}" for detail in details),
        fields={_get_field_path(detail): _get_field_code(detail) for detail in details},
    )
    return build_error_response(422, body)


async def _handle_http_error(_request: Request, error: HTTPException) -> Response:
    if code := _ERROR_CODES_BY_STATUS.get(error.status_code):
        body = ErrorBody(code=code, message=error.detail)
        return build_error_response(error.status_code, body, error.headers)
    # The framework raises 400 for a body that it cannot decode.
    message = "The request body cannot be parsed."
    if isinstance(error.__cause__, RecursionError):
        message = "The request body exceeds the nesting limit of the JSON parser."
    body = ErrorBody(
        code=ErrorCode.VALIDATION_FAILED, message=message, fields={"body": FieldCode.INVALID}
    )
    return build_error_response(422, body)


async def _handle_integrity_error(_request: Request, error: exc.IntegrityError) -> Response:
    """Report a write that a unique or foreign key refused, as when two requests race."""
    cause = error.orig
    if not isinstance(cause, UniqueViolation | ForeignKeyViolation):
        raise error
    code = ErrorCode.ALREADY_EXISTS if isinstance(cause, UniqueViolation) else ErrorCode.IN_USE
    message = f"The change violates the constraint {cause.diag.constraint_name}."
    return build_error_response(409, ErrorBody(code=code, message=message))


async def _handle_database_outage(_request: Request, error: Exception) -> Response:
    logger.warning("database_unavailable", error_type=type(getattr(error, "orig", error)).__name__)
    body = ErrorBody(code=ErrorCode.SERVICE_UNAVAILABLE, message="The database is unavailable.")
    return build_error_response(503, body, {"Retry-After": "1"})


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ServiceError)(_handle_service_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(exc.IntegrityError)(_handle_integrity_error)
    app.exception_handler(exc.OperationalError)(_handle_database_outage)
    app.exception_handler(exc.TimeoutError)(_handle_database_outage)
