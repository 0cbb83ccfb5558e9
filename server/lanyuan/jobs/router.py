from fastapi import APIRouter

router = APIRouter(tags=["jobs"])
admin_router = APIRouter(tags=["jobs"])
