from collections.abc import Callable

import typer

from lanyuan.cli import ledger, requests, staff, tables
from lanyuan.core.context import AppContext


def create_cli(load_context: Callable[[], AppContext]) -> typer.Typer:
    """`load_context` is called only when a command runs, so `--help` needs no settings."""
    cli = typer.Typer(
        help="Operate a Lanyuan server.",
        context_settings={"obj": load_context},
        no_args_is_help=True,
        add_completion=False,
        # A traceback's locals would print passwords.
        pretty_exceptions_enable=False,
    )
    cli.command("create-staff")(staff.create_staff)
    cli.command("set-staff-password")(staff.set_staff_password)
    cli.command("disable-staff")(staff.disable_staff)
    cli.command("import")(tables.import_table)
    cli.command("export")(tables.export_table)
    cli.command("move-request")(requests.move_request)
    cli.command("check-ledger")(ledger.check_ledger)
    return cli
