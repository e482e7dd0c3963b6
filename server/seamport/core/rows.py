from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Select, orm


def fetch_rows(session: orm.Session, statement: Select[Any]) -> Sequence[Row[Any]]:
    """Run a SQLAlchemy `select`, for queries with more columns than the four that SQLModel's `select` types."""
    session.flush()
    return session.connection().execute(statement).all()
