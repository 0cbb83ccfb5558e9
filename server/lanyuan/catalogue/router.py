from fastapi import APIRouter

router = APIRouter(tags=["catalogue"])
admin_router = APIRouter(tags=["catalogue"])
