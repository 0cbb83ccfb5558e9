from fastapi import APIRouter

router = APIRouter(tags=["verification"])
admin_router = APIRouter(tags=["verification"])
