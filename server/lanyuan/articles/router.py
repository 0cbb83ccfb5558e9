from fastapi import APIRouter

router = APIRouter(tags=["articles"])
admin_router = APIRouter(tags=["articles"])
