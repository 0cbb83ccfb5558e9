from fastapi import APIRouter

from lanyuan.auth.dependencies import CurrentGrower
from lanyuan.users.schemas import UserRead

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(grower: CurrentGrower) -> UserRead:
    return UserRead.model_validate(grower)
