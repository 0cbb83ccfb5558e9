from fastapi import APIRouter

router = APIRouter(tags=["admin"])
admin_router = APIRouter(tags=["admin"])
