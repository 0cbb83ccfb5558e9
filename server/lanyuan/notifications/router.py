from fastapi import APIRouter

router = APIRouter(tags=["notifications"])
admin_router = APIRouter(tags=["notifications"])
