"""Finds the header row of a sheet, maps its columns and reads cells while collecting their errors."""

import re
import unicodedata
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cached_property
from typing import TypeVar

from openpyxl.utils import get_column_letter

from seamport.core.errors import ApiError, RuleError
from seamport.core.schemas import encode_params
from seamport.imports.schemas import ImportIssue
from seamport.imports.sheets import CellValue, Row, Sheet
from seamport.imports.values import find_decimal_mark, format_cell, parse_decimal, parse_integer

ValueT = TypeVar("ValueT")

MAX_TITLE_ROWS = 50
MAX_REPORTED_ISSUES = 100
TOTAL_LABELS = frozenset({"total", "totals", "grandtotal", "subtotal", "sum", "ttl", "合计", "总计", "小计"})


def normalize_label(value: CellValue) -> str:
    """Reduce a header to its letters and digits, in lower case and without a bracketed hint."""
    text = unicodedata.normalize("NFKC", format_cell(value)).casefold()
    return re.sub(r"[\W_]", "", re.sub(r"\(.*?\)|\[.*?\]|【.*?】", "", text, flags=re.DOTALL))


@dataclass(frozen=True)
class Column:
    """`headers` are the accepted spellings. The first is the English one and the second the Chinese one."""

    key: str
    headers: tuple[str, ...]
    is_required: bool = False

    def matches(self, value: CellValue) -> bool:
        """A bilingual header such as `颜色 Colour` matches by either half."""
        label = normalize_label(value)
        halves = re.findall(r"[a-z0-9]+|[^a-z0-9]+", label)
        is_bilingual = len(halves) == 2 and not any(half.isdigit() for half in halves)
        return label in self.spellings or (is_bilingual and not self.spellings.isdisjoint(halves))

    @cached_property
    def spellings(self) -> frozenset[str]:
        return frozenset(map(normalize_label, self.headers))


@dataclass
class Table:
    sheet: Sheet
    header: Row
    indexes: dict[str, int]
    issues: list[ImportIssue]
    decimal_mark: str | None = field(default=None, init=False)

    def iterate_rows(self) -> Iterator[Row]:
        """Yield the rows below the header, without the header's repetitions on later pages."""
        first_index = min(self.indexes.values())
        for row in self.sheet.rows:
            if row.number > self.header.number and row.get_cell(first_index) != self.header.get_cell(first_index):
                yield row

    def detect_decimal_mark(self, number_indexes: Sequence[int | None]) -> None:
        values = (row.get_cell(index) for row in self.iterate_rows() for index in number_indexes)
        self.decimal_mark = find_decimal_mark(values, self.sheet.may_use_decimal_comma)

    def list_ignored_columns(self, extra_indexes: Sequence[int] = ()) -> list[str]:
        used_indexes = {*self.indexes.values(), *extra_indexes, *self.header.merged_indexes}
        return [format_cell(cell) for index, cell in enumerate(self.header.cells) if cell and index not in used_indexes]

    def build_issue(self, row: Row, index: int, error: ApiError) -> ImportIssue:
        return ImportIssue(
            code=error.code,
            message=error.message,
            params=encode_params(error.params),
            sheet=self.sheet.name,
            row=row.number,
            column=get_column_letter(index + 1),
            header=format_cell(self.header.get_cell(index)),
        )

    def report(self, row: Row, index: int, error: ApiError) -> None:
        self.issues.append(self.build_issue(row, index, error))

    def read(self, row: Row, index: int | None, parse: Callable[[CellValue], ValueT]) -> ValueT | None:
        """Return the parsed cell. Return None if the column is absent or the cell is invalid, which is reported."""
        if index is None:
            return None
        try:
            return parse(row.get_cell(index))
        except RuleError as error:
            self.report(row, index, error)
            return None

    def parse_decimal(self, value: CellValue) -> Decimal | None:
        return parse_decimal(value, self.decimal_mark)

    def parse_integer(self, value: CellValue) -> int | None:
        return parse_integer(value, self.decimal_mark)

    def reject_merged_quantity(self, row: Row, index: int | None) -> None:
        if index is not None and index in row.merged_indexes:
            self.report(row, index, RuleError("import_merged_quantity", "A quantity spans several merged cells"))


def match_columns(row: Row, columns: Sequence[Column]) -> dict[str, list[int]]:
    """Return the indexes in `row` of each of `columns` that it contains."""
    matches: dict[str, list[int]] = {}
    for index, cell in enumerate(row.cells):
        is_horizontal_copy = index in row.merged_indexes and index > 0 and cell == row.cells[index - 1]
        if cell is None or is_horizontal_copy:
            continue
        if column := next((column for column in columns if column.matches(cell)), None):
            matches.setdefault(column.key, []).append(index)
    return matches


def find_header(sheet: Sheet, columns: Sequence[Column]) -> Row | None:
    """Return the row near the top that names the most columns, preferring one that has every required column."""

    def score_row(row: Row) -> tuple[bool, int]:
        keys = match_columns(row, columns).keys()
        return all(column.key in keys for column in columns if column.is_required), len(keys)

    header = max(sheet.rows[:MAX_TITLE_ROWS], key=score_row, default=None)
    return header if header and match_columns(header, columns) else None


def build_missing_column_error(column: Column) -> RuleError:
    headers = ", ".join(column.headers)
    params = {"english": column.headers[0], "chinese": column.headers[1], "headers": headers}
    return RuleError("import_column_missing", f"Column {column.headers[0]!r} is missing; accepted: {headers}", params)


def build_table(sheet: Sheet, header: Row, columns: Sequence[Column], issues: list[ImportIssue]) -> Table:
    matches = match_columns(header, columns)
    for column in columns:
        if column.is_required and column.key not in matches:
            raise build_missing_column_error(column)
    table = Table(sheet, header, {key: indexes[0] for key, indexes in matches.items()}, issues)
    for first_index, *other_indexes in matches.values():
        for index in other_indexes:
            letter = get_column_letter(first_index + 1)
            error = RuleError("import_duplicate_column", f"Column {letter} has the same meaning", {"column": letter})
            table.report(header, index, error)
    return table


def find_headers(sheets: Sequence[Sheet], columns: Sequence[Column]) -> list[tuple[Sheet, Row]]:
    """Return each sheet that holds a table of `columns`, with its header.

    Beside such a sheet, one that names fewer than two columns is taken to hold notes or lookup lists.
    """
    found = [(sheet, header) for sheet in sheets if (header := find_header(sheet, columns))]
    if not found:
        raise build_missing_column_error(next(column for column in columns if column.is_required))
    return [(sheet, header) for sheet, header in found if len(match_columns(header, columns)) > 1] or found[:1]


def raise_issues(issues: Sequence[ImportIssue]) -> None:
    if issues:
        first = issues[0]
        raise RuleError(
            "import_invalid",
            f"Cell {first.column}{first.row} (row {first.row}, column {first.header!r}): {first.message}",
            {"issueCount": len(issues), "issues": issues[:MAX_REPORTED_ISSUES]},
        )
