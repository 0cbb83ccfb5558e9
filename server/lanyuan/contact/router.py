from fastapi import APIRouter

router = APIRouter(tags=["contact"])
admin_router = APIRouter(tags=["contact"])
