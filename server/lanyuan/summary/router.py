from fastapi import APIRouter

from lanyuan.auth.dependencies import CurrentGrower
from lanyuan.core.dependencies import Autocommit
from lanyuan.summary.schemas import SummaryRead
from lanyuan.summary.service import read_summary

router = APIRouter(tags=["summary"])


@router.get("/summary")
async def get_summary(grower: CurrentGrower, session: Autocommit) -> SummaryRead:
    return await read_summary(session, user_id=grower.id, permissions=grower.permissions)
