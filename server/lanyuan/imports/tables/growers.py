from typing import Any

from sqlalchemy import select

from lanyuan.core.csv_export import CsvCell
from lanyuan.core.errors import ConflictError
from lanyuan.growers.schemas import GrowerCreate, GrowerUpdate
from lanyuan.growers.service import create_grower, update_grower
from lanyuan.imports.parsing.numbers import parse_digit_text, reject_rounded
from lanyuan.imports.parsing.options import format_boolean, parse_boolean, parse_permissions
from lanyuan.imports.reading.columns import Column
from lanyuan.imports.reading.rows import RowSource
from lanyuan.imports.tables.references import ACCOUNT_COLUMN
from lanyuan.imports.tables.repeats import RepeatTracker
from lanyuan.imports.tables.table_format import (
    ChangeCounts,
    ImportContext,
    TableFormat,
    has_changes,
)
from lanyuan.users.models import User
from lanyuan.users.schemas import normalize_account

COLUMNS = (
    ACCOUNT_COLUMN,
    Column("display_name", "name", "名称", aliases=("display name", "姓名", "客户名称")),
    Column("phone", "phone", "手机号", parse_digit_text, ("mobile", "手机", "手机号码", "电话")),
    Column("manager_name", "manager_name", "加盟经理", aliases=("manager", "经理", "经理姓名")),
    Column("manager_phone", "manager_phone", "经理电话", parse_digit_text, ("经理手机号",)),
    Column("manager_email", "manager_email", "经理邮箱"),
    Column("permissions", "permissions", "权限", parse_permissions),
    Column("app_access", "app_access", "允许登录", parse_boolean),
    Column("password", "password", "初始密码", reject_rounded, ("密码",), is_secret=True),
)
UPDATABLE_FIELDS = [name for name in GrowerUpdate.model_fields if name != "password"]
_SELECT_GROWERS = select(User).where(User.deleted_at.is_(None)).order_by(User.id)


async def import_growers(rows: RowSource, context: ImportContext) -> ChangeCounts:
    """A password applies only to a new grower, so a second run undoes no password change."""
    counts = ChangeCounts()
    repeats = RepeatTracker(rows, "grower")
    growers = {grower.account: grower for grower in await context.session.scalars(_SELECT_GROWERS)}
    for row in rows:
        account = normalize_account(row.values["account"])
        values = row.select_values(*UPDATABLE_FIELDS)
        if not repeats.check_agreement(row, account, values):
            continue
        try:
            if account not in growers:
                if data := rows.validate_values(row, GrowerCreate, row.select_values(*row.values)):
                    growers[account] = await _create_grower(data, context)
                    counts.created += 1
            elif update := rows.validate_values(row, GrowerUpdate, values):
                counts.updated += await _update_grower(growers[account], update, context)
        except ConflictError as error:
            for field in error.body.fields or ["account"]:
                rows.add_issue(row.number, field, f"another grower has this {field}")
    return counts


async def _create_grower(data: GrowerCreate, context: ImportContext) -> User:
    return await create_grower(
        context.session,
        data=data,
        passwords=context.passwords,
        actor=context.actor,
        now=context.now,
    )


async def _update_grower(grower: User, data: GrowerUpdate, context: ImportContext) -> bool:
    """Return whether anything changed."""
    if not has_changes(grower, data):
        return False
    await update_grower(
        context.session,
        user_id=grower.id,
        data=data,
        passwords=context.passwords,
        actor=context.actor,
        now=context.now,
    )
    return True


def format_grower(record: Any) -> list[CsvCell]:
    grower = record.User
    return [
        grower.account,
        grower.display_name,
        grower.phone,
        grower.manager_name,
        grower.manager_phone,
        grower.manager_email,
        " ".join(grower.permissions) or "none",
        format_boolean(grower.app_access),
    ]


GROWERS = TableFormat(COLUMNS, 20_000, import_growers, _SELECT_GROWERS, format_grower)
