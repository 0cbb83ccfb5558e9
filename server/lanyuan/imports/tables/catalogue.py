"""One row per spec. A variety without specs has one row whose spec cells are empty."""

from dataclasses import replace
from enum import IntEnum
from typing import Any

from sqlalchemy import select

from lanyuan.catalogue import service
from lanyuan.catalogue.models import Series, Spec, Variety
from lanyuan.catalogue.schemas import (
    SeriesCreate,
    SpecCreate,
    SpecUpdate,
    VarietyCreate,
    VarietyUpdate,
)
from lanyuan.core.csv_export import CsvCell
from lanyuan.imports.parsing.options import format_boolean, parse_boolean
from lanyuan.imports.reading.columns import Column
from lanyuan.imports.reading.rows import Row, RowSource
from lanyuan.imports.tables.references import SIZE_COLUMN, STAGE_COLUMN, VARIETY_COLUMN, NameIndex
from lanyuan.imports.tables.repeats import RepeatTracker
from lanyuan.imports.tables.table_format import (
    ChangeCounts,
    ImportContext,
    TableFormat,
    has_changes,
)

COLUMNS = (
    Column("series", "series", "系列", aliases=("series name", "系列名称"), is_value_required=True),
    VARIETY_COLUMN,
    *(
        replace(column, is_header_required=True, is_value_required=False)
        for column in (SIZE_COLUMN, STAGE_COLUMN)
    ),
    Column("unit", "unit", "单位"),
    Column("colour", "colour", "花色", aliases=("color", "颜色")),
    Column("patented", "patented", "专利品种", parse_boolean, ("专利", "是否专利")),
    Column("description", "description", "品种介绍", aliases=("介绍", "描述")),
    Column("cultivation_notes", "cultivation_notes", "栽培要点"),
)
VARIETY_FIELDS = ("colour", "patented", "description", "cultivation_notes")
SPEC_FIELDS = ("size", "stage", "unit")
_SELECT_CATALOGUE = (
    select(Series, Variety, Spec)
    .outerjoin_from(Series, Variety)
    .outerjoin(Spec)
    .order_by(Series.sort, Series.id, Variety.id, Spec.id)
)
_SELECT_EXPORT = _SELECT_CATALOGUE.where(Variety.id.is_not(None))


class Change(IntEnum):
    """A row counts as the largest of its changes."""

    NONE = 0
    UPDATED = 1
    CREATED = 2


class CatalogueImport:
    """Applies rows to the catalogue, which it holds in memory."""

    def __init__(self, rows: RowSource, context: ImportContext, records: list[Any]) -> None:
        self.rows = rows
        self.session = context.session
        self.audit: dict[str, Any] = {"actor": context.actor, "now": context.now}
        self.series_index = NameIndex(
            {(record.Series.name, record.Series.id) for record in records}
        )
        self.varieties = {record.Variety.id: record.Variety for record in records if record.Variety}
        self.variety_index = NameIndex((item.name, item.id) for item in self.varieties.values())
        specs = [record.Spec for record in records if record.Spec]
        self.specs = {(spec.variety_id, spec.size, spec.stage): spec for spec in specs}
        self.variety_repeats = RepeatTracker(rows, "variety")
        self.spec_repeats = RepeatTracker(rows, "spec")

    async def apply_row(self, row: Row) -> Change:
        if not row.select_values(*VARIETY_FIELDS, *SPEC_FIELDS):
            # Such a row is usually a total or a signature below the table.
            self.rows.add_issue(row.number, "size", "a row needs a spec or a variety's details")
            return Change.NONE
        series_id, series_change = await self._apply_series(row)
        if series_id is None:
            return series_change
        variety_id, variety_change = await self._apply_variety(row, series_id)
        if variety_id is None or not row.select_values(*SPEC_FIELDS):
            return max(series_change, variety_change)
        return max(series_change, variety_change, await self._apply_spec(row, variety_id))

    async def _apply_series(self, row: Row) -> tuple[int | None, Change]:
        if series_id := self.series_index.find_id(row.values["series"]):
            return series_id, Change.NONE
        data = self.rows.validate_values(
            row, SeriesCreate, {"name": row.values["series"]}, "series"
        )
        if data is None:
            return None, Change.NONE
        series = await service.create_series(self.session, data=data, **self.audit)
        self.series_index.add_name(series.name, series.id)
        return series.id, Change.CREATED

    async def _apply_variety(self, row: Row, series_id: int) -> tuple[int | None, Change]:
        name = row.values["variety"]
        details = row.select_values(*VARIETY_FIELDS)
        values = {"series_id": series_id, **details}
        variety_id, change = self.variety_index.find_id(name), Change.NONE
        if variety_id is None:
            data = self.rows.validate_values(
                row, VarietyCreate, {"name": name, **values}, "variety"
            )
            if data is None:
                return None, change
            variety = await service.create_variety(self.session, data=data, **self.audit)
            self.varieties[variety.id] = variety
            self.variety_index.add_name(variety.name, variety.id)
            variety_id, change = variety.id, Change.CREATED

        if self.variety_repeats.check_agreement(row, variety_id, {"series": series_id, **details}):
            update = self.rows.validate_values(row, VarietyUpdate, values)
            if update and has_changes(self.varieties[variety_id], update):
                await service.update_variety(
                    self.session, variety_id=variety_id, data=update, **self.audit
                )
                change = Change.UPDATED
        return variety_id, change

    async def _apply_spec(self, row: Row, variety_id: int) -> Change:
        key = (variety_id, row.values["size"], row.values["stage"])
        unit = row.select_values("unit")
        if key not in self.specs:
            values = {"variety_id": variety_id, **row.select_values(*SPEC_FIELDS)}
            if data := self.rows.validate_values(row, SpecCreate, values):
                self.specs[key] = await service.create_spec(self.session, data=data, **self.audit)
                self.spec_repeats.check_agreement(row, key, unit)
                return Change.CREATED
        elif unit and self.spec_repeats.check_agreement(row, key, unit):
            spec = self.specs[key]
            update = self.rows.validate_values(row, SpecUpdate, unit)
            if update and has_changes(spec, update):
                await service.update_spec(self.session, spec_id=spec.id, data=update, **self.audit)
                return Change.UPDATED
        return Change.NONE


async def import_catalogue(rows: RowSource, context: ImportContext) -> ChangeCounts:
    catalogue = CatalogueImport(
        rows, context, list(await context.session.execute(_SELECT_CATALOGUE))
    )
    changes = [await catalogue.apply_row(row) for row in rows]
    return ChangeCounts(changes.count(Change.CREATED), changes.count(Change.UPDATED))


def format_catalogue_record(record: Any) -> list[CsvCell]:
    series, variety, spec = record
    return [
        series.name,
        variety.name,
        *((spec.size, spec.stage, spec.unit) if spec else (None, None, None)),
        variety.colour,
        format_boolean(variety.patented),
        variety.description,
        variety.cultivation_notes,
    ]


CATALOGUE = TableFormat(COLUMNS, 50_000, import_catalogue, _SELECT_EXPORT, format_catalogue_record)
