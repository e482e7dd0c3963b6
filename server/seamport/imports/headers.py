"""Finds the header row of a sheet and maps its columns."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property, lru_cache

from seamport.core.errors import RuleError
from seamport.imports.sheets import CellValue, Row, Sheet
from seamport.imports.values import format_cell

MAX_TITLE_ROWS = 50
HINT_OR_PUNCTUATION_PATTERN = re.compile(r"\(.*?\)|\[.*?\]|【.*?】|[\W_]", re.DOTALL)


@lru_cache
def normalize_label(value: CellValue) -> str:
    """Reduce a header to its letters and digits, in lower case and without a bracketed hint."""
    text = unicodedata.normalize("NFKC", format_cell(value)).casefold()
    return HINT_OR_PUNCTUATION_PATTERN.sub("", text)


@lru_cache
def _list_header_labels(value: CellValue) -> tuple[str, ...]:
    """A bilingual header such as `颜色 Colour` matches by either half."""
    label = normalize_label(value)
    halves = re.findall(r"[a-z0-9]+|[^a-z0-9]+", label)
    is_bilingual = len(halves) == 2 and not any(half.isdigit() for half in halves)
    return (label, *halves) if is_bilingual else (label,)


@dataclass(frozen=True)
class Column:
    """`headers` are the accepted spellings. The first is the English one and the second the Chinese one."""

    key: str
    headers: tuple[str, ...]
    is_required: bool = False

    def matches_header(self, value: CellValue) -> bool:
        return not self.spellings.isdisjoint(_list_header_labels(value))

    @cached_property
    def spellings(self) -> frozenset[str]:
        return frozenset(map(normalize_label, self.headers))


def match_columns(row: Row, columns: Sequence[Column]) -> dict[str, list[int]]:
    """Return the indexes in `row` of each of `columns` that it contains."""
    matches: dict[str, list[int]] = {}
    for index, cell in enumerate(row.cells):
        is_horizontal_copy = index in row.merged_indexes and index > 0 and cell == row.cells[index - 1]
        if cell is None or is_horizontal_copy:
            continue
        if column := next((column for column in columns if column.matches_header(cell)), None):
            matches.setdefault(column.key, []).append(index)
    return matches


def _find_header(sheet: Sheet, columns: Sequence[Column]) -> Row | None:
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


def find_headers(sheets: Sequence[Sheet], columns: Sequence[Column]) -> list[tuple[Sheet, Row]]:
    """Return each sheet that holds a table of `columns`, with its header.

    Beside such a sheet, one that names fewer than two columns is taken to hold notes or lookup lists.
    """
    found = [(sheet, header) for sheet in sheets if (header := _find_header(sheet, columns))]
    if not found:
        raise build_missing_column_error(next(column for column in columns if column.is_required))
    return [(sheet, header) for sheet, header in found if len(match_columns(header, columns)) > 1] or found[:1]
