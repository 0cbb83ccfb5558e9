from fastapi import APIRouter

from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.catalogue import service
from lanyuan.catalogue.models import Series, Spec, Variety
from lanyuan.catalogue.schemas import (
    SeriesCreate,
    SeriesUpdate,
    SpecCreate,
    SpecRead,
    SpecUpdate,
    StaffSeriesRead,
    StaffVarietyRead,
    VarietyCreate,
    VarietyUpdate,
)
from lanyuan.core.audited_rows import delete_row, get_row
from lanyuan.core.dependencies import Autocommit, Now, Transaction
from lanyuan.core.fields import Id
from lanyuan.core.response_cache import clear_cache_after_write

admin_router = APIRouter(tags=["catalogue"], dependencies=[clear_cache_after_write])


@admin_router.post("/series", status_code=201)
async def create_series(
    data: SeriesCreate, actor: CurrentStaff, session: Transaction, now: Now
) -> StaffSeriesRead:
    series = await service.create_series(session, data=data, actor=actor, now=now)
    return StaffSeriesRead.model_validate(series)


@admin_router.get("/series/{series_id}")
async def get_staff_series(series_id: Id, session: Autocommit) -> StaffSeriesRead:
    return StaffSeriesRead.model_validate(await get_row(session, Series, series_id))


@admin_router.patch("/series/{series_id}")
async def update_series(
    series_id: Id, data: SeriesUpdate, actor: CurrentStaff, session: Transaction, now: Now
) -> StaffSeriesRead:
    series = await service.update_series(
        session, series_id=series_id, data=data, actor=actor, now=now
    )
    return StaffSeriesRead.model_validate(series)


@admin_router.delete("/series/{series_id}", status_code=204)
async def delete_series(series_id: Id, actor: CurrentStaff, session: Transaction, now: Now) -> None:
    """Answers 409 while the series has varieties."""
    await delete_row(session, Series, series_id, actor=actor, now=now)


@admin_router.post("/varieties", status_code=201)
async def create_variety(
    data: VarietyCreate, actor: CurrentStaff, session: Transaction, now: Now
) -> StaffVarietyRead:
    variety = await service.create_variety(session, data=data, actor=actor, now=now)
    return StaffVarietyRead.model_validate(variety)


@admin_router.get("/varieties/{variety_id}")
async def get_staff_variety(variety_id: Id, session: Autocommit) -> StaffVarietyRead:
    return StaffVarietyRead.model_validate(await get_row(session, Variety, variety_id))


@admin_router.patch("/varieties/{variety_id}")
async def update_variety(
    variety_id: Id, data: VarietyUpdate, actor: CurrentStaff, session: Transaction, now: Now
) -> StaffVarietyRead:
    variety = await service.update_variety(
        session, variety_id=variety_id, data=data, actor=actor, now=now
    )
    return StaffVarietyRead.model_validate(variety)


@admin_router.delete("/varieties/{variety_id}", status_code=204)
async def delete_variety(
    variety_id: Id, actor: CurrentStaff, session: Transaction, now: Now
) -> None:
    """Deletes its specs too. Answers 409 while a binding or cup code refers to it."""
    await delete_row(session, Variety, variety_id, actor=actor, now=now)


@admin_router.post("/specs", status_code=201)
async def create_spec(
    data: SpecCreate, actor: CurrentStaff, session: Transaction, now: Now
) -> SpecRead:
    spec = await service.create_spec(session, data=data, actor=actor, now=now)
    return SpecRead.model_validate(spec)


@admin_router.patch("/specs/{spec_id}")
async def update_spec(
    spec_id: Id, data: SpecUpdate, actor: CurrentStaff, session: Transaction, now: Now
) -> SpecRead:
    spec = await service.update_spec(session, spec_id=spec_id, data=data, actor=actor, now=now)
    return SpecRead.model_validate(spec)


@admin_router.delete("/specs/{spec_id}", status_code=204)
async def delete_spec(spec_id: Id, actor: CurrentStaff, session: Transaction, now: Now) -> None:
    """Answers 409 while the spec is bound to a grower."""
    await delete_row(session, Spec, spec_id, actor=actor, now=now)
