"""One demo purchase, whose steps call the services that the API calls."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from lanyuan.admin.inputs import NO_NOTE, NoteInput, ReasonInput
from lanyuan.core.audit import OPERATOR
from lanyuan.core.clock import add_months, get_month
from lanyuan.ledger import service as ledger
from lanyuan.ledger.movements import EntryType, PaymentSource
from lanyuan.ledger.schemas import Party, PaymentCreate, SettlementCreate, ShareCreate
from lanyuan.orders import service as orders
from lanyuan.orders.models import Order
from lanyuan.orders.schemas import OrderTerms
from lanyuan.production import service as production
from lanyuan.production.schemas import ProductionOrderCreate, TransferCreate
from lanyuan.purchase_requests import service as requests
from lanyuan.purchase_requests.models import RequestStatus
from lanyuan.purchase_requests.schemas import RequestCreate, RequestLineCreate
from lanyuan.shop.models import Binding

LEAD_TIME_MONTHS = 3
DEPOSIT_PERCENT = 30
LAB_PERCENT = 20
PLATFORM_PERCENT = 8
LAB = "Zhangzhou Lab 漳州组培室"
NURSERIES = ("Foshan Nursery 佛山苗圃", "Kunming Nursery 昆明苗圃", "Weifang Nursery 潍坊苗圃")


@dataclass
class Purchase:
    session: AsyncSession
    user_id: int
    address_id: int
    lines: Sequence[tuple[Binding, int]]
    arrival_month: str = field(init=False)
    request_id: int = field(init=False)
    order: Order = field(init=False)
    production_order_ids: list[int] = field(default_factory=list)
    nursery_index: int = 0

    async def submit_request(self, now: datetime) -> None:
        self.arrival_month = add_months(get_month(now), LEAD_TIME_MONTHS)
        # Today's bindings do not offer a past month, so they offer it for this call only.
        offered_months = [binding.months for binding, _qty in self.lines]
        for binding, _qty in self.lines:
            binding.months = [self.arrival_month]
        await self.session.flush()
        data = RequestCreate(
            address_id=self.address_id, arrival_month=self.arrival_month, lines=self._build_lines()
        )
        self.request_id = await requests.create_request(
            self.session, user_id=self.user_id, data=data, now=now
        )
        for (binding, _qty), months in zip(self.lines, offered_months, strict=True):
            binding.months = months

    async def cancel_request(self, now: datetime) -> None:
        await requests.cancel_request(
            self.session, user_id=self.user_id, request_id=self.request_id, now=now
        )

    async def review_request(self, now: datetime) -> None:
        await self._move_request(RequestStatus.REVIEWING, "", now)

    async def accept_request(self, now: datetime) -> None:
        await self._move_request(RequestStatus.ACCEPTED, "Supply confirmed. 货源已确认。", now)

    async def reject_request(self, now: datetime) -> None:
        note = "Sold out for that month; please choose a later one. 该月已订满，请改选之后的月份。"
        await self._move_request(RequestStatus.REJECTED, note, now)

    async def convert_request(self, now: datetime) -> None:
        total_fen = sum(line.qty * line.price_fen for line in self._build_lines())
        terms = OrderTerms(deposit_fen=total_fen * DEPOSIT_PERCENT // 100)
        self.order = await orders.convert_request(
            self.session, request_id=self.request_id, terms=terms, actor=OPERATOR, now=now
        )

    async def pay_deposit(self, now: datetime) -> None:
        await self._record_payment(
            PaymentCreate(type=EntryType.DEPOSIT, amount_fen=self.order.deposit_fen), now
        )

    async def pay_deposit_from_account(self, now: datetime) -> None:
        payment = PaymentCreate(
            type=EntryType.DEPOSIT,
            amount_fen=self.order.deposit_fen,
            source=PaymentSource.AVAILABLE,
        )
        await self._record_payment(payment, now)

    async def pay_balance(self, now: datetime) -> None:
        await self._record_payment(
            PaymentCreate(type=EntryType.BALANCE, amount_fen=self.order.balance_fen), now
        )

    async def reverse_wrong_payment(self, now: datetime) -> None:
        payment = PaymentCreate(type=EntryType.BALANCE, amount_fen=self.order.balance_fen // 10)
        entry_id = await self._record_payment(payment, now)
        reason = ReasonInput(note="Wrong amount entered. 金额录入有误。")
        await ledger.reverse_entry(
            self.session, entry_id=entry_id, data=reason, actor=OPERATOR, now=now
        )

    async def plan_production(self, now: datetime) -> None:
        for binding, qty in self.lines:
            data = ProductionOrderCreate(
                spec_id=binding.spec_id,
                qty=qty,
                due_month=self.arrival_month,
                lab_name=LAB,
                nursery_name=NURSERIES[0],
            )
            created = await production.create_production_order(
                self.session, order_id=self.order.id, data=data, actor=OPERATOR, now=now
            )
            self.production_order_ids.append(created.id)

    async def start_production(self, now: datetime) -> None:
        for production_order_id in self.production_order_ids:
            await production.start_production(
                self.session, production_order_id, data=NO_NOTE, actor=OPERATOR, now=now
            )

    async def transfer_production(self, now: datetime) -> None:
        self.nursery_index += 1
        data = TransferCreate(nursery_name=NURSERIES[self.nursery_index])
        await production.transfer_production(
            self.session, self.production_order_ids[0], data=data, actor=OPERATOR, now=now
        )

    async def finish_production(self, now: datetime) -> None:
        for production_order_id in self.production_order_ids:
            await production.finish_production(
                self.session, production_order_id, data=NO_NOTE, actor=OPERATOR, now=now
            )
        await orders.mark_ready(
            self.session, order_id=self.order.id, data=NO_NOTE, actor=OPERATOR, now=now
        )

    async def ship_order(self, now: datetime) -> None:
        note = NoteInput(note="Sent by heated truck. 已由保温车发出。")
        await orders.ship_order(
            self.session, order_id=self.order.id, data=note, actor=OPERATOR, now=now
        )

    async def cancel_order(self, now: datetime) -> None:
        note = NoteInput(note="Cancelled at your request. 应您的要求取消。")
        await orders.cancel_order(
            self.session, order_id=self.order.id, data=note, actor=OPERATOR, now=now
        )

    async def settle_order(self, now: datetime) -> None:
        lab_fen = self.order.total_fen * LAB_PERCENT // 100
        platform_fen = self.order.total_fen * PLATFORM_PERCENT // 100
        nursery_fen = self.order.total_fen - lab_fen - platform_fen
        shares = [
            ShareCreate(party=Party.LAB, name=LAB, amount_fen=lab_fen),
            ShareCreate(party=Party.NURSERY, name=NURSERIES[0], amount_fen=nursery_fen),
            ShareCreate(party=Party.PLATFORM, name="Lanyuan 兰源", amount_fen=platform_fen),
        ]
        data = SettlementCreate(shares=shares)
        await ledger.settle_order(
            self.session, order_id=self.order.id, data=data, actor=OPERATOR, now=now
        )

    def _build_lines(self) -> list[RequestLineCreate]:
        return [
            RequestLineCreate(spec_id=binding.spec_id, qty=qty, price_fen=binding.price_fen or 0)
            for binding, qty in self.lines
        ]

    async def _move_request(self, target: RequestStatus, note: str, now: datetime) -> None:
        await requests.transition_request(
            self.session,
            request_id=self.request_id,
            target=target,
            note=note,
            actor=OPERATOR,
            now=now,
        )

    async def _record_payment(self, data: PaymentCreate, now: datetime) -> int:
        entry = await ledger.record_payment(
            self.session, order_id=self.order.id, data=data, actor=OPERATOR, now=now
        )
        return entry.id
