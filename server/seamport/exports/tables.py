from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import Protocol, TypeVar

from seamport.core.actor import Language
from seamport.core.pagination import MAX_PAGE_SIZE, ListQuery
from seamport.core.spreadsheets import CellFormat, SheetColumn, SheetValue

ItemT = TypeVar("ItemT", covariant=True)
QueryT = TypeVar("QueryT", bound=ListQuery)


@dataclass(frozen=True)
class ExportTable:
    columns: Sequence[SheetColumn]
    rows: Sequence[Sequence[SheetValue]]


class ItemPage(Protocol[ItemT]):
    @property
    def items(self) -> Sequence[ItemT]: ...
    @property
    def next_cursor(self) -> str | None: ...


def iterate_pages(list_page: Callable[[QueryT], ItemPage[ItemT]], query: QueryT) -> Iterator[Sequence[ItemT]]:
    """Yield every page of a list, so that an export has the same filters and withheld fields as its screen."""
    cursor = None
    while True:
        page = list_page(query.model_copy(update={"limit": MAX_PAGE_SIZE, "cursor": cursor}))
        yield page.items
        if (cursor := page.next_cursor) is None:
            return


def build_amount_column(english: str, chinese: str, currency: str) -> SheetColumn:
    return SheetColumn(f"{english} ({currency})", f"{chinese}（{currency}）", CellFormat.AMOUNT)


def translate(language: Language, english: str, chinese: str) -> str:
    return chinese if language is Language.ZH else english
