import datetime as dt
from dataclasses import dataclass

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal_column

from seamport.core.actor import Actor
from seamport.core.periods import get_period, get_period_range, shift_period

MONTH_COUNT = 12


@dataclass(frozen=True)
class ReportRange:
    periods: list[str]
    first_day: dt.date
    last_day: dt.date


def get_report_range(actor: Actor, end_period: str | None) -> ReportRange:
    """Return the twelve months that end with `end_period`, or with the company's current month."""
    last_period = end_period or get_period(actor.today)
    periods = [shift_period(last_period, offset) for offset in range(1 - MONTH_COUNT, 1)]
    return ReportRange(periods, get_period_range(periods[0])[0], get_period_range(last_period)[1])


def build_period_column(date: SQLColumnExpression[dt.date]) -> ColumnElement[str]:
    # The format is inlined, because GROUP BY does not match expressions that hold separate bind parameters.
    return func.to_char(date, literal_column("'YYYY-MM'")).label("period")
