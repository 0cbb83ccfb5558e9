"""Servers that a test starts on free loopback ports and stops again."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.databases import SERVER_DIRECTORY
from dev.processes import find_free_port

HOST = "127.0.0.1"


async def wait_until(condition, timeout_seconds=60):
    """Return the first truthy result of `condition()`."""
    async with asyncio.timeout(timeout_seconds):
        while not (result := condition()):  # noqa: ASYNC110
            await asyncio.sleep(0.05)
    return result


def is_port_open(port):
    with suppress(OSError), socket.create_connection((HOST, port)):
        return True
    return False


@contextmanager
def run_worker_process(environment, log_path):
    with log_path.open("ab") as log:
        process = subprocess.Popen(
            [sys.executable, "-m", "lanyuan.worker"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log,
            stderr=log,
        )
    try:
        yield process
    finally:
        process.kill()
        process.wait()


class RedisServer:
    """Keeps nothing on disk, so a restart loses every queued message."""

    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://{HOST}:{self.port}/0"
        self._process = None

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(
            *("redis-server", "--bind", HOST, "--port", str(self.port), "--save", ""),
            stdout=subprocess.DEVNULL,
        )
        await wait_until(lambda: is_port_open(self.port))

    async def stop(self):
        if self._process.returncode is None:
            self._process.kill()
            await self._process.wait()


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.mails = []
        self._controller = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.mails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def start(self):
        self._controller = Controller(self, hostname=HOST, port=self.port, ready_timeout=30)
        self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None
