from fastapi import APIRouter

router = APIRouter(tags=["orders"])
admin_router = APIRouter(tags=["orders"])
