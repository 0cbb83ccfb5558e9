import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import psycopg
import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy import exc

from lanyuan.core.context import AppContext
from lanyuan.core.errors import ServiceError
from lanyuan.imports.service import ImportRejectedError

Result = TypeVar("Result")


def run_action(command: typer.Context, action: Callable[[AppContext], Awaitable[Result]]) -> Result:
    """Run `action` to completion, and turn each expected error into messages and exit code 1."""

    async def run_and_close() -> Result:
        context: AppContext = command.obj()
        try:
            return await action(context)
        finally:
            await context.database.close()

    try:
        return asyncio.run(run_and_close())
    except ImportRejectedError as error:
        exit_with_errors(*map(str, error.issues), str(error))
    except ServiceError as error:
        exit_with_errors(str(error))
    except ValidationError as error:
        exit_with_errors(*(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()))
    except exc.IntegrityError:
        exit_with_errors("A record changed during the command; run it again.")
    except (exc.OperationalError, psycopg.OperationalError):
        exit_with_errors("The database is unavailable; check PostgreSQL and DATABASE_URL.")
    except exc.ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        exit_with_errors("The database is not migrated; run `alembic upgrade head`.")
    except OSError as error:
        exit_with_errors(str(error))


def exit_with_errors(*messages: str) -> NoReturn:
    typer.echo("\n".join(messages), err=True)
    raise typer.Exit(1)
