from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Row, Select, SQLColumnExpression, Uuid, any_, bindparam, func, literal, orm

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO

# Parameters of the statements that are built once, because building them takes longer than running them.
COMPANY_ID = bindparam("company_id", type_=Uuid())
ANY_ORDER_ID = any_(bindparam("order_ids", type_=ARRAY(Uuid())))


def fetch_rows(session: orm.Session, statement: Select[Any]) -> Sequence[Row[Any]]:
    """Run a SQLAlchemy `select`, for queries with more columns than the four that SQLModel's `select` types."""
    session.flush()
    return session.connection().execute(statement).all()


def fetch_order_rows(
    session: orm.Session, actor: Actor, statement: Select[Any], order_ids: Iterable[UUID]
) -> Sequence[Row[Any]]:
    """Run a `statement` that filters by ANY_ORDER_ID and may use COMPANY_ID. Without `order_ids`, return no rows."""
    parameters = {"company_id": actor.company_id, "order_ids": list(order_ids)}
    if not parameters["order_ids"]:
        return []
    session.flush()
    return session.connection().execute(statement, parameters).all()


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Return `column IN ids` with one array parameter, so that the SQL does not depend on the number of `ids`."""
    return column == any_(literal(list(ids), ARRAY(Uuid())))


def sum_where(value: SQLColumnExpression[Decimal], condition: ColumnElement[bool]) -> ColumnElement[Decimal]:
    """Return the sum of `value` over the rows that match `condition`, or zero if there are none."""
    return func.coalesce(func.sum(value).filter(condition), ZERO)
