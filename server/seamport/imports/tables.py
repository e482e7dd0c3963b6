"""Reads the cells below a header row, and collects their errors."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import TypeVar

from openpyxl.utils import get_column_letter

from seamport.core.errors import ApiError, RuleError
from seamport.core.schemas import encode_params
from seamport.imports.headers import Column, build_missing_column_error, match_columns
from seamport.imports.schemas import ImportIssue
from seamport.imports.sheets import CellValue, Row, Sheet
from seamport.imports.values import find_decimal_mark, format_cell, parse_decimal, parse_integer

ValueT = TypeVar("ValueT")

MAX_REPORTED_ISSUES = 100
TOTAL_LABELS = frozenset({"total", "totals", "grandtotal", "subtotal", "sum", "ttl", "合计", "总计", "小计"})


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

    def report_error(self, row: Row, index: int, error: ApiError) -> None:
        self.issues.append(self.build_issue(row, index, error))

    def read_cell(self, row: Row, index: int | None, parse: Callable[[CellValue], ValueT]) -> ValueT | None:
        """Return the parsed cell. Return None if the column is absent or the cell is invalid, which is reported."""
        if index is None:
            return None
        try:
            return parse(row.get_cell(index))
        except RuleError as error:
            self.report_error(row, index, error)
            return None

    def parse_decimal(self, value: CellValue) -> Decimal | None:
        return parse_decimal(value, self.decimal_mark)

    def parse_integer(self, value: CellValue) -> int | None:
        return parse_integer(value, self.decimal_mark)

    def reject_merged_quantity(self, row: Row, index: int | None) -> None:
        if index is not None and index in row.merged_indexes:
            self.report_error(row, index, RuleError("import_merged_quantity", "A quantity spans several merged cells"))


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
            table.report_error(header, index, error)
    return table


def raise_issues(issues: Sequence[ImportIssue]) -> None:
    if issues:
        first = issues[0]
        raise RuleError(
            "import_invalid",
            f"Cell {first.column}{first.row} (row {first.row}, column {first.header!r}): {first.message}",
            {"issueCount": len(issues), "issues": issues[:MAX_REPORTED_ISSUES]},
        )
