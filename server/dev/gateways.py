from fastapi import APIRouter

router = APIRouter(prefix="/dev", include_in_schema=False)
