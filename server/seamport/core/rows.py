"""Queries that return columns rather than models.

Building a statement takes longer than running it for a few rows, so the frequent ones are module constants that take
their values as parameters.
"""

from collections.abc import Callable, Iterable, Sequence
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Dialect,
    Numeric,
    Row,
    Select,
    SQLColumnExpression,
    TypeDecorator,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    orm,
    select,
)

from seamport.core.actor import Actor
from seamport.core.decimals import ZERO


class IdArray(TypeDecorator[Iterable[UUID]]):
    """A `uuid[]` parameter, sent as one array literal. psycopg's own adapter takes several times as long."""

    impl = ARRAY(Uuid())
    cache_ok = True

    def bind_processor(self, dialect: Dialect) -> Callable[[Iterable[UUID] | None], str | None]:
        return lambda ids: None if ids is None else "{" + ",".join([record_id.hex for record_id in ids]) + "}"


def build_any_id(name: str) -> ColumnElement[Any]:
    """Return `ANY(ids)` for the parameter `name`."""
    # The subquery hides the array's length from the planner, which otherwise plans every execution again.
    return any_(cast(select(bindparam(name, type_=IdArray())).scalar_subquery(), ARRAY(Uuid())))


# A literal, because each bound parameter adds to the time of every execution.
SQL_ZERO = literal_column("0", Numeric())
COMPANY_ID = bindparam("company_id", type_=Uuid())
ORDER_ID = bindparam("order_id", type_=Uuid())
ANY_ID = build_any_id("ids")
ANY_ORDER_ID = build_any_id("order_ids")
ANY_MATERIAL_ID = build_any_id("material_ids")


def fetch_rows(session: orm.Session, statement: Select[Any], **parameters: object) -> Sequence[Row[Any]]:
    session.flush()
    return session.connection().execute(statement, parameters).all()


def fetch_order_rows(
    session: orm.Session, actor: Actor, statement: Select[Any], order_ids: Iterable[UUID]
) -> Sequence[Row[Any]]:
    """Run a `statement` that filters by ANY_ORDER_ID and may use COMPANY_ID. Without `order_ids`, return no rows."""
    ids = list(order_ids)
    return fetch_rows(session, statement, company_id=actor.company_id, order_ids=ids) if ids else []


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Return `column IN ids` with one array parameter, so that the SQL does not depend on the number of `ids`."""
    return column == any_(literal(list(ids), IdArray()))


def match_members(column: SQLColumnExpression[Any], members: Iterable[StrEnum]) -> ColumnElement[bool]:
    """Return `column IN members` with SQL literals, so that a cached plan knows how rare those values are."""
    return column.in_([literal_column(f"'{member.value}'") for member in sorted(set(members))])


def sum_where(value: SQLColumnExpression[Decimal], condition: ColumnElement[bool]) -> ColumnElement[Decimal]:
    """Return the sum of `value` over the rows that match `condition`, or zero if there are none."""
    return func.coalesce(func.sum(value).filter(condition), ZERO)
