from fastapi import APIRouter

router = APIRouter(tags=["recovery"])
admin_router = APIRouter(tags=["recovery"])
