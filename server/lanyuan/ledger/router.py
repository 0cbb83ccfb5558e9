from fastapi import APIRouter

router = APIRouter(tags=["ledger"])
admin_router = APIRouter(tags=["ledger"])
