"""Refuses a workbook that is too large to parse, before any of it is parsed."""

import zipfile
from typing import BinaryIO

from lanyuan.imports.issues import InvalidFileError

MAX_UNCOMPRESSED_BYTES = 100_000_000
# Parsing takes time by the tag. A cell has four, so this is about a million cells.
MAX_TAG_COUNT = 5_000_000
READ_SIZE = 1024 * 1024


def check_archive_size(file: BinaryIO) -> None:
    """A member that understates its size fails its checksum here, with `BadZipFile`."""
    with zipfile.ZipFile(file) as archive:
        byte_count = sum(member.file_size for member in archive.infolist())
        if byte_count > MAX_UNCOMPRESSED_BYTES:
            raise InvalidFileError(
                f"the workbook decompresses to {byte_count:,} bytes and the limit is "
                f"{MAX_UNCOMPRESSED_BYTES:,}; save the sheet as CSV"
            )
        if sum(_count_tags(archive, member) for member in archive.infolist()) > MAX_TAG_COUNT:
            raise InvalidFileError(
                f"the workbook has over {MAX_TAG_COUNT:,} XML tags, about a million cells; "
                "save the sheet as CSV"
            )


def _count_tags(archive: zipfile.ZipFile, member: zipfile.ZipInfo) -> int:
    # The other methods of `zipfile` decompress without a bound, and no workbook uses them.
    if member.compress_type not in (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED):
        raise zipfile.BadZipFile(f"compress_type {member.compress_type} is not allowed in XLSX")
    with archive.open(member) as content:
        return sum(chunk.count(b"<") for chunk in iter(lambda: content.read(READ_SIZE), b""))
