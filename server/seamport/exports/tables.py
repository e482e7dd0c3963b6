from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import Protocol, TypeVar

from seamport.core.actor import Language
from seamport.core.errors import TooLargeError
from seamport.core.pagination import ListQuery
from seamport.core.spreadsheets import CellFormat, SheetColumn, SheetValue

PAGE_SIZE = 500

ItemT = TypeVar("ItemT", covariant=True)
QueryT = TypeVar("QueryT", bound=ListQuery)


@dataclass(frozen=True)
class ExportTable:
    columns: Sequence[SheetColumn]
    rows: Iterable[Sequence[SheetValue]]


class ItemPage(Protocol[ItemT]):
    @property
    def items(self) -> Sequence[ItemT]: ...
    @property
    def next_cursor(self) -> str | None: ...


def iterate_pages(list_page: Callable[[QueryT], ItemPage[ItemT]], query: QueryT) -> Iterator[Sequence[ItemT]]:
    """Yield every page of a list, so that an export has the same filters and withheld fields as its screen."""
    cursor = None
    while True:
        page = list_page(query.model_copy(update={"limit": PAGE_SIZE, "cursor": cursor}))
        yield page.items
        if (cursor := page.next_cursor) is None:
            return


def validate_row_count(row_count: int, max_row_count: int) -> None:
    if row_count > max_row_count:
        raise TooLargeError(
            "export_too_many_rows",
            f"The export exceeds {max_row_count} rows; narrow the filter",
            {"limit": max_row_count},
        )


def build_amount_column(english: str, chinese: str, currency: str) -> SheetColumn:
    return SheetColumn(f"{english} ({currency})", f"{chinese}（{currency}）", CellFormat.AMOUNT)


def select_translation(language: Language, english: str, chinese: str) -> str:
    return chinese if language is Language.ZH else english
