from typing import Annotated

import typer
from sqlalchemy import select

from lanyuan.admin.inputs import NoteInput
from lanyuan.cli.runner import run_action
from lanyuan.core.audit import OPERATOR
from lanyuan.core.context import AppContext
from lanyuan.core.errors import NotFoundError
from lanyuan.core.fields import normalize_text
from lanyuan.imports.parsing.numbers import parse_fen
from lanyuan.orders.schemas import OrderTerms
from lanyuan.orders.service import convert_request
from lanyuan.purchase_requests.models import PurchaseRequest, RequestStatus
from lanyuan.purchase_requests.service import transition_request


def move_request(
    command: typer.Context,
    number: Annotated[str, typer.Argument(help="The request's number, such as PR-2701-0042.")],
    status: RequestStatus,
    note: Annotated[str, typer.Option(help="Shown to the grower; required to reject.")] = "",
    deposit_fen: Annotated[
        int | None,
        typer.Option("--deposit", parser=parse_fen, metavar="YUAN", help="Required to convert."),
    ] = None,
) -> None:
    """Move a purchase request to another status. Converting it creates the order."""
    if status in (RequestStatus.SUBMITTED, RequestStatus.CANCELLED):
        raise typer.BadParameter("only the grower can submit or cancel", param_hint="STATUS")
    if (status is RequestStatus.CONVERTED) != (deposit_fen is not None):
        raise typer.BadParameter("pass it with converted, and only then", param_hint="--deposit")
    number = normalize_text(number).upper()

    async def apply_move(context: AppContext) -> str:
        now = context.clock.now()
        async with context.database.transaction() as session:
            request_id = await session.scalar(select(PurchaseRequest.id).filter_by(number=number))
            if request_id is None:
                raise NotFoundError("Request", number)
            if deposit_fen is not None:
                terms = OrderTerms(deposit_fen=deposit_fen, note=note)
                order = await convert_request(
                    session, request_id=request_id, terms=terms, actor=OPERATOR, now=now
                )
                return f"{number} is converted to order {order.number}."
            await transition_request(
                session,
                request_id=request_id,
                target=status,
                note=NoteInput(note=note).note,
                actor=OPERATOR,
                now=now,
            )
            return f"{number} is {status}."

    typer.echo(run_action(command, apply_move))
