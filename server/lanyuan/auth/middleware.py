from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from lanyuan.auth.dependencies import get_bearer_token
from lanyuan.auth.models import Realm
from lanyuan.auth.sessions import get_session_id
from lanyuan.core.context import AppContext
from lanyuan.core.error_handlers import build_error_response
from lanyuan.core.errors import UnauthorizedError


class StaffTokenMiddleware:
    """Refuses a staff route's request that has no signed staff token, before its body is read.

    FastAPI parses the body before it runs dependencies, so anyone could otherwise make the
    server spool an upload to disk. The route's dependency still checks expiry and revocation.
    """

    def __init__(self, app: ASGIApp, context: AppContext) -> None:
        self.app = app
        self.context = context

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        path = scope["path"] if scope["type"] == "http" else ""
        if path.startswith("/admin/") and path != "/admin/login":
            token = get_bearer_token(Request(scope))
            try:
                get_session_id(self.context, token=token, realm=Realm.STAFF)
            except UnauthorizedError as error:
                response = build_error_response(error.status_code, error.body, error.headers)
                await response(scope, receive, send)
                return
        await self.app(scope, receive, send)
