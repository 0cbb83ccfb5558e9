from fastapi import APIRouter

router = APIRouter(tags=["growers"])
admin_router = APIRouter(tags=["growers"])
