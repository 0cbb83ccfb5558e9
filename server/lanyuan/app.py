from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI

from lanyuan.auth.client_queues import ClientQueues
from lanyuan.auth.middleware import StaffTokenMiddleware
from lanyuan.core.context import AppContext
from lanyuan.core.error_handlers import add_error_handlers
from lanyuan.core.error_responses import add_implied_errors, declare_errors
from lanyuan.core.middleware import BodyLimitMiddleware, RequestMiddleware
from lanyuan.core.response_cache import ResponseCache
from lanyuan.notifications.lifespan import run_live_updates
from lanyuan.routes import add_routes

MAX_JSON_BYTES = 1024 * 1024


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    try:
        async with run_live_updates(app):
            yield
    finally:
        await app.state.context.database.close()


class Api(FastAPI):
    """The routes and their OpenAPI document. `create_app` makes one that can serve."""

    def __init__(self) -> None:
        super().__init__(
            title="Lanyuan API",
            version="1.0.0",
            lifespan=_run_lifespan,
            responses=declare_errors(422, 503),
            generate_unique_id_function=lambda route: route.name,
            # The documentation pages load their scripts from a foreign CDN.
            docs=None,
            redirect_slashes=False,
        )
        add_routes(self)

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        add_implied_errors(document)
        return document


def create_app(context: AppContext) -> FastAPI:
    app = Api()
    app.state.context = context
    app.state.client_queues = ClientQueues()
    app.state.response_cache = ResponseCache()
    add_error_handlers(app)
    app.add_middleware(StaffTokenMiddleware, context=context)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_JSON_BYTES)
    app.add_middleware(RequestMiddleware)
    return app
