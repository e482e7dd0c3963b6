"""Reads the rows of a base data file as field values."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from seamport.base_data.models import MaterialKind
from seamport.core.errors import RuleError
from seamport.core.schemas import Schema
from seamport.imports.base_data_columns import COLUMNS, CURRENCIES, MATERIAL_KINDS, UNITS
from seamport.imports.headers import find_headers, normalize_label
from seamport.imports.schemas import ImportIssue, ImportKind
from seamport.imports.sheets import MAX_DATA_ROWS, CellValue, Row, Sheet, validate_row_count
from seamport.imports.tables import TOTAL_LABELS, Table, build_table
from seamport.imports.values import parse_code, parse_text

SchemaT = TypeVar("SchemaT", bound=Schema)

DECIMAL_KEYS = ("safety_stock", "purchase_price", "opening_qty", "unit_cost", "piece_rate")


@dataclass(slots=True)
class SourceRow:
    table: Table
    row: Row
    # By column key. Blank and invalid cells are absent.
    values: dict[str, Any]
    is_valid: bool

    def report_error(self, key: str, error: RuleError) -> None:
        self.table.report_error(self.row, self.table.indexes[key], error)

    def build_request(self, schema: type[SchemaT], **overrides: object) -> SchemaT | None:
        """Apply the API's own rules to the row, and report each violation on its cell."""
        if not self.is_valid:
            return None
        try:
            return schema.model_validate({**self.values, **overrides}, by_alias=False, by_name=True)
        except ValidationError as validation_error:
            for issue in validation_error.errors():
                params = {to_camel(name): value for name, value in issue.get("ctx", {}).items()}
                self.report_error(str(issue["loc"][0]), RuleError(issue["type"], issue["msg"], params))
            return None


def read_source_rows(sheets: Sequence[Sheet], kind: ImportKind, issues: list[ImportIssue]) -> list[SourceRow]:
    source_rows = []
    for sheet, header in find_headers(sheets, COLUMNS[kind]):
        table = build_table(sheet, header, COLUMNS[kind], issues)
        table.detect_decimal_mark([table.indexes.get(key) for key in DECIMAL_KEYS])
        parsers = {key: _select_parser(table, key) for key in table.indexes}
        required_keys = [column.key for column in COLUMNS[kind] if column.is_required]
        source_rows += [
            _read_row(table, row, parsers, required_keys) for row in table.iterate_rows() if _is_data_row(row)
        ]
    validate_row_count(len(source_rows), MAX_DATA_ROWS)
    if not source_rows:
        raise RuleError("import_empty", "file has no rows below its header")
    return source_rows


def _is_data_row(row: Row) -> bool:
    """Return False for a total row, a merged section title and a note such as `Prepared by: …`."""
    values = [cell for index, cell in enumerate(row.cells) if cell is not None and index not in row.merged_indexes]
    if not values or normalize_label(values[0]) in TOTAL_LABELS:
        return False
    is_note = len(values) == 1 and (row.cells.count(values[0]) > 1 or any(mark in str(values[0]) for mark in ":："))
    return not is_note


def _read_row(
    table: Table, row: Row, parsers: dict[str, Callable[[CellValue], object]], required_keys: list[str]
) -> SourceRow:
    issue_count = len(table.issues)
    for key in required_keys:
        if row.get_cell(table.indexes[key]) is None:
            table.report_error(row, table.indexes[key], RuleError("missing", "The cell is empty"))
    table.reject_merged_quantity(row, table.indexes.get("opening_qty"))
    values = {
        key: value
        for key, index in table.indexes.items()
        if row.get_cell(index) is not None and (value := table.read_cell(row, index, parsers[key])) is not None
    }
    return SourceRow(table, row, values, is_valid=len(table.issues) == issue_count)


def _select_parser(table: Table, key: str) -> Callable[[CellValue], object]:
    if key in DECIMAL_KEYS:
        return table.parse_decimal
    parsers: dict[str, Callable[[CellValue], object]] = {
        "code": parse_code,
        "phone": parse_code,
        "kind": _parse_material_kind,
        "unit": lambda value: UNITS.get(str(value), parse_text(value)),
        "currency": lambda value: CURRENCIES.get(str(value).upper(), parse_text(value)),
        "payment_terms_days": table.parse_integer,
    }
    return parsers.get(key, parse_text)


def _parse_material_kind(value: CellValue) -> MaterialKind:
    if kind := MATERIAL_KINDS.get(normalize_label(value)):
        return kind
    text = parse_text(value)
    raise RuleError("import_unknown_kind", f"{text!r} is not fabric (面料) or trim (辅料)", {"value": text})
