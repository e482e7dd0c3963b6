"""Keyset pagination for list routes."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from functools import lru_cache
from typing import Any, Generic, TypeVar, cast

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Integer, Row, Select, literal, literal_column, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Mapped
from sqlmodel import Session, SQLModel
from sqlmodel.sql.expression import SelectOfScalar

from seamport.core.errors import RuleError
from seamport.core.rows import fetch_rows
from seamport.core.schemas import Schema, Text
from seamport.core.search import disable_cached_plans

MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
ModelT = TypeVar("ModelT", bound=SQLModel)
SelectT = TypeVar("SelectT", bound=Select[Any])


class ListQuery(Schema):
    """Query parameters of every list. Subclass it to add filters."""

    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = None
    search: Text = ""


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def paginate(
    session: Session,
    statement: SelectOfScalar[ModelT],
    query: ListQuery,
    sort_columns: Sequence[Mapped[Any]],
    *,
    descending: bool = False,
) -> tuple[list[ModelT], str | None]:
    """Return one page of `statement` and the next cursor.

    `sort_columns` are non-null columns of the selected model that together are unique.
    """
    if query.search:
        disable_cached_plans(session)
    ordered = _select_after_cursor(statement, query.cursor, sort_columns, descending=descending)
    return _split_page(session.exec(ordered.limit(query.limit + 1)).all(), query, sort_columns)


def paginate_rows(
    session: Session,
    statement: Select[Any],
    parameters: Mapping[str, object],
    query: ListQuery,
    sort_columns: tuple[Mapped[Any], ...],
    *,
    descending: bool = False,
) -> tuple[list[Row[Any]], str | None]:
    """Like `paginate`, for a `statement` that selects columns, including `sort_columns`, and takes `parameters`."""
    page = _select_cached_page(statement, query.cursor, query.limit, sort_columns, descending=descending)
    return _split_page(fetch_rows(session, page, **parameters), query, sort_columns)


@lru_cache
def _select_cached_page(
    statement: Select[Any], cursor: str | None, limit: int, sort_columns: tuple[Mapped[Any], ...], *, descending: bool
) -> Select[Any]:
    """Statements hash by identity, so the cache serves the callers that pass the same `statement` object again."""
    # A literal lets PostgreSQL reuse one plan. `paginate` binds its limit, because on the largest tables a plan that
    # suits a common filter value reads every row for a rare one.
    row_limit = literal_column(f"{limit + 1:d}", Integer())
    return _select_after_cursor(statement, cursor, sort_columns, descending=descending).limit(row_limit)


def _select_after_cursor(
    statement: SelectT, cursor: str | None, sort_columns: Sequence[Mapped[Any]], *, descending: bool
) -> SelectT:
    columns = cast(Sequence[InstrumentedAttribute[Any]], sort_columns)
    if cursor:
        sort_key, cursor_key = tuple_(*columns), tuple_(*_decode_cursor(cursor, columns))
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    return statement.order_by(*(column.desc() if descending else column.asc() for column in columns))


def _split_page(
    rows: Sequence[ItemT], query: ListQuery, sort_columns: Sequence[Mapped[Any]]
) -> tuple[list[ItemT], str | None]:
    """`rows` has one row more than the page holds if another page follows."""
    if len(rows) <= query.limit:
        return list(rows), None
    columns = cast(Sequence[InstrumentedAttribute[Any]], sort_columns)
    last_row = rows[query.limit - 1]
    next_cursor = urlsafe_b64encode(to_json([getattr(last_row, column.key) for column in columns])).decode()
    return list(rows[: query.limit]), next_cursor


def _decode_cursor(cursor: str, columns: Sequence[InstrumentedAttribute[Any]]) -> list[ColumnElement[Any]]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [_parse_cursor_value(value, column) for value, column in zip(values, columns, strict=True)]
    except (ValueError, TypeError) as error:
        raise RuleError("invalid_cursor", "cursor was not issued by this list", field="cursor") from error


def _parse_cursor_value(value: object, column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    annotation = cast(type[SQLModel], column.class_).model_fields[column.key].annotation
    return literal(TypeAdapter(annotation).validate_python(value), column.type)
