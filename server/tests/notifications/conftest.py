import pytest

from lanyuan.notifications.models import RecordKind
from lanyuan.notifications.service import notify_grower


@pytest.fixture
def notify(database, clock):
    async def commit_notification(grower, *, should_roll_back=False, **fields):
        defaults = {"kind": RecordKind.ORDER, "record_id": 7, "number": "SO-1", "status": "ready"}
        async with database.transaction() as session:
            await notify_grower(session, user_id=grower.id, now=clock.now(), **defaults | fields)
            if should_roll_back:
                await session.rollback()

    return commit_notification
