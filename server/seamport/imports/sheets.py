"""The in-memory form of a spreadsheet, and the limits on its size."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from decimal import Decimal
from typing import TypeVar

from seamport.core.errors import TooLargeError

RawCellT = TypeVar("RawCellT")

MAX_DATA_ROWS = 20_000
# Title, header and total rows may accompany the data rows.
MAX_SHEET_ROWS = MAX_DATA_ROWS + 100
MAX_COLUMNS = 256
MAX_CELLS = 1_000_000

# An empty cell is None. Text is stripped.
CellValue = str | Decimal | date | time | timedelta | None


@dataclass(slots=True)
class Row:
    # As the spreadsheet shows it, from 1.
    number: int
    cells: list[CellValue]
    # The column indexes whose value is a copy from a merged cell.
    merged_indexes: frozenset[int] = frozenset()

    def get_cell(self, index: int | None) -> CellValue:
        return self.cells[index] if index is not None and index < len(self.cells) else None


@dataclass
class Sheet:
    # None for a CSV file.
    name: str | None
    # Only rows that have a value.
    rows: list[Row]
    # True for a semicolon-separated file, which spreadsheets write where the decimal mark is a comma.
    may_use_decimal_comma: bool = False


@dataclass(frozen=True)
class MergedRange:
    """Row numbers and column indexes, both inclusive."""

    first_row: int
    last_row: int
    first_index: int
    last_index: int


def validate_row_count(row_count: int, max_row_count: int) -> None:
    if row_count > max_row_count:
        raise TooLargeError("import_too_many_rows", f"The file exceeds {MAX_DATA_ROWS} rows", {"limit": MAX_DATA_ROWS})


def validate_cell_count(cell_count: int) -> None:
    if cell_count > MAX_CELLS:
        raise TooLargeError("import_too_many_cells", f"A sheet exceeds {MAX_CELLS} cells", {"limit": MAX_CELLS})


def collect_rows(raw_rows: Iterable[Sequence[RawCellT]], convert_cell: Callable[[RawCellT], CellValue]) -> list[Row]:
    rows = []
    value_count = 0
    for number, raw_cells in enumerate(raw_rows, start=1):
        cells = [convert_cell(cell) for cell in raw_cells[:MAX_COLUMNS]]
        if row_value_count := sum(cell is not None for cell in cells):
            rows.append(Row(number, cells))
            value_count += row_value_count
            validate_row_count(len(rows), MAX_SHEET_ROWS)
            validate_cell_count(value_count)
    return rows


def fill_merged_cells(rows: Sequence[Row], merged_ranges: Iterable[MergedRange]) -> None:
    """Copy the value of each merged range to its other cells."""
    rows_by_number = {row.number: row for row in rows}
    for merged in merged_ranges:
        first_row = rows_by_number.get(merged.first_row)
        value = first_row.get_cell(merged.first_index) if first_row else None
        if value is None:
            continue
        indexes = range(merged.first_index, min(merged.last_index + 1, MAX_COLUMNS))
        for number in range(merged.first_row, min(merged.last_row, rows[-1].number) + 1):
            if row := rows_by_number.get(number):
                row.cells.extend([None] * (indexes.stop - len(row.cells)))
                copied_indexes = indexes[1:] if row is first_row else indexes
                row.merged_indexes = row.merged_indexes.union(copied_indexes)
                for index in copied_indexes:
                    row.cells[index] = value
