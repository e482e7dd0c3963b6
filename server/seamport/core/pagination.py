"""Keyset pagination for list routes."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from functools import lru_cache
from typing import Any, Generic, TypeVar, cast

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Row, Select, literal, literal_column, tuple_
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
    rows = session.exec(_select_page(statement, query.cursor, query.limit, sort_columns, descending=descending)).all()
    return _split_page(rows, query, sort_columns)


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


def _select_page(
    statement: SelectT, cursor: str | None, limit: int, sort_columns: Sequence[Mapped[Any]], *, descending: bool
) -> SelectT:
    """Select one row more than the page holds, which shows whether another page follows."""
    columns = cast(Sequence[InstrumentedAttribute[Any]], sort_columns)
    if cursor:
        sort_key, cursor_key = tuple_(*columns), tuple_(*_decode_cursor(cursor, columns))
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in columns]
    # A literal, because PostgreSQL assumes that a parameter takes a tenth of all rows, and plans each execution again.
    return statement.order_by(*ordering).limit(literal_column(f"{limit + 1:d}"))


# Statements hash by identity, so this serves the callers that pass the same statement object again.
_select_cached_page = lru_cache(_select_page)


def _split_page(
    rows: Sequence[ItemT], query: ListQuery, sort_columns: Sequence[Mapped[Any]]
) -> tuple[list[ItemT], str | None]:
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
