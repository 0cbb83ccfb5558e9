from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.responses import StreamingResponse
from starlette.requests import ClientDisconnect

from lanyuan.auth.dependencies import CurrentStaff
from lanyuan.core.dependencies import Context, Now, Transaction
from lanyuan.core.error_codes import FieldCode
from lanyuan.core.error_responses import declare_errors
from lanyuan.core.errors import InvalidFieldsError
from lanyuan.imports import service
from lanyuan.imports.child_process import ImportJob, import_in_child_process
from lanyuan.imports.schemas import (
    HeaderLanguage,
    ImportErrorBody,
    ImportOptions,
    ImportSummary,
    TableKind,
)

_FILE_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}

admin_router = APIRouter(tags=["imports"])


@admin_router.post(
    "/imports/{kind}",
    max_body_size=service.MAX_FILE_BYTES,
    openapi_extra={"requestBody": _FILE_BODY},
    responses=declare_errors(422, model=ImportErrorBody),
)
async def import_table(
    kind: TableKind,
    options: Annotated[ImportOptions, Query()],
    request: Request,
    actor: CurrentStaff,
    context: Context,
    now: Now,
) -> ImportSummary:
    """The body is a CSV or XLSX file of at most 100 MB. All of its rows are stored, or none."""
    job = ImportJob(
        database_url=context.settings.database_url, kind=kind, options=options, actor=actor, now=now
    )
    try:
        return await import_in_child_process(job, request.stream())
    except ClientDisconnect as error:
        raise InvalidFieldsError({"body": FieldCode.INVALID}, "The upload was cut off.") from error


@admin_router.get(
    "/exports/{kind}",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_table(
    kind: TableKind,
    actor: CurrentStaff,
    context: Context,
    session: Transaction,
    now: Now,
    language: HeaderLanguage = HeaderLanguage.ENGLISH,
) -> StreamingResponse:
    """A CSV file that imports back unchanged. `language` is that of its header."""
    await service.record_export(session, kind=kind, actor=actor, now=now)
    return StreamingResponse(
        service.export_table(context.database, kind=kind, language=language),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{kind}.csv"'},
    )
