from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, computed_field

from lanyuan.admin.inputs import NoteInput, StaffInput
from lanyuan.core.clock import get_month
from lanyuan.core.fields import Fen, Id, Month, Name, PositiveFen
from lanyuan.core.pagination import Page, PageQuery
from lanyuan.core.schemas import Schema
from lanyuan.ledger.movements import EntryType, PaymentSource
from lanyuan.orders.models import OrderStatus

MAX_PREPAYMENT_FEN = 10_000_000_000
MAX_SHARE_COUNT = 100

Language = Literal["zh", "en"]


class Party(StrEnum):
    LAB = "lab"
    NURSERY = "nursery"
    PLATFORM = "platform"


class PrepaymentCreate(NoteInput):
    amount_fen: Annotated[int, Field(strict=True, ge=1, le=MAX_PREPAYMENT_FEN)]


class RefundCreate(NoteInput):
    amount_fen: PositiveFen


class PaymentCreate(NoteInput):
    type: Literal[EntryType.DEPOSIT, EntryType.BALANCE]
    amount_fen: PositiveFen
    source: PaymentSource = PaymentSource.EXTERNAL


class ShareCreate(StaffInput):
    party: Party
    name: Name
    amount_fen: Fen


class SettlementCreate(NoteInput):
    shares: list[ShareCreate] = Field(
        min_length=1, max_length=MAX_SHARE_COUNT, description="They sum to the order's total."
    )


class AccountAmounts(Schema):
    balance_fen: int
    escrow_fen: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def available_fen(self) -> int:
        return self.balance_fen - self.escrow_fen


class EscrowOrderRead(Schema):
    id: Id
    number: str
    status: OrderStatus
    escrow_fen: int


class AccountRead(AccountAmounts):
    user_id: Id
    escrow_orders: list[EscrowOrderRead]


class LedgerEntryRead(Schema):
    id: Id
    user_id: Id
    type: EntryType
    amount_fen: int = Field(description="The signed change of the account balance.")
    escrow_delta_fen: int = Field(description="The signed change of escrow.")
    order_id: Id | None
    order_number: str | None
    reverses_entry_id: Id | None
    at: datetime
    note: str

    @computed_field(description="The month of `at` in Asia/Shanghai.")  # type: ignore[prop-decorator]
    @property
    def month(self) -> str:
        return get_month(self.at)


class ShareRead(Schema):
    party: Party
    name: str
    amount_fen: int


class StaffLedgerEntryRead(LedgerEntryRead):
    shares: list[ShareRead]


class MonthTotalRead(Schema):
    month: str
    in_fen: int
    out_fen: int = Field(description="Not negative.")


class LedgerPage(Page[LedgerEntryRead]):
    months: list[MonthTotalRead] = Field(
        description="Whole-month totals of the filtered entries, for the months on this page."
    )


class LedgerQuery(PageQuery):
    type: EntryType | None = None


class StaffLedgerQuery(LedgerQuery):
    user_id: Id | None = None
    order_id: Id | None = None


class StatementQuery(Schema):
    month: Month
    language: Language = "zh"
