"""The development entry point of the API: `python -m dev`."""

import asyncio
from datetime import datetime
from typing import Annotated

import psycopg
import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev import gateways
from dev.databases import create_database, drop_database, get_database_url, migrate_database
from dev.demo import load_demo_data
from dev.environment import configure_dev_logging, create_dev_context
from lanyuan.app import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def serve_dev_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    now: Annotated[
        datetime | None,
        typer.Option(parser=datetime.fromisoformat, metavar="ISO", help="Start the clock here."),
    ] = None,
    drop: Annotated[bool, typer.Option("--drop", help="Drop the database and exit.")] = False,
) -> None:
    database_url = get_database_url()
    try:
        if drop:
            drop_database(database_url)
            return
        create_database(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is not usable ({reason}). Start it, or set DATABASE_URL to a role that "
            "may create databases."
        ) from None
    migrate_database(database_url)

    configure_dev_logging()
    context = create_dev_context(port=port, start=now)
    asyncio.run(load_demo_data(context))

    app = create_app(context)
    app.include_router(gateways.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    uvicorn.run(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=2)


typer.run(serve_dev_api)
