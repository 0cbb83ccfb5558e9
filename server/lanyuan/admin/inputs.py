from typing import Annotated

from pydantic import ConfigDict

from lanyuan.core.fields import Note, limit_text
from lanyuan.core.schemas import Schema


class StaffInput(Schema):
    """Refuses unknown members, so that a misspelt one cannot fall back to its default."""

    model_config = ConfigDict(extra="forbid")


class NoteInput(StaffInput):
    """The grower sees `note`."""

    note: Note = ""


class ReasonInput(StaffInput):
    """The grower sees `note`, which gives the reason."""

    note: Annotated[str, limit_text(500)]


NO_NOTE = NoteInput()
