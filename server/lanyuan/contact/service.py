from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.contact.models import CONTACT_ID, CompanyContact
from lanyuan.contact.schemas import ContactDetails
from lanyuan.core.audit import Actor, record_audit
from lanyuan.core.errors import NotFoundError
from lanyuan.media.service import require_images


async def get_contact(session: AsyncSession) -> CompanyContact:
    contact = await session.get(CompanyContact, CONTACT_ID)
    if contact is None:
        raise NotFoundError("Contact", CONTACT_ID)
    return contact


async def set_contact(
    session: AsyncSession, *, data: ContactDetails, actor: Actor, now: datetime
) -> None:
    if data.wechat_qr_image_id is not None:
        await require_images(session, image_ids=[data.wechat_qr_image_id], field="wechatQrImageId")
    values = data.model_dump(by_alias=False)
    await session.execute(
        insert(CompanyContact)
        .values(id=CONTACT_ID, **values)
        .on_conflict_do_update(index_elements=[CompanyContact.id], set_=values)
    )
    await record_audit(
        session,
        actor=actor,
        action="contact.update",
        subject_id=None,
        changes=data.model_dump(),
        now=now,
    )
