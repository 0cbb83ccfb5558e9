from sqlalchemy import ColumnElement

from lanyuan.core.models import Base
from lanyuan.core.pagination import PageQuery


def build_filters(model: type[Base], query: PageQuery) -> list[ColumnElement[bool]]:
    """Compare each filter that is set in `query` with the column of `model` of the same name."""
    return [
        model.__table__.columns[name] == value
        for name, value in query
        if value is not None and name not in PageQuery.model_fields
    ]
