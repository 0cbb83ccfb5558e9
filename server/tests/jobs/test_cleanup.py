import pytest
from sqlalchemy import func, select

from lanyuan.jobs.cleanup import RETENTIONS, remove_expired_rows
from lanyuan.metadata import metadata
from lanyuan.notifications.models import Notification, RecordKind
from lanyuan.verification.models import CodeQuery


@pytest.fixture
async def expiring_rows(client, grower, grower_client, factory, clock):
    await client.post("/auth/reset-code", json={"phone": grower.phone})
    await client.post("/auth/login", json={"account": grower.account, "password": "wrong"})
    await factory.create(
        CodeQuery,
        code="LY0000000001",
        idempotency_key="key",
        query_count=1,
        is_revoked=False,
        created_at=clock.now(),
    )
    await factory.create(
        Notification,
        user_id=grower.id,
        kind=RecordKind.ORDER,
        record_id=1,
        status="ready",
        created_at=clock.now(),
    )


async def get_occupied_tables(database):
    async with database.autocommit() as session:
        return {
            column.table.name
            for column, _retention in RETENTIONS
            if await session.scalar(select(func.count(column)))
        }


async def test_current_rows_are_kept(expiring_rows, context, database):
    await remove_expired_rows(context)

    assert len(await get_occupied_tables(database)) == len(RETENTIONS)


async def test_expired_rows_are_removed(expiring_rows, context, database, clock):
    clock.advance(days=180)

    await remove_expired_rows(context)

    assert await get_occupied_tables(database) == set()


def test_every_table_with_an_expiry_has_a_retention():
    expiring_tables = {name for name, table in metadata.tables.items() if "expires_at" in table.c}

    assert expiring_tables <= {column.table.name for column, _retention in RETENTIONS}
