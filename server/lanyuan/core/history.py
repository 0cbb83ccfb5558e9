"""The timeline of statuses that a record keeps in a JSONB column, oldest first."""

from datetime import datetime
from enum import StrEnum
from typing import Generic, TypedDict

from lanyuan.core.schemas import Schema
from lanyuan.core.state_machine import StateT


class StoredEvent(TypedDict):
    status: str
    at: str
    note: str


class StatusEvent(Schema, Generic[StateT]):
    status: StateT
    at: datetime
    note: str


def build_event(status: StrEnum, *, note: str, now: datetime) -> StoredEvent:
    return StoredEvent(status=status, at=now.isoformat(), note=note)
