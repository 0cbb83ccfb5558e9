from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, Computed, DateTime, Enum, Identity, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedColumn, mapped_column

from lanyuan.core.clock import BUSINESS_TIME_ZONE


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A table with a generated integer primary key."""

    __abstract__ = True
    # An UPDATE would otherwise expire generated columns, and async code cannot load them lazily.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    id: Mapped[int] = mapped_column(Identity(), primary_key=True, sort_order=-1)


def build_number_column(prefix: str) -> MappedColumn[str]:
    """Return a generated column such as `PR-2701-0042`, from the table's `created_at` and `id`.

    The serial part does not restart each month, because a monthly counter row would serialise
    all concurrent inserts.
    """
    local_time = f"(created_at AT TIME ZONE '{BUSINESS_TIME_ZONE.key}')"
    return mapped_column(
        Text,
        Computed(
            f"'{prefix}-' || right(extract(year FROM {local_time})::text, 2)"
            f" || lpad(extract(month FROM {local_time})::text, 2, '0')"
            " || '-' || lpad(id::text, greatest(4, length(id::text)), '0')",
            persisted=True,
        ),
        unique=True,
    )
