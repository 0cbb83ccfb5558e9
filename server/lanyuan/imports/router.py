from fastapi import APIRouter

router = APIRouter(tags=["imports"])
admin_router = APIRouter(tags=["imports"])
