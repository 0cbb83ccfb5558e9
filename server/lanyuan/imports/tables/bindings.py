from collections.abc import Iterator
from decimal import Decimal
from itertools import islice
from typing import Any

from sqlalchemy import ARRAY, BigInteger, bindparam, func, select, tuple_

from lanyuan.catalogue.models import Spec, Variety
from lanyuan.core.csv_export import CsvCell
from lanyuan.core.fields import MAX_UNIT_PRICE_FEN
from lanyuan.growers.bindings import upsert_bindings
from lanyuan.growers.schemas import BindingTerms, BindingWrite
from lanyuan.imports.issues import quote_cell
from lanyuan.imports.parsing.dates import parse_months
from lanyuan.imports.parsing.numbers import parse_fen, parse_integer
from lanyuan.imports.reading.columns import Column
from lanyuan.imports.reading.rows import Row, RowSource
from lanyuan.imports.tables.references import (
    ACCOUNT_COLUMN,
    SIZE_COLUMN,
    STAGE_COLUMN,
    VARIETY_COLUMN,
    find_variety_id,
    load_variety_index,
)
from lanyuan.imports.tables.repeats import format_repeat_conflict
from lanyuan.imports.tables.table_format import ChangeCounts, ImportContext, TableFormat
from lanyuan.shop.models import Binding
from lanyuan.users.models import User
from lanyuan.users.schemas import normalize_account

BindingKey = tuple[int, int]

BATCH_SIZE = 2000
NO_QUOTE_TEXTS = frozenset({"no quote", "暂无报价", "无报价"})
COUNT_WORDS = ("株", "棵", "瓶", "每", "plants?", "flasks?", "units?", "per", "each")
PRICE_WORDS = (*COUNT_WORDS, "元", "人民币", "含税", "¥", "yuan", "cny", "rmb")
TRAY_SIZE_WORDS = ("/盘", "每盘", "/tray", "per tray", *COUNT_WORDS)
TERM_FIELDS = tuple(BindingTerms.model_fields)


def parse_price(text: str) -> int | None:
    if text.casefold() in NO_QUOTE_TEXTS:
        return None
    price_fen = parse_fen(text)
    # The schema has the same limit, but would state it in fen.
    if price_fen > MAX_UNIT_PRICE_FEN:
        raise ValueError(f"a price is at most {MAX_UNIT_PRICE_FEN // 100:,} yuan")
    return price_fen


COLUMNS = (
    ACCOUNT_COLUMN,
    VARIETY_COLUMN,
    SIZE_COLUMN,
    STAGE_COLUMN,
    Column(
        "price_fen",
        "price",
        "单价",
        parse_price,
        ("unit price", "价格"),
        is_header_required=True,
        unit_words=PRICE_WORDS,
    ),
    Column(
        "months", "months", "到货月份", parse_months, ("month", "月份"), is_header_required=True
    ),
    Column("min_qty", "min_qty", "起订量", parse_integer, ("minimum",), unit_words=COUNT_WORDS),
    Column(
        "qty_multiple",
        "qty_multiple",
        "每盘数量",
        parse_integer,
        ("tray", "订货倍数"),
        unit_words=TRAY_SIZE_WORDS,
    ),
)
_KEYS = select(
    func.unnest(bindparam("user_ids", type_=ARRAY(BigInteger))),
    func.unnest(bindparam("spec_ids", type_=ARRAY(BigInteger))),
)
_SELECT_STORED = select(*(getattr(Binding, name) for name in BindingWrite.model_fields)).where(
    tuple_(Binding.user_id, Binding.spec_id).in_(_KEYS)
)
_SELECT_EXPORT = (
    select(User.account, Variety.name, Spec.size, Spec.stage, *Binding.__table__.columns)
    .join_from(Binding, User)
    .join(Spec)
    .join(Variety)
    .where(User.deleted_at.is_(None))
    .order_by(Binding.user_id, Binding.spec_id)
)


