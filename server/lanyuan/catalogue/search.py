"""Matches varieties by name and colour, for the catalogue and the shop."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, all_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY

from lanyuan.catalogue.models import Variety
from lanyuan.core.search import build_contains_pattern


def build_search_condition(search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """`search_text` is `Variety.search_text`, or that column of a subquery."""
    return search_text.like(all_(bindparam("patterns", type_=ARRAY(Text))))


MATCHES_SEARCH = build_search_condition(Variety.search_text)


def build_search_patterns(search: str) -> list[str]:
    """Return the `patterns` parameter of the search condition for NFKC-normalised text."""
    # Shoppers type 红色 (red colour) for a flower that is described as 深红 or 红花.
    words = [word.removesuffix("色") or word for word in search.lower().split()]
    return [build_contains_pattern(word) for word in words]
