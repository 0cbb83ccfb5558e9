from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from lanyuan.auth.dependencies import CurrentGrower
from lanyuan.core.dependencies import Autocommit, Context, Transaction
from lanyuan.core.fields import Id
from lanyuan.core.pagination import Page, PageQuery
from lanyuan.notifications import inbox
from lanyuan.notifications.schemas import NotificationRead, ReadMarker, UnreadCountRead
from lanyuan.notifications.socket import serve_socket

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], grower: CurrentGrower, session: Autocommit
) -> Page[NotificationRead]:
    return await inbox.list_notifications(session, grower=grower, query=query)


@router.get("/notifications/unread-count")
async def get_unread_count(grower: CurrentGrower, session: Autocommit) -> UnreadCountRead:
    return UnreadCountRead(count=await inbox.count_unread(session, grower=grower))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(
    marker: ReadMarker, grower: CurrentGrower, session: Transaction
) -> None:
    """Notifications that arrived after `throughId` stay unread."""
    await inbox.mark_read_through(session, grower=grower, through_id=marker.through_id)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: Id, grower: CurrentGrower, session: Transaction
) -> None:
    await inbox.mark_read(session, grower=grower, notification_id=notification_id)


@router.websocket("/live")
async def open_live_socket(websocket: WebSocket, context: Context) -> None:
    await serve_socket(websocket, context=context, hub=websocket.app.state.live_hub)
