import asyncio
from contextlib import closing, suppress
from random import Random

from faults.processes import LOOPBACK

CHUNK_SIZE = 65536
# The server has answered, so the write is committed and the client does not know.
RESPONSE_DROP_RATE = 0.05
# The server is still working, so the client's retry races with the original.
DISCONNECT_RATE = 0.03


class DroppingProxy:
    """A TCP proxy that closes some connections before their response arrives."""

    def __init__(self, target_port: int, random: Random) -> None:
        self.target_port = target_port
        self.random = random
        self.drop_count = 0

    async def relay_connection(
        self, client_reader: asyncio.StreamReader, client_writer: asyncio.StreamWriter
    ) -> None:
        with closing(client_writer), suppress(OSError):
            server_reader, server_writer = await asyncio.open_connection(LOOPBACK, self.target_port)
            await asyncio.gather(
                self._relay_requests(client_reader, server_writer),
                self._relay_responses(server_reader, client_writer),
            )

    async def _relay_requests(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with closing(writer):
            while chunk := await reader.read(CHUNK_SIZE):
                writer.write(chunk)
                if self._decide_drop(DISCONNECT_RATE):
                    await asyncio.sleep(0.005)
                    return

    async def _relay_responses(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with closing(writer):
            while (chunk := await reader.read(CHUNK_SIZE)) and not self._decide_drop(
                RESPONSE_DROP_RATE
            ):
                writer.write(chunk)

    def _decide_drop(self, rate: float) -> bool:
        is_dropped = self.random.random() < rate
        self.drop_count += is_dropped
        return is_dropped
