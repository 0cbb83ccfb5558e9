from typing import Annotated

from pydantic import ConfigDict, model_validator

from lanyuan.core.fields import Note, limit_text
from lanyuan.core.schemas import Schema

MAX_MEMBER_COUNT = 100


class StaffInput(Schema):
    """Refuses unknown members, so that a misspelt one cannot fall back to its default."""

    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def limit_member_count(cls, data: object) -> object:
        """Each unknown member would become an error object of about a kilobyte."""
        if isinstance(data, dict) and len(data) > MAX_MEMBER_COUNT:
            raise ValueError(f"an object may have at most {MAX_MEMBER_COUNT} members")
        return data


class NoteInput(StaffInput):
    """The grower sees `note`."""

    note: Note = ""


class ReasonInput(StaffInput):
    """The grower sees `note`, which gives the reason."""

    note: Annotated[str, limit_text(500)]


NO_NOTE = NoteInput()
