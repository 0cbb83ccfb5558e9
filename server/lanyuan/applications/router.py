from fastapi import APIRouter

router = APIRouter(tags=["applications"])
admin_router = APIRouter(tags=["applications"])
