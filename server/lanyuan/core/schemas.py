from enum import StrEnum
from typing import Any, Self, cast

from pydantic import BaseModel, ConfigDict, GetCoreSchemaHandler
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, core_schema
from sqlalchemy import Row


class TextEnum(StrEnum):
    """Serialises as the string that it is. pydantic's default reads `.value`, which is slow."""

    @classmethod
    def __get_pydantic_core_schema__(cls, source: Any, handler: GetCoreSchemaHandler) -> CoreSchema:
        schema: Any = handler(source)
        schema["serialization"] = core_schema.simple_ser_schema("str")
        return cast(CoreSchema, schema)


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. `model_validate` also reads rows and ORM objects."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_validate(cls, obj: Any, **options: Any) -> Self:
        # pydantic tries each camelCase alias first, and a missing attribute of a Row is slow.
        return super().model_validate(obj._asdict() if isinstance(obj, Row) else obj, **options)
