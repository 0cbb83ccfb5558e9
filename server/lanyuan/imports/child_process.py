"""Runs an import in a process of its own, so that it neither blocks nor grows the API process.

The child reads the file from standard input and the job from an environment variable, and writes
its outcome to standard output.
"""

import asyncio
import os
import sys
from collections.abc import AsyncIterable
from datetime import datetime
from pathlib import Path

import aiofiles.tempfile
import psycopg
from pydantic import BaseModel
from sqlalchemy import exc

from lanyuan.core.audit import Actor
from lanyuan.core.database import Database
from lanyuan.core.error_codes import ErrorCode
from lanyuan.core.errors import ConflictError, NotFoundError, ServiceError
from lanyuan.core.passwords import PasswordHasher
from lanyuan.imports.issues import ImportIssue
from lanyuan.imports.memory_limit import limit_process_memory
from lanyuan.imports.schemas import ImportOptions, ImportSummary, TableKind
from lanyuan.imports.service import ImportRejectedError, import_file

JOB_VARIABLE = "LANYUAN_IMPORT_JOB"
PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[2]

# Imports wait for each other in the database, so a second child would only take memory.
_child_lock = asyncio.Lock()


class ImportJob(BaseModel):
    database_url: str
    kind: TableKind
    options: ImportOptions
    actor: Actor
    now: datetime


class ImportOutcome(BaseModel):
    summary: ImportSummary | None = None
    issues: list[ImportIssue] = []
    has_conflict: bool = False


class DatabaseUnavailableError(ServiceError):
    status_code = 503


async def import_in_child_process(job: ImportJob, content: AsyncIterable[bytes]) -> ImportSummary:
    async with aiofiles.tempfile.TemporaryFile() as file:
        async for chunk in content:
            await file.write(chunk)
        await file.flush()
        async with _child_lock:
            outcome = await _run_child(job, file.fileno())

    if outcome.summary:
        return outcome.summary
    if outcome.issues:
        raise ImportRejectedError(outcome.issues)
    if outcome.has_conflict:
        raise ConflictError(ErrorCode.IN_USE, "A record changed during the import; run it again.")
    raise DatabaseUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")


async def _run_child(job: ImportJob, file_descriptor: int) -> ImportOutcome:
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", __name__),
        stdin=file_descriptor,
        stdout=asyncio.subprocess.PIPE,
        cwd=PACKAGE_PARENT_DIRECTORY,
        env={**os.environ, JOB_VARIABLE: job.model_dump_json()},
    )
    try:
        output, _ = await process.communicate()
    finally:
        if process.returncode is None:
            process.kill()
    if process.returncode != 0:
        raise RuntimeError(f"The import process exited with code {process.returncode}.")
    return ImportOutcome.model_validate_json(output)


async def _execute_job(job: ImportJob) -> ImportOutcome:
    database = Database(job.database_url, pool_size=1)
    try:
        summary = await import_file(
            database,
            kind=job.kind,
            file=sys.stdin.buffer,
            options=job.options,
            passwords=PasswordHasher(),
            actor=job.actor,
            now=job.now,
        )
    except ImportRejectedError as error:
        return ImportOutcome(issues=error.issues)
    except (exc.IntegrityError, ConflictError, NotFoundError):
        return ImportOutcome(has_conflict=True)
    except (exc.OperationalError, psycopg.OperationalError):
        return ImportOutcome()
    finally:
        await database.close()
    return ImportOutcome(summary=summary)


if __name__ == "__main__":
    limit_process_memory()
    job_outcome = asyncio.run(_execute_job(ImportJob.model_validate_json(os.environ[JOB_VARIABLE])))
    sys.stdout.buffer.write(job_outcome.model_dump_json().encode())
