from typing import Annotated

import typer

from lanyuan.cli.runner import run_action
from lanyuan.core.audit import OPERATOR
from lanyuan.core.context import AppContext
from lanyuan.users import service
from lanyuan.users.models import StaffAccount
from lanyuan.users.schemas import StaffCreate, StaffPasswordUpdate

AccountArgument = Annotated[str, typer.Argument(help="The name to sign in with.")]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input.")
]


def create_staff(
    command: typer.Context,
    account: AccountArgument,
    name: Annotated[str | None, typer.Option(help="The display name; by default ACCOUNT.")] = None,
    password_stdin: PasswordStdinOption = False,
) -> None:
    """Create a staff account. The password is prompted for, so that no shell history holds it."""
    password = _read_password(password_stdin)

    async def create_account(context: AppContext) -> StaffAccount:
        data = StaffCreate(account=account, password=password, display_name=name or account)
        async with context.database.transaction() as session:
            return await service.create_staff_account(
                session,
                data=data,
                passwords=context.passwords,
                actor=OPERATOR,
                now=context.clock.now(),
            )

    staff = run_action(command, create_account)
    typer.echo(f"Created the staff account {staff.account}.")


def set_staff_password(
    command: typer.Context, account: AccountArgument, password_stdin: PasswordStdinOption = False
) -> None:
    """Replace a staff account's password, end its sessions, lift its lock and enable it."""
    password = _read_password(password_stdin)

    async def set_password(context: AppContext) -> None:
        async with context.database.transaction() as session:
            await service.set_staff_password(
                session,
                data=StaffPasswordUpdate(account=account, password=password),
                passwords=context.passwords,
                actor=OPERATOR,
                now=context.clock.now(),
            )

    run_action(command, set_password)
    typer.echo(f"Set the password of the staff account {account}.")


def disable_staff(command: typer.Context, account: AccountArgument) -> None:
    """End a staff account's sessions and refuse its sign-ins."""

    async def disable_account(context: AppContext) -> None:
        async with context.database.transaction() as session:
            await service.disable_staff_account(
                session, account=account, actor=OPERATOR, now=context.clock.now()
            )

    run_action(command, disable_account)
    typer.echo(f"Disabled the staff account {account}.")


def _read_password(password_stdin: bool) -> str:
    if password_stdin:
        return typer.get_text_stream("stdin").readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))
