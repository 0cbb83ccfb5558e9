from fastapi import APIRouter

router = APIRouter(tags=["purchase_requests"])
