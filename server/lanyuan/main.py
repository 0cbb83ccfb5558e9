"""The production entry point of the API: `python -m lanyuan.main`."""

import gc

import typer
import uvicorn
from fastapi import FastAPI

from lanyuan.app import create_app
from lanyuan.core.clock import SystemClock
from lanyuan.core.context import create_context
from lanyuan.core.logs import configure_logging
from lanyuan.core.settings import load_production_settings

SHUTDOWN_TIMEOUT_SECONDS = 20
# With uvicorn's default of 5 s, a busy host kills each worker while it is still importing.
WORKER_STARTUP_TIMEOUT_SECONDS = 60
# Longer than a reverse proxy's usual 60 s, so that the proxy closes idle connections first.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
GC_ALLOCATION_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(create_context(load_production_settings(), SystemClock()))
    # Keeps the garbage collector from rescanning the objects of imported modules and live requests.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    uvicorn.run(
        "lanyuan.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=load_production_settings().trusted_proxies,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_STARTUP_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


if __name__ == "__main__":
    typer.run(serve_api)
