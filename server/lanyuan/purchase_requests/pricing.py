"""Compares a submitted cart with the grower's current terms."""

from collections.abc import Mapping

from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ConflictError
from lanyuan.purchase_requests.models import StoredLine
from lanyuan.purchase_requests.schemas import (
    DifferenceReason,
    LineDifference,
    RequestConflictBody,
    RequestCreate,
    RequestLineCreate,
)
from lanyuan.shop.schemas import ShopItem


class QuoteChangedError(ConflictError):
    def __init__(self, differences: list[LineDifference]) -> None:
        message = f"{len(differences)} of the lines differ from the current terms."
        super().__init__(ErrorCode.QUOTE_CHANGED, message)
        self.body = RequestConflictBody(
            code=ErrorCode.QUOTE_CHANGED, message=message, differences=differences
        )


def find_difference_reasons(
    line: RequestLineCreate, item: ShopItem | None, arrival_month: str
) -> list[DifferenceReason]:
    if item is None:
        return [DifferenceReason.WITHDRAWN]
    if item.price_fen is None:
        return [DifferenceReason.NO_QUOTE]
    reasons = []
    if line.price_fen != item.price_fen:
        reasons.append(DifferenceReason.PRICE_CHANGED)
    if arrival_month not in item.months:
        reasons.append(DifferenceReason.MONTH_UNAVAILABLE)
    if line.qty < item.min_qty or line.qty % item.qty_multiple:
        reasons.append(DifferenceReason.QUANTITY_NOT_ALLOWED)
    return reasons


def _build_stored_line(line: RequestLineCreate, item: ShopItem) -> StoredLine:
    return StoredLine(
        spec_id=item.spec_id,
        variety_id=item.variety_id,
        variety_name=item.variety_name,
        thumbnail_url=item.thumbnail_url,
        size=item.size,
        stage=item.stage,
        unit=item.unit,
        qty=line.qty,
        price_fen=line.price_fen,
    )


def price_lines(data: RequestCreate, items: Mapping[int, ShopItem]) -> list[StoredLine]:
    """Return the lines to store, or raise `QuoteChangedError` if any differs from `items`."""
    differences = [
        LineDifference(
            spec_id=line.spec_id,
            reasons=reasons,
            submitted_price_fen=line.price_fen,
            current=items.get(line.spec_id),
        )
        for line in data.lines
        if (reasons := find_difference_reasons(line, items.get(line.spec_id), data.arrival_month))
    ]
    if differences:
        raise QuoteChangedError(differences)
    return [_build_stored_line(line, items[line.spec_id]) for line in data.lines]
