"""Fictional varieties. Their images are illustrations that were drawn for this project."""

import json
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.catalogue.models import Series, Size, Spec, Stage, Variety
from lanyuan.core.context import AppContext
from lanyuan.media.service import store_image

DEMO_DIRECTORY = Path(__file__).parent
VIEWS = ("close-up", "spray", "potted")
SPECS = (
    (Size.SMALL, Stage.FLASK, "flask"),
    (Size.MEDIUM, Stage.SEEDLING, "plant"),
    (Size.LARGE, Stage.MATURE, "plant"),
)


async def store_demo_image(session: AsyncSession, context: AppContext, name: str) -> str:
    """Store `images/{name}.webp` and return its id."""
    return await store_image(
        session,
        content=(DEMO_DIRECTORY / "images" / f"{name}.webp").read_bytes(),
        uploads_directory=context.settings.uploads_directory,
        now=context.clock.now(),
    )


async def load_catalogue(session: AsyncSession, context: AppContext) -> None:
    catalogue = json.loads((DEMO_DIRECTORY / "catalogue.json").read_bytes())
    for index, series_entry in enumerate(catalogue):
        cover_id = await store_demo_image(session, context, f"{series_entry['cover']}-spray")
        series = Series(name=series_entry["name"], cover_image_id=cover_id, sort=index)
        session.add(series)
        await session.flush()
        for entry in series_entry["varieties"]:
            variety = Variety(
                series_id=series.id,
                name=entry["name"],
                image_ids=[
                    await store_demo_image(session, context, f"{entry['image']}-{view}")
                    for view in VIEWS
                ],
                description=entry["description"],
                colour=entry["colour"],
                cultivation_notes=entry["cultivationNotes"],
                patented=entry["patented"],
            )
            session.add(variety)
            await session.flush()
            session.add_all(
                Spec(variety_id=variety.id, size=size, stage=stage, unit=unit)
                for size, stage, unit in SPECS
            )
