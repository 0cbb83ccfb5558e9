from pydantic import ConfigDict

from lanyuan.core.fields import Note
from lanyuan.core.schemas import Schema


class StaffInput(Schema):
    """Refuses unknown members, so that a misspelt one cannot fall back to its default."""

    model_config = ConfigDict(extra="forbid")


class NoteInput(StaffInput):
    """The grower sees `note`."""

    note: Note = ""


NO_NOTE = NoteInput()
