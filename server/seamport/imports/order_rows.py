"""Reads the rows of a customer's order, and checks the totals that the file states."""

from collections import Counter
from dataclasses import dataclass, field

from seamport.core.errors import RuleError
from seamport.imports.headers import normalize_label
from seamport.imports.order_layout import OrderLayout
from seamport.imports.schemas import ImportedLine, ImportedOrder, ImportIssue
from seamport.imports.sheets import Row
from seamport.imports.tables import TOTAL_LABELS
from seamport.imports.values import parse_code, parse_text


@dataclass
class OrderSheetReader:
    layout: OrderLayout
    warnings: list[ImportIssue]
    _orders: dict[tuple[str, str], ImportedOrder] = field(default_factory=dict)
    _row_numbers_by_line: dict[tuple[str, ...], int] = field(default_factory=dict)
    # A blank style, PO number or colour continues the row above, as a merged cell does when it is saved as CSV.
    _labels: dict[str, str] = field(default_factory=dict)
    # Pieces by column index: since the last total row, and in the whole sheet.
    _section_sums: Counter[int] = field(default_factory=Counter)
    _sheet_sums: Counter[int] = field(default_factory=Counter)

    def read_orders(self) -> list[ImportedOrder]:
        self._labels = {"style": self.layout.style_no, "po_no": self.layout.customer_po_no, "colour": ""}
        for row in self.layout.table.iterate_rows():
            if self._is_total_row(row):
                self._check_total_row(row)
            elif self._has_quantities(row):
                self._read_row(row)
            elif self._is_section_row(row):
                self._update_labels(row, ("style", "po_no"))
        return list(self._orders.values())

    def _has_quantities(self, row: Row) -> bool:
        """A note that is merged across the quantity columns is not a quantity."""
        is_merged_note = len({cell for cell in row.cells if cell is not None}) == 1 and row.merged_indexes
        return not is_merged_note and any(row.get_cell(index) is not None for index in self.layout.qty_indexes)

    def _is_section_row(self, row: Row) -> bool:
        """A row without quantities still names the style of the rows below it, unless it is a note."""
        style = row.get_cell(self.layout.table.indexes.get("style"))
        return style is not None and not any(mark in str(style) for mark in ":：")

    def _is_total_row(self, row: Row) -> bool:
        labels = [normalize_label(cell) for cell in row.cells[: self.layout.qty_indexes[0]] if isinstance(cell, str)]
        return any(label in TOTAL_LABELS or label.endswith(("total", "合计", "小计", "总计")) for label in labels)

    def _update_labels(self, row: Row, keys: tuple[str, ...]) -> None:
        table = self.layout.table
        for key in keys:
            label = table.read_cell(row, table.indexes.get(key), parse_text if key == "colour" else parse_code)
            if label and label != self._labels[key]:
                self._labels[key] = label
                if key == "style":
                    self._labels["colour"] = ""

    def _read_row(self, row: Row) -> None:
        table, layout = self.layout.table, self.layout
        has_colour = row.get_cell(table.indexes["colour"]) is not None
        self._update_labels(row, ("style", "po_no", "colour"))
        size = table.read_cell(row, None if layout.sizes_by_index else table.indexes["size"], parse_code)
        # With sizes as columns, a row without a colour is more likely an unlabelled total than a continuation.
        if not self._labels["colour"] or (layout.sizes_by_index and not has_colour) or size == "":
            table.report_error(
                row, table.indexes["size" if size == "" else "colour"], RuleError("missing", "The cell is empty")
            )
            return
        unit_price = table.read_cell(row, table.indexes.get("price"), table.parse_decimal)
        row_qty = 0
        for index in layout.qty_indexes:
            table.reject_merged_quantity(row, index)
            if qty := table.read_cell(row, index, table.parse_integer):
                line_size = layout.sizes_by_index.get(index, size or "")
                self._add_line(
                    row,
                    index,
                    ImportedLine(colour=self._labels["colour"], size=line_size, qty=qty, unit_price=unit_price),
                )
                self._section_sums[index] += qty
                self._sheet_sums[index] += qty
                row_qty += qty
        self._check_total(row, layout.total_index, row_qty)

    def _add_line(self, row: Row, index: int, line: ImportedLine) -> None:
        style_no, po_no = self._labels["style"], self._labels["po_no"]
        line_key = (po_no, style_no.lower(), line.colour.lower(), line.size.lower())
        if row_number := self._row_numbers_by_line.get(line_key):
            error = RuleError(
                "import_duplicate_line", f"Row {row_number} has this colour and size", {"row": row_number}
            )
            self.layout.table.report_error(row, index, error)
        self._row_numbers_by_line[line_key] = row.number
        order = ImportedOrder(style_no=style_no or None, customer_po_no=po_no, lines=[])
        self._orders.setdefault((po_no, style_no.lower()), order).lines.append(line)

    def _check_total_row(self, row: Row) -> None:
        """A total row may close a section or the whole sheet."""
        for index in self.layout.qty_indexes:
            self._check_total(row, index, self._section_sums[index], self._sheet_sums[index])
        self._check_total(row, self.layout.total_index, self._section_sums.total(), self._sheet_sums.total())
        self._section_sums.clear()

    def _check_total(self, row: Row, index: int | None, *accepted_sums: int) -> None:
        table = self.layout.table
        if index is None or index in row.merged_indexes:
            return
        stated_qty = table.read_cell(row, index, table.parse_integer)
        if stated_qty is not None and stated_qty not in accepted_sums:
            actual_qty = min(accepted_sums, key=lambda qty: abs(qty - stated_qty))
            params = {"statedQty": stated_qty, "actualQty": actual_qty}
            error = RuleError(
                "import_total_mismatch", f"States {stated_qty}, but the cells sum to {actual_qty}", params
            )
            self.warnings.append(table.build_issue(row, index, error))
