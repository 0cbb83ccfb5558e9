from contextlib import aclosing
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import BarColumn, Progress, TaskProgressColumn, TimeElapsedColumn

from lanyuan.cli.runner import run_action
from lanyuan.core.audit import OPERATOR
from lanyuan.core.context import AppContext
from lanyuan.imports import service
from lanyuan.imports.reading.csv_reader import Encoding
from lanyuan.imports.schemas import HeaderLanguage, ImportOptions, ImportSummary, TableKind


def import_table(
    command: typer.Context,
    kind: TableKind,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or XLSX.")],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check and count, but store nothing.")
    ] = False,
    encoding: Annotated[
        Encoding,
        typer.Option(case_sensitive=False, help="For CSV; gb18030 if saved by Chinese Excel."),
    ] = Encoding.UTF_8,
) -> None:
    """Import a table. All of its rows are stored, or none, and a second run changes nothing."""

    async def import_with_progress(context: AppContext) -> ImportSummary:
        with _create_progress() as progress:
            # This task has no total, so it stays active while the rows are written.
            progress.add_task(f"Importing {kind}", total=None)
            with progress.open(file, "rb", description="Reading the file") as content:
                return await service.import_file(
                    context.database,
                    kind=kind,
                    file=content,
                    options=ImportOptions(dry_run=dry_run, encoding=encoding),
                    passwords=context.passwords,
                    actor=OPERATOR,
                    now=context.clock.now(),
                )

    summary = run_action(command, import_with_progress)
    if summary.ignored_columns:
        typer.echo(f"Ignored columns: {', '.join(summary.ignored_columns)}")
    typer.echo(
        f"Rows: {summary.created_count} created, "
        f"{summary.updated_count} updated, {summary.unchanged_count} unchanged."
    )
    if dry_run:
        typer.echo("Dry run: nothing was stored.")


def export_table(
    command: typer.Context,
    kind: TableKind,
    language: Annotated[
        HeaderLanguage, typer.Option(help="The language of the header.")
    ] = HeaderLanguage.ENGLISH,
) -> None:
    """Write a table to standard output, as CSV that imports back unchanged."""

    async def write_chunks(context: AppContext) -> None:
        async with context.database.transaction() as session:
            await service.record_export(session, kind=kind, actor=OPERATOR, now=context.clock.now())
        async with aclosing(
            service.export_table(context.database, kind=kind, language=language)
        ) as chunks:
            async for chunk in chunks:
                typer.echo(chunk, nl=False)

    run_action(command, write_chunks)


def _create_progress() -> Progress:
    return Progress(
        "{task.description}",
        BarColumn(),
        TaskProgressColumn(),
        TimeElapsedColumn(),
        console=Console(stderr=True),
    )
