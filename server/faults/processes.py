import asyncio
import signal
import subprocess
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path

LOOPBACK = "127.0.0.1"
START_TIMEOUT_SECONDS = 60
STOP_TIMEOUT_SECONDS = 30


async def wait_until_listening(port: int) -> None:
    async with asyncio.timeout(START_TIMEOUT_SECONDS):
        while True:
            try:
                _, writer = await asyncio.open_connection(LOOPBACK, port)
            except OSError:
                await asyncio.sleep(0.05)
            else:
                writer.close()
                return


@dataclass
class ChildProcess:
    """A server that can be stopped and started again. Only its own process id is signalled."""

    command: Sequence[str]
    working_directory: Path
    log_path: Path
    # 0 for a process that does not listen.
    port: int = 0
    environment: Mapping[str, str] | None = None
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGTERM
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def pid(self) -> int:
        if self._process is None:
            raise RuntimeError(f"{self.command[0]} has not been started.")
        return self._process.pid

    async def start(self) -> None:
        self._spawn()
        if self.port:
            await wait_until_listening(self.port)

    async def stop(self, stop_signal: signal.Signals | None = None) -> None:
        if self._process is not None:
            self._process.send_signal(stop_signal or self.stop_signal)
            try:
                await asyncio.to_thread(self._process.wait, STOP_TIMEOUT_SECONDS)
            finally:
                self._process.kill()

    def _spawn(self) -> None:
        with self.log_path.open("ab") as log:
            self._process = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
            )
