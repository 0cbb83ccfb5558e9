from fastapi import APIRouter

from lanyuan.account_deletion import service
from lanyuan.account_deletion.schemas import DeletionBlockersRead, DeletionCreate
from lanyuan.auth.dependencies import CurrentGrower, queue_password_check
from lanyuan.core.dependencies import Autocommit, Context
from lanyuan.core.error_responses import declare_errors

router = APIRouter(tags=["account deletion"])


@router.get("/me/deletion")
async def get_deletion_blockers(grower: CurrentGrower, session: Autocommit) -> DeletionBlockersRead:
    return await service.get_blockers(session, user_id=grower.id)


@router.post(
    "/me/deletion",
    dependencies=[queue_password_check],
    status_code=204,
    responses=declare_errors(423, 429),
)
async def delete_account(body: DeletionCreate, grower: CurrentGrower, context: Context) -> None:
    """Erases personal data and keeps the financial records. 409 while anything blocks it."""
    await service.delete_account(context, grower=grower, password=body.password)
