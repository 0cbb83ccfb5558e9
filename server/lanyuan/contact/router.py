from fastapi import APIRouter

from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.contact import service
from lanyuan.contact.schemas import ContactDetails, ContactRead
from lanyuan.core.dependencies import Autocommit, Now, Transaction
from lanyuan.core.error_responses import declare_errors
from lanyuan.core.response_cache import CachedRoute, clear_cache_after_write
from lanyuan.media.urls import build_image_url

router = APIRouter(tags=["contact"], route_class=CachedRoute)
admin_router = APIRouter(tags=["contact"], dependencies=[clear_cache_after_write])


@router.get("/contact", responses=declare_errors(404))
async def get_contact(session: Autocommit) -> ContactRead:
    """Answers 404 until staff have set the details."""
    contact = await service.get_contact(session)
    return ContactRead(
        phone_text=contact.phone_text,
        address_text=contact.address_text,
        lat=contact.lat,
        lng=contact.lng,
        wechat_qr_url=build_image_url(contact.wechat_qr_image_id),
    )


@admin_router.get("/contact", responses=declare_errors(404))
async def get_staff_contact(session: Autocommit) -> ContactDetails:
    return ContactDetails.model_validate(await service.get_contact(session))


@admin_router.put("/contact")
async def set_contact(
    data: ContactDetails, actor: CurrentStaff, session: Transaction, now: Now
) -> ContactDetails:
    await service.set_contact(session, data=data, actor=actor, now=now)
    return data
