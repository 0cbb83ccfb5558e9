"""Field types that the API, the CLI and the importer share."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field, GetPydanticSchema, StringConstraints, WithJsonSchema
from pydantic_core import PydanticCustomError, core_schema

from lanyuan.core.error_codes import FieldCode

MAX_UNIT_PRICE_FEN = 10_000_000
MAX_AMOUNT_FEN = 2**53 - 1
MAX_QUANTITY = 100_000
MALFORMED_ID = "malformed_id"

_ID_PATTERN = r"^[1-9][0-9]{0,17}$"
_MONTH_PATTERN = r"^2[0-9]{3}-(0[1-9]|1[0-2])$"
# PostgreSQL cannot store NUL. pydantic rejects lone surrogates in any constrained string.
_TEXT_PATTERN = r"^[^\x00]*$"
_MOBILE_NUMBER = re.compile(r"(?:\+86|0086|86)?(1[3-9][0-9]{9})")
_PHONE_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015\u200b-\u200f\u202a-\u202e]")


def limit_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    """Constrain trimmed free text: `Annotated[str, limit_text(50)]`."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=_TEXT_PATTERN
    )


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKC", text).strip()


def build_field_error(code: FieldCode, message: str) -> PydanticCustomError:
    """Return the error that a pydantic validator raises to report `code` for its field."""
    return PydanticCustomError(code.value, "{message}", {"message": message})


def parse_phone(text: str) -> str:
    match = _MOBILE_NUMBER.fullmatch(_PHONE_SEPARATORS.sub("", normalize_text(text)))
    if match is None:
        raise build_field_error(FieldCode.INVALID_PHONE, "Expected a mainland mobile number")
    return match[1]


_ID_SCHEMA = core_schema.union_schema(
    [
        core_schema.int_schema(strict=True, ge=1, lt=10**18),
        core_schema.chain_schema(
            [core_schema.str_schema(pattern=_ID_PATTERN), core_schema.int_schema()]
        ),
    ],
    mode="left_to_right",
    custom_error_type=MALFORMED_ID,
    custom_error_message="Expected an id",
    serialization=core_schema.to_string_ser_schema(),
)
_MONTH_SCHEMA = core_schema.custom_error_schema(
    core_schema.str_schema(pattern=_MONTH_PATTERN),
    custom_error_type=FieldCode.INVALID_MONTH.value,
    custom_error_message="Expected a month as YYYY-MM",
)

# An integer in Python and PostgreSQL, a string in JSON.
Id = Annotated[
    int,
    GetPydanticSchema(lambda _type, _handler: _ID_SCHEMA),
    WithJsonSchema({"type": "string", "pattern": _ID_PATTERN}),
]
Month = Annotated[str, GetPydanticSchema(lambda _type, _handler: _MONTH_SCHEMA)]
Phone = Annotated[str, limit_text(32), AfterValidator(parse_phone)]
Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        max_length=254,
        pattern=r"^[A-Za-z0-9._%+'-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$",
    ),
]
Name = Annotated[str, limit_text(100)]
Note = Annotated[str, limit_text(500, min_length=0)]
SearchText = Annotated[str, limit_text(100, min_length=0), AfterValidator(normalize_text)]
Quantity = Annotated[int, Field(strict=True, ge=1, le=MAX_QUANTITY)]
UnitPriceFen = Annotated[int, Field(strict=True, ge=0, le=MAX_UNIT_PRICE_FEN)]
Fen = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_FEN)]
PositiveFen = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT_FEN)]
