from fastapi import APIRouter

router = APIRouter(tags=["account_deletion"])
admin_router = APIRouter(tags=["account_deletion"])
