"""Small files that expand to gigabytes, and bodies past the limits."""

import io
import struct
import zipfile
import zlib
from collections.abc import AsyncIterator

from openpyxl import Workbook

MEBIBYTE = 2**20
BOMB_MEBIBYTES = 2000
SHEET_PATH = "xl/worksheets/sheet1.xml"
MANIFEST_PATH = "[Content_Types].xml"
CENTRAL_DIRECTORY_SIZE_OFFSET = 24


async def stream_spaces(mebibytes: int) -> AsyncIterator[bytes]:
    """A chunked body, which declares no length."""
    for _ in range(mebibytes):
        yield b" " * MEBIBYTE


def build_png(edge: int, text_mebibytes: int = 0) -> bytes:
    """A black RGBA square, with an optional compressed comment."""
    chunks = [(b"IHDR", struct.pack(">IIBBBBB", edge, edge, 8, 6, 0, 0, 0))]
    if text_mebibytes:
        chunks.append((b"zTXt", b"Comment\0\0" + _compress_zeros(MEBIBYTE, text_mebibytes)))
    chunks += [(b"IDAT", _compress_zeros(1 + 4 * edge, edge)), (b"IEND", b"")]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(data)) + name + data + struct.pack(">I", zlib.crc32(name + data))
        for name, data in chunks
    )


def build_workbook_bomb() -> bytes:
    """A workbook whose manifest, which openpyxl reads whole, is `BOMB_MEBIBYTES` of spaces."""
    return _build_workbook(MANIFEST_PATH, b" " * MEBIBYTE, BOMB_MEBIBYTES)


def understate_size(workbook: bytes) -> bytes:
    """Make the archive's directory claim that its last member holds 1,000 bytes."""
    content = bytearray(workbook)
    offset = content.rindex(b"PK\x01\x02") + CENTRAL_DIRECTORY_SIZE_OFFSET
    struct.pack_into("<I", content, offset, 1000)
    return bytes(content)


def build_element_bomb() -> bytes:
    """Nested elements, within the limit of bytes."""
    return _build_workbook(SHEET_PATH, b"<a>" * (MEBIBYTE // 4), 100)


def _build_workbook(member_path: str, block: bytes, block_count: int) -> bytes:
    original, output = io.BytesIO(), io.BytesIO()
    Workbook().save(original)
    with (
        zipfile.ZipFile(original) as source,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for name in set(source.namelist()) - {member_path}:
            target.writestr(name, source.read(name))
        with target.open(member_path, "w") as member:
            for _ in range(block_count):
                member.write(block)
    return output.getvalue()


def _compress_zeros(block_size: int, block_count: int) -> bytes:
    compressor, block = zlib.compressobj(), bytes(block_size)
    return b"".join(compressor.compress(block) for _ in range(block_count)) + compressor.flush()
