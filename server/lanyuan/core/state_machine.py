from collections.abc import Mapping, Set
from dataclasses import dataclass
from enum import StrEnum
from typing import Generic, TypeVar

from lanyuan.core.errors import IllegalTransitionError

StateT = TypeVar("StateT", bound=StrEnum)


@dataclass(frozen=True)
class StateMachine(Generic[StateT]):
    """`transitions` maps each state to its successors. An unlisted state is final."""

    resource: str
    transitions: Mapping[StateT, Set[StateT]]

    def allows_transition(self, current: StateT, target: StateT) -> bool:
        return target in self.transitions.get(current, ())

    def check_transition(self, current: StateT, target: StateT) -> None:
        if not self.allows_transition(current, target):
            raise IllegalTransitionError(self.resource, current.value, target.value)
