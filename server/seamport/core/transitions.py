from collections.abc import Collection, Mapping
from enum import StrEnum
from typing import TypeVar

from seamport.core.errors import ConflictError

StateT = TypeVar("StateT", bound=StrEnum)


def validate_transition(transitions: Mapping[StateT, Collection[StateT]], current: StateT, target: StateT) -> None:
    """Raise 409 unless `transitions` allows `current` to `target`. Lock the document before calling this."""
    if target not in transitions[current]:
        raise ConflictError(
            "invalid_transition", f"Cannot move from {current} to {target}", {"from": current, "to": target}
        )
