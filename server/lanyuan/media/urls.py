"""Image URLs are paths relative to the server's address."""

from typing import overload

IMAGE_SUFFIX = ".jpg"
THUMBNAIL_SUFFIX = "-thumbnail.webp"


@overload
def build_image_url(image_id: str) -> str: ...
@overload
def build_image_url(image_id: None) -> None: ...
def build_image_url(image_id: str | None) -> str | None:
    return None if image_id is None else f"/media/{image_id}{IMAGE_SUFFIX}"


@overload
def build_thumbnail_url(image_id: str) -> str: ...
@overload
def build_thumbnail_url(image_id: None) -> None: ...
def build_thumbnail_url(image_id: str | None) -> str | None:
    return None if image_id is None else f"/media/{image_id}{THUMBNAIL_SUFFIX}"
