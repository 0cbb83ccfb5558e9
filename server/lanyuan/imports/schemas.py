from enum import StrEnum

from pydantic import ConfigDict, Field

from lanyuan.core.errors import ErrorBody
from lanyuan.core.schemas import Schema
from lanyuan.imports.issues import MAX_REPORTED_ISSUES, ImportIssue
from lanyuan.imports.reading.csv_reader import Encoding


class TableKind(StrEnum):
    CATALOGUE = "catalogue"
    GROWERS = "growers"
    BINDINGS = "bindings"
    CUP_CODES = "cup-codes"


class HeaderLanguage(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh"


class ImportOptions(Schema):
    # An ignored `dryrun=true` would write.
    model_config = ConfigDict(extra="forbid")

    dry_run: bool = Field(default=False, description="Check and count, but store nothing.")
    encoding: Encoding = Field(default=Encoding.UTF_8, description="Applies to CSV only.")


class ImportSummary(Schema):
    kind: TableKind
    dry_run: bool
    row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    ignored_columns: list[str]


class ImportErrorBody(ErrorBody):
    errors: list[ImportIssue] | None = Field(
        default=None, description=f"Sent with `importRejected`; at most {MAX_REPORTED_ISSUES}."
    )
