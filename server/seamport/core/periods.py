"""Calendar months, written `YYYY-MM`."""

import calendar
from datetime import date


def get_period(day: date) -> str:
    return f"{day:%Y-%m}"


def get_period_range(period: str) -> tuple[date, date]:
    """Return the first and the last day of `period`."""
    first_day = date.fromisoformat(f"{period}-01")
    return first_day, first_day.replace(day=calendar.monthrange(first_day.year, first_day.month)[1])


def shift_period(period: str, month_count: int) -> str:
    first_day, _ = get_period_range(period)
    year, month_index = divmod(first_day.year * 12 + first_day.month - 1 + month_count, 12)
    return get_period(date(year, month_index + 1, 1))
