import typer

from lanyuan.cli.runner import exit_with_errors, run_action
from lanyuan.core.context import AppContext
from lanyuan.ledger import check


def check_ledger(command: typer.Context) -> None:
    """Prove that accounts, orders, shares and monthly totals equal their ledger entries."""

    async def find_inconsistencies(context: AppContext) -> list[str]:
        async with context.database.transaction() as session:
            return await check.check_ledger(session)

    if messages := run_action(command, find_inconsistencies):
        exit_with_errors(*messages)
    typer.echo("The ledger is consistent.")
