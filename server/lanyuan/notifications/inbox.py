from sqlalchemy import Text, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.auth.sessions import Grower
from lanyuan.core.errors import NotFoundError
from lanyuan.core.pagination import Keyset, Page, PageQuery, fetch_page
from lanyuan.notifications.models import Notification
from lanyuan.notifications.schemas import NotificationRead
from lanyuan.notifications.visibility import get_visible_kinds

_IS_VISIBLE = (Notification.user_id == bindparam("owner_id")) & (
    Notification.kind == any_(bindparam("kinds", type_=ARRAY(Text)))
)
_NEWEST_FIRST = Keyset(Notification.id, descending=True)
_LIST = select(Notification.__table__).where(_IS_VISIBLE)
_COUNT_UNREAD = select(func.count()).where(_IS_VISIBLE, ~Notification.is_read)
_MARK_READ = (
    update(Notification)
    .where(_IS_VISIBLE)
    .values(is_read=True)
    .execution_options(synchronize_session=False)
)


def _build_scope(grower: Grower) -> dict[str, object]:
    return {"owner_id": grower.id, "kinds": [kind.value for kind in get_visible_kinds(grower)]}


async def list_notifications(
    session: AsyncSession, *, grower: Grower, query: PageQuery
) -> Page[NotificationRead]:
    return await fetch_page(
        session,
        _LIST,
        keyset=_NEWEST_FIRST,
        query=query,
        convert=NotificationRead.model_validate,
        parameters=_build_scope(grower),
    )


async def count_unread(session: AsyncSession, *, grower: Grower) -> int:
    return (await session.execute(_COUNT_UNREAD, _build_scope(grower))).scalar_one()


async def mark_read(session: AsyncSession, *, grower: Grower, notification_id: int) -> None:
    statement = _MARK_READ.where(Notification.id == notification_id).returning(Notification.id)
    if await session.scalar(statement, _build_scope(grower)) is None:
        raise NotFoundError("Notification", notification_id)


async def mark_read_through(session: AsyncSession, *, grower: Grower, through_id: int) -> None:
    statement = _MARK_READ.where(Notification.id <= through_id, ~Notification.is_read)
    await session.execute(statement, _build_scope(grower))
