import time
from secrets import token_hex

import structlog
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.error_handlers import build_error_response
from lanyuan.core.errors import ErrorBody

logger = structlog.get_logger()


class RequestMiddleware:
    """Gives each request an id, default response headers, a log line and a JSON body on a crash."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = token_hex(8)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = [
                    *message["headers"],
                    (b"x-request-id", request_id.encode()),
                    (b"x-content-type-options", b"nosniff"),
                ]
                if b"cache-control" not in dict(headers):
                    headers.append((b"cache-control", b"no-store"))
                message["headers"] = headers
            await send(message)

        structlog.contextvars.bind_contextvars(request_id=request_id)
        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            logger.exception("unhandled_error")
            if status_code is None:
                body = ErrorBody(
                    code=ErrorCode.INTERNAL_ERROR, message=f"Request {request_id} failed."
                )
                await build_error_response(500, body)(scope, receive, send_with_headers)
        finally:
            # The operation id stands in for the URL, which can hold codes and search text.
            logger.info(
                "request",
                method=scope["method"],
                operation=getattr(scope.get("route"), "name", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


class BodyLimitMiddleware:
    """Starlette's body limit, answering with an `ErrorBody` that names the limit.

    A route raises its own limit with `max_body_size`.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = app
        self.limited_app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        received_size = 0
        is_replaced = False

        async def receive_and_count() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            return message

        async def send_with_error_body(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413:
                limit = scope[MAX_BODY_SIZE_SCOPE_KEY]
                declared_size = int(dict(scope["headers"]).get(b"content-length", 0))
                if max(declared_size, received_size) > limit:
                    is_replaced = True
                    body = ErrorBody(
                        code=ErrorCode.PAYLOAD_TOO_LARGE,
                        message=f"The request body exceeds the limit of {limit} bytes.",
                    )
                    await build_error_response(413, body)(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.limited_app(scope, receive_and_count, send_with_error_body)
