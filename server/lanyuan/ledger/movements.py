"""What each kind of ledger entry does to an account. Pure: no storage and no clock."""

from dataclasses import dataclass
from enum import StrEnum


class EntryType(StrEnum):
    DEPOSIT = "deposit"
    BALANCE = "balance"
    REFUND = "refund"
    SETTLEMENT = "settlement"


class PaymentSource(StrEnum):
    """Where the money for an order's payment comes from."""

    EXTERNAL = "external"
    AVAILABLE = "available"


@dataclass(frozen=True)
class Movement:
    """The signed changes that one entry makes to an account's balance and escrow."""

    type: EntryType
    amount_fen: int
    escrow_delta_fen: int

    @property
    def available_delta_fen(self) -> int:
        return self.amount_fen - self.escrow_delta_fen


def plan_prepayment(amount_fen: int) -> Movement:
    return Movement(EntryType.DEPOSIT, amount_fen, 0)


def plan_payment(entry_type: EntryType, amount_fen: int, source: PaymentSource) -> Movement:
    received_fen = amount_fen if source is PaymentSource.EXTERNAL else 0
    return Movement(entry_type, received_fen, amount_fen)


def plan_settlement(total_fen: int) -> Movement:
    return Movement(EntryType.SETTLEMENT, -total_fen, -total_fen)


def plan_escrow_release(amount_fen: int) -> Movement:
    """Refund a cancelled order's payments to the available amount."""
    return Movement(EntryType.REFUND, 0, -amount_fen)


def plan_payout(amount_fen: int) -> Movement:
    """Refund part of the available amount to the grower."""
    return Movement(EntryType.REFUND, -amount_fen, 0)


def plan_reversal(movement: Movement) -> Movement:
    return Movement(movement.type, -movement.amount_fen, -movement.escrow_delta_fen)
