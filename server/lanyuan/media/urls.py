"""Image URLs are paths relative to the server's address."""

from typing import overload

from sqlalchemy import ColumnElement, literal

URL_PREFIX = "/media/"
IMAGE_SUFFIX = ".jpg"
THUMBNAIL_SUFFIX = "-thumbnail.webp"


@overload
def build_image_url(image_id: str) -> str: ...
@overload
def build_image_url(image_id: None) -> None: ...
def build_image_url(image_id: str | None) -> str | None:
    return None if image_id is None else f"{URL_PREFIX}{image_id}{IMAGE_SUFFIX}"


@overload
def build_thumbnail_url(image_id: str) -> str: ...
@overload
def build_thumbnail_url(image_id: None) -> None: ...
def build_thumbnail_url(image_id: str | None) -> str | None:
    return None if image_id is None else f"{URL_PREFIX}{image_id}{THUMBNAIL_SUFFIX}"


def build_thumbnail_url_column(image_id: ColumnElement[str]) -> ColumnElement[str]:
    """`build_thumbnail_url` as an SQL expression, for lists that map rows straight to a schema."""
    return literal(URL_PREFIX) + image_id + THUMBNAIL_SUFFIX
