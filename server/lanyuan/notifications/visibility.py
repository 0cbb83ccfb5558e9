"""A notification reveals no more than the grower's current permissions do."""

from lanyuan.auth.sessions import Grower
from lanyuan.notifications.models import RecordKind
from lanyuan.notifications.schemas import ChangeFrame
from lanyuan.users.models import Permission

_REQUIRED_PERMISSIONS = {
    RecordKind.REQUEST: Permission.SHOP,
    RecordKind.ORDER: Permission.ORDERS,
    RecordKind.PRODUCTION_ORDER: Permission.PRODUCTION,
    RecordKind.LEDGER: Permission.LEDGER,
}


def get_visible_kinds(grower: Grower) -> list[RecordKind]:
    return [kind for kind in RecordKind if _REQUIRED_PERMISSIONS[kind] in grower.permissions]


def filter_change(change: ChangeFrame, grower: Grower) -> ChangeFrame | None:
    """Return the part of `change` that `grower` may see."""
    if change.kind in get_visible_kinds(grower):
        return change
    if change.kind is RecordKind.LEDGER and Permission.ACCOUNT in grower.permissions:
        # The balance must refresh although the entry is hidden.
        return ChangeFrame(kind=change.kind, record_id=change.record_id)
    return None
