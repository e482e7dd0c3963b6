from collections.abc import Callable, Iterable
from dataclasses import dataclass

from dev.demo.context import Demo


@dataclass(frozen=True)
class Event:
    """One action in the demo company's history, `day` days from today."""

    day: int
    run: Callable[[], object]


def run_events(demo: Demo, events: Iterable[Event]) -> None:
    """Run the events up to today in date order. Events of one day keep the order of `events`."""
    for event in sorted(events, key=lambda event: event.day):
        if event.day <= 0:
            with demo.travel_to(event.day):
                event.run()
