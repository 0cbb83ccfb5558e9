from typing import Annotated

import typer

from lanyuan.cli.runner import run_action
from lanyuan.core.audit import OPERATOR
from lanyuan.core.context import AppContext
from lanyuan.users.models import StaffAccount
from lanyuan.users.schemas import StaffCreate
from lanyuan.users.service import create_staff_account


def create_staff(
    command: typer.Context,
    account: Annotated[str, typer.Argument(help="The name to sign in with.")],
    name: Annotated[str | None, typer.Option(help="The display name; by default ACCOUNT.")] = None,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a staff account. The password is prompted for, so that no shell history holds it."""
    if password_stdin:
        password = typer.get_text_stream("stdin").readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)

    async def create_account(context: AppContext) -> StaffAccount:
        data = StaffCreate(account=account, password=password, display_name=name or account)
        async with context.database.transaction() as session:
            return await create_staff_account(
                session,
                data=data,
                passwords=context.passwords,
                actor=OPERATOR,
                now=context.clock.now(),
            )

    staff = run_action(command, create_account)
    typer.echo(f"Created the staff account {staff.account}.")
