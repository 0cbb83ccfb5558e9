from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from lanyuan.core.models import Entity


class Permission(StrEnum):
    SHOP = "shop"
    ORDERS = "orders"
    PRODUCTION = "production"
    ACCOUNT = "account"
    LEDGER = "ledger"
    LABELS = "labels"


class User(Entity):
    """A grower. `account` is stored normalised; see `normalize_account`."""

    __tablename__ = "users"

    account: Mapped[str] = mapped_column(unique=True)
    # None until the grower sets a password through an SMS reset.
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    # None once the account is deleted.
    phone: Mapped[str | None] = mapped_column(unique=True)
    manager_name: Mapped[str]
    manager_phone: Mapped[str]
    manager_email: Mapped[str | None]
    permissions: Mapped[list[str]]
    app_access: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class StaffAccount(Entity):
    __tablename__ = "staff_accounts"

    account: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
