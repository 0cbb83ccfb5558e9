from pydantic import Field

from lanyuan.core.schemas import Schema
from lanyuan.ledger.schemas import AccountAmounts


class SummaryRead(Schema):
    """A member is null when the grower lacks the permission for its section."""

    deposit_due_count: int | None = Field(description="Orders with an unpaid deposit, until ready.")
    balance_due_count: int | None = Field(description="Ready or shipped orders not fully paid.")
    growing_count: int | None = Field(description="Production orders growing or transferred.")
    account: AccountAmounts | None