async def import_bindings(rows: RowSource, context: ImportContext) -> ChangeCounts:
    counts = ChangeCounts()
    keyed_rows = _drop_repeats(await _resolve_keys(rows, context), rows)
    while batch := dict(islice(keyed_rows, BATCH_SIZE)):
        await _import_batch(batch, rows, context, counts)
    return counts


async def _resolve_keys(
    rows: RowSource, context: ImportContext
) -> Iterator[tuple[BindingKey, Row]]:
    session = context.session
    growers = await session.execute(select(User.account, User.id).where(User.deleted_at.is_(None)))
    user_ids = {grower.account: grower.id for grower in growers}
    varieties = await load_variety_index(session)
    specs = await session.execute(select(Spec.variety_id, Spec.size, Spec.stage, Spec.id))
    spec_ids = {(spec.variety_id, spec.size, spec.stage): spec.id for spec in specs}

    def find_key(row: Row) -> BindingKey | None:
        account, size, stage = (row.values[field] for field in ("account", "size", "stage"))
        user_id = user_ids.get(normalize_account(account))
        if user_id is None:
            rows.add_issue(
                row.number, "account", f"no grower has the account {quote_cell(account)}"
            )
        variety_id = find_variety_id(varieties, row, rows)
        spec_id = spec_ids.get((variety_id, size, stage))
        if variety_id is not None and spec_id is None:
            rows.add_issue(row.number, "size", f"the variety has no {size} {stage} spec")
        return (user_id, spec_id) if user_id and spec_id else None

    return ((key, row) for row in rows if (key := find_key(row)))


def _drop_repeats(
    keyed_rows: Iterator[tuple[BindingKey, Row]], rows: RowSource
) -> Iterator[tuple[BindingKey, Row]]:
    # Tuples, because `RepeatTracker` would take three times the memory on a large price list.
    first_rows: dict[BindingKey, tuple[Any, ...]] = {}
    for key, row in keyed_rows:
        terms = tuple(map(row.values.get, TERM_FIELDS))
        first_row_number, *first_terms = first_rows.setdefault(key, (row.number, *terms))
        if first_row_number == row.number:
            yield key, row
        for field, value, first_value in zip(TERM_FIELDS, terms, first_terms, strict=True):
            if value != first_value:
                rows.add_issue(
                    row.number, field, format_repeat_conflict(first_row_number, "binding")
                )


async def _import_batch(
    batch: dict[BindingKey, Row], rows: RowSource, context: ImportContext, counts: ChangeCounts
) -> None:
    user_ids, spec_ids = map(list, zip(*batch, strict=True))
    keys = {"user_ids": user_ids, "spec_ids": spec_ids}
    result = await context.session.execute(_SELECT_STORED, keys)
    stored_bindings = {(stored.user_id, stored.spec_id): stored._asdict() for stored in result}

    changed_bindings = []
    for (user_id, spec_id), row in batch.items():
        stored = stored_bindings.get((user_id, spec_id))
        values = {
            **(stored or {"user_id": user_id, "spec_id": spec_id}),
            **row.select_values("min_qty", "qty_multiple"),
            "price_fen": row.values["price_fen"],
            "months": list(row.values["months"] or ()),
        }
        if values != stored and (binding := rows.validate_values(row, BindingWrite, values)):
            changed_bindings.append(binding)
            counts.created += stored is None
            counts.updated += stored is not None
    if not rows.issues:
        await upsert_bindings(
            context.session, bindings=changed_bindings, actor=context.actor, now=context.now
        )


def format_binding(record: Any) -> list[CsvCell]:
    return [
        record.account,
        record.name,
        record.size,
        record.stage,
        None if record.price_fen is None else Decimal(record.price_fen).scaleb(-2),
        " ".join(record.months),
        record.min_qty,
        record.qty_multiple,
    ]


BINDINGS = TableFormat(COLUMNS, 500_000, import_bindings, _SELECT_EXPORT, format_binding)
