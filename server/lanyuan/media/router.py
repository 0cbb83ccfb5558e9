import re

from fastapi import APIRouter, Response, UploadFile

from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.core.audit import record_audit
from lanyuan.core.dependencies import Context, Now, Transaction
from lanyuan.core.errors import NotFoundError
from lanyuan.media import service
from lanyuan.media.schemas import ImageRead
from lanyuan.media.urls import IMAGE_SUFFIX, THUMBNAIL_SUFFIX, build_image_url, build_thumbnail_url

MULTIPART_OVERHEAD_BYTES = 16 * 1024

_MEDIA_TYPES = {IMAGE_SUFFIX: "image/jpeg", THUMBNAIL_SUFFIX: "image/webp"}
_FILE_NAME = re.compile(r"[0-9a-f]{32}(?P<suffix>.+)")

router = APIRouter(tags=["media"])
admin_router = APIRouter(tags=["media"])


@router.get("/media/{file_name}", include_in_schema=False)
async def get_image_file(file_name: str, context: Context) -> Response:
    match = _FILE_NAME.fullmatch(file_name)
    if match is None or match["suffix"] not in _MEDIA_TYPES:
        raise NotFoundError("Image", repr(file_name))
    content = await service.read_image_file(
        file_name=file_name, uploads_directory=context.settings.uploads_directory
    )
    return Response(
        content,
        media_type=_MEDIA_TYPES[match["suffix"]],
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )


@admin_router.post(
    "/images", status_code=201, max_body_size=service.MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
)
async def upload_image(
    file: UploadFile, actor: CurrentStaff, context: Context, session: Transaction, now: Now
) -> ImageRead:
    """Accepts a JPEG, PNG or WebP file of at most 20 MB and 50 megapixels."""
    image_id = await service.store_image(
        session,
        content=await file.read(),
        uploads_directory=context.settings.uploads_directory,
        now=now,
    )
    await record_audit(session, actor=actor, action="image.upload", subject_id=image_id, now=now)
    return ImageRead(
        id=image_id, url=build_image_url(image_id), thumbnail_url=build_thumbnail_url(image_id)
    )
