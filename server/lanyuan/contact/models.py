from sqlalchemy import CheckConstraint, Double, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Base

CONTACT_ID = 1


class CompanyContact(Base):
    """At most one row. Coordinates are WGS-84."""

    __tablename__ = "company_contact"
    __table_args__ = (CheckConstraint(f"id = {CONTACT_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    phone_text: Mapped[str]
    address_text: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    wechat_qr_image_id: Mapped[str | None] = mapped_column(ForeignKey("images.id"))
