from datetime import date

from seamport.core.actor import Actor
from seamport.core.errors import RuleError


def resolve_posting_date(actor: Actor, requested_date: date | None) -> date:
    """Return the `date` field of a record of something that has happened: today by default, and never later."""
    if requested_date and requested_date > actor.today:
        raise RuleError("date_in_future", f"date {requested_date} is after today, {actor.today}", field="date")
    return requested_date or actor.today


def validate_date_order(start_date: date | None, end_date: date | None) -> None:
    if start_date and end_date and start_date > end_date:
        raise RuleError("invalid_date_range", f"startDate {start_date} is after endDate {end_date}", field="endDate")
