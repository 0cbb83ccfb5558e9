import asyncio
import os
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from hashlib import sha256
from pathlib import Path
from secrets import token_hex

import aiofiles
import aiofiles.os
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.core.error_codes import FieldCode
from lanyuan.core.errors import InvalidFieldsError, NotFoundError, PayloadTooLargeError
from lanyuan.media.models import Image
from lanyuan.media.processing import render_image
from lanyuan.media.urls import IMAGE_SUFFIX, THUMBNAIL_SUFFIX

MAX_IMAGE_BYTES = 20 * 1024 * 1024

# One thread bounds the memory that decoded images take.
_executor = ThreadPoolExecutor(1, thread_name_prefix="image")


async def _write_file(path: Path, content: bytes) -> None:
    """Make the file appear whole and durable, or not at all."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    partial_path = path.with_name(f".{token_hex(8)}.partial")
    async with aiofiles.open(partial_path, "wb") as file:
        await file.write(content)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
    await aiofiles.os.replace(partial_path, path)


async def store_image(
    session: AsyncSession, *, content: bytes, uploads_directory: Path, now: datetime
) -> str:
    """Check and store an image with its thumbnail, and return its id."""
    if len(content) > MAX_IMAGE_BYTES:
        raise PayloadTooLargeError(f"The image exceeds the limit of {MAX_IMAGE_BYTES} bytes.")
    image_id = sha256(content).hexdigest()[:32]
    image_path = uploads_directory / f"{image_id}{IMAGE_SUFFIX}"
    if not await aiofiles.os.path.exists(image_path):
        loop = asyncio.get_running_loop()
        image, thumbnail = await loop.run_in_executor(_executor, render_image, content)
        await _write_file(uploads_directory / f"{image_id}{THUMBNAIL_SUFFIX}", thumbnail)
        await _write_file(image_path, image)
    await session.execute(
        insert(Image).values(id=image_id, created_at=now).on_conflict_do_nothing()
    )
    return image_id


async def read_image_file(*, file_name: str, uploads_directory: Path) -> bytes:
    try:
        async with aiofiles.open(uploads_directory / file_name, "rb") as file:
            return await file.read()
    except FileNotFoundError as error:
        raise NotFoundError("Image", file_name) from error


async def require_images(session: AsyncSession, *, image_ids: Collection[str], field: str) -> None:
    """Raise `InvalidFieldsError` for `field` unless every id names a stored image."""
    stored_ids = await session.scalars(select(Image.id).where(Image.id.in_(image_ids)))
    if missing_ids := set(image_ids).difference(stored_ids):
        raise InvalidFieldsError(
            {field: FieldCode.NOT_FOUND}, f"{field}: no image has the id {min(missing_ids)}."
        )
