"""Staff changes to the catalogue. Public reads are in `queries`."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.catalogue.models import Series, Spec, Variety
from lanyuan.catalogue.schemas import (
    SeriesCreate,
    SeriesUpdate,
    SpecCreate,
    SpecUpdate,
    VarietyCreate,
    VarietyUpdate,
)
from lanyuan.core.audit import Actor
from lanyuan.core.audited_rows import create_row, update_row
from lanyuan.core.error_codes import FieldCode
from lanyuan.core.errors import InvalidFieldsError
from lanyuan.media.service import require_images


async def create_series(
    session: AsyncSession, *, data: SeriesCreate, actor: Actor, now: datetime
) -> Series:
    await require_cover_image(session, image_id=data.cover_image_id)
    return await create_row(session, Series, data.model_dump(by_alias=False), actor=actor, now=now)


async def update_series(
    session: AsyncSession, *, series_id: int, data: SeriesUpdate, actor: Actor, now: datetime
) -> Series:
    await require_cover_image(session, image_id=data.cover_image_id)
    return await update_row(session, Series, series_id, data, actor=actor, now=now)


async def create_variety(
    session: AsyncSession, *, data: VarietyCreate, actor: Actor, now: datetime
) -> Variety:
    await _check_variety_references(session, data)
    return await create_row(session, Variety, data.model_dump(by_alias=False), actor=actor, now=now)


async def update_variety(
    session: AsyncSession, *, variety_id: int, data: VarietyUpdate, actor: Actor, now: datetime
) -> Variety:
    await _check_variety_references(session, data)
    return await update_row(session, Variety, variety_id, data, actor=actor, now=now)


async def create_spec(
    session: AsyncSession, *, data: SpecCreate, actor: Actor, now: datetime
) -> Spec:
    await require_variety(session, variety_id=data.variety_id)
    return await create_row(session, Spec, data.model_dump(by_alias=False), actor=actor, now=now)


async def update_spec(
    session: AsyncSession, *, spec_id: int, data: SpecUpdate, actor: Actor, now: datetime
) -> Spec:
    return await update_row(session, Spec, spec_id, data, actor=actor, now=now)


async def require_variety(session: AsyncSession, *, variety_id: int) -> None:
    if await session.get(Variety, variety_id) is None:
        raise InvalidFieldsError(
            {"varietyId": FieldCode.NOT_FOUND}, f"varietyId: no variety has the id {variety_id}."
        )


async def require_cover_image(session: AsyncSession, *, image_id: str | None) -> None:
    if image_id is not None:
        await require_images(session, image_ids=[image_id], field="coverImageId")


async def _check_variety_references(
    session: AsyncSession, data: VarietyCreate | VarietyUpdate
) -> None:
    if data.series_id is not None and await session.get(Series, data.series_id) is None:
        raise InvalidFieldsError(
            {"seriesId": FieldCode.NOT_FOUND}, f"seriesId: no series has the id {data.series_id}."
        )
    if data.image_ids:
        await require_images(session, image_ids=data.image_ids, field="imageIds")
