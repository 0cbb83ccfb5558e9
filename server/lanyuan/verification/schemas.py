from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from lanyuan.admin.inputs import StaffInput
from lanyuan.catalogue.schemas import VarietySummary
from lanyuan.core.error_codes import FieldCode
from lanyuan.core.fields import Id, Name, Note, build_field_error, limit_text
from lanyuan.core.pagination import PageQuery
from lanyuan.core.schemas import Schema
from lanyuan.verification.codes import normalize_code

MAX_BATCH_SIZE = 100_000
MAX_REVOKED_CODES = 1000


def _parse_code(text: str) -> str:
    try:
        return normalize_code(text)
    except ValueError as error:
        raise build_field_error(FieldCode.INVALID_CODE, str(error)) from None


CupCode = Annotated[
    str,
    Field(max_length=100, description="12 to 20 letters and digits; separators are ignored."),
    AfterValidator(_parse_code),
]
BatchNo = Annotated[str, limit_text(50)]


class VerificationResult(StrEnum):
    GENUINE = "genuine"
    REPEAT = "repeat"
    NOT_FOUND = "notFound"
    REVOKED = "revoked"


class VerificationRead(Schema):
    """With `notFound`, every member but `result` and `code` is null."""

    result: VerificationResult
    code: str
    variety_id: Id | None = None
    variety: VarietySummary | None = None
    batch_no: str | None = None
    nursery_name: str | None = None
    produced_on: date | None = None
    first_queried_at: datetime | None = None
    query_count: int | None = None


class BatchCreate(StaffInput):
    variety_id: Id
    batch_no: BatchNo
    nursery_name: Name
    produced_on: date
    count: int = Field(strict=True, ge=1, le=MAX_BATCH_SIZE)


class CupCodeRead(Schema):
    code: str
    variety_id: Id
    batch_no: str
    nursery_name: str
    produced_on: date
    first_queried_at: datetime | None
    query_count: int
    revoked_at: datetime | None


class CupCodeQuery(PageQuery):
    batch_no: BatchNo | None = None


class RevocationCreate(StaffInput):
    """Names either `codes` or a `batchNo`."""

    codes: list[CupCode] = Field(default=[], max_length=MAX_REVOKED_CODES)
    batch_no: BatchNo | None = None
    reason: Note = Field(default="", description="For the audit record; shoppers do not see it.")

    @model_validator(mode="after")
    def check_selection(self) -> Self:
        if bool(self.codes) == (self.batch_no is not None):
            raise ValueError("exactly one of codes and batchNo is required")
        return self


class RevocationRead(Schema):
    revoked_count: int = Field(description="Excludes the codes that were already revoked.")
