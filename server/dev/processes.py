"""Runs servers as child processes on loopback, for tests and benchmarks."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from dev.databases import SERVER_DIRECTORY
from lanyuan.core.settings import Settings

STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen[bytes]
    log_path: Path


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def build_settings(database_url: str, uploads_directory: Path) -> Settings:
    """Return settings that a production entry point accepts."""
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379/0",
        secret_key=secrets.token_hex(32),
        public_base_url="https://lanyuan.test",
        uploads_directory=uploads_directory,
        mail_from="noreply@example.com",
        applications_email="franchise@example.com",
    )


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that give a production entry point the same services as `settings`."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_BASE_URL": settings.public_base_url,
        "UPLOADS_DIRECTORY": str(settings.uploads_directory),
    }


def _wait_until_listening(server: ServerProcess, port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while server.process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(0.05)
    raise RuntimeError(f"The server did not listen on port {port}:\n{server.log_path.read_text()}")


@contextmanager
def run_server(
    *,
    environment: Mapping[str, str],
    log_path: Path,
    arguments: Sequence[str] = ("-m", "lanyuan.main"),
    port: int | None = None,
) -> Iterator[ServerProcess]:
    """Run `python ARGUMENTS --port PORT`, by default the production API, until the block ends."""
    port = port or find_free_port()
    with log_path.open("ab") as log:
        process = subprocess.Popen(
            [sys.executable, *arguments, "--port", str(port)],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log,
            stderr=log,
        )
    try:
        server = ServerProcess(f"http://127.0.0.1:{port}", process, log_path)
        _wait_until_listening(server, port)
        yield server
    finally:
        process.kill()
        process.wait()
