from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, func, orm

from seamport.core.decimals import ZERO


def fetch_rows(session: orm.Session, statement: Select[Any]) -> Sequence[Row[Any]]:
    """Run a SQLAlchemy `select`, for queries with more columns than the four that SQLModel's `select` types."""
    session.flush()
    return session.connection().execute(statement).all()


def sum_where(value: SQLColumnExpression[Decimal], condition: ColumnElement[bool]) -> ColumnElement[Decimal]:
    """Return the sum of `value` over the rows that match `condition`, or zero if there are none."""
    return func.coalesce(func.sum(value).filter(condition), ZERO)
