from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import time_machine
from sqlmodel import Session

from seamport.core.actor import Actor
from seamport.core.clock import get_now

TIME_ZONE = "Asia/Shanghai"
WORK_TIME = time(9, 30)


@dataclass
class Demo:
    """The state that seed steps share. Dictionaries map the names in `catalogue` and `order_plans` to record ids."""

    session: Session
    today: date
    admin: Actor
    sales: Actor
    second_sales: Actor
    buyer: Actor
    production: Actor
    warehouse: Actor
    finance: Actor
    party_ids: dict[str, UUID] = field(default_factory=dict)
    material_ids: dict[str, UUID] = field(default_factory=dict)
    workshop_ids: dict[str, UUID] = field(default_factory=dict)
    worker_ids: dict[str, UUID] = field(default_factory=dict)
    sample_ids: dict[str, UUID] = field(default_factory=dict)
    order_ids: dict[str, UUID] = field(default_factory=dict)

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)

    @contextmanager
    def travel_to(self, day_offset: int) -> Iterator[None]:
        """Run the block as if it were `day_offset` days from today, but never later than now."""
        instant = datetime.combine(self.get_date(day_offset), WORK_TIME, ZoneInfo(TIME_ZONE))
        with time_machine.travel(min(instant.timestamp(), get_now().timestamp())):
            yield
            self.session.flush()
