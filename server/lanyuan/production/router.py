from fastapi import APIRouter

router = APIRouter(tags=["production"])
admin_router = APIRouter(tags=["production"])
