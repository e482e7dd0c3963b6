"""Recognises the two layouts of a customer's order: sizes as columns, or one row per colour and size."""

import re
import unicodedata
from collections.abc import Collection
from dataclasses import dataclass
from itertools import zip_longest

from seamport.core.errors import RuleError
from seamport.imports.headers import Column, build_missing_column_error, match_columns
from seamport.imports.schemas import ImportIssue
from seamport.imports.sheets import CellValue, Row, Sheet
from seamport.imports.tables import Table, build_table
from seamport.imports.values import format_cell, is_date, parse_code

STYLE = Column(
    "style", ("Style no", "款号", "Style", "Style number", "Style code", "Article", "Art no", "货号", "款式")
)
PO_NUMBER = Column(
    "po_no", ("PO no", "客户 PO 号", "PO", "PO number", "Customer PO", "Customer PO no", "Order no", "订单号")
)
COLOUR = Column(
    "colour", ("Colour", "颜色", "Color", "Colourway", "Colorway", "Colour name", "Color name", "色名"), True
)
SIZE = Column("size", ("Size", "尺码", "Sizes", "码数", "尺寸"))
QTY = Column("qty", ("Quantity", "数量", "Qty", "Pieces", "Pcs", "Order qty", "件数", "订单数量"))
TOTAL = Column("total", ("Total", "合计", "Total qty", "Total pcs", "Total quantity", "TTL", "总计", "总数", "小计"))
PRICE = Column("price", ("Unit price", "单价", "Price", "FOB", "FOB price", "价格"))
ORDER_COLUMNS = (STYLE, PO_NUMBER, COLOUR, SIZE, QTY, TOTAL, PRICE)

_LETTER_SIZE = r"(\d?x*[sl]|m|\dx)"
_NUMBER_SIZE = r"([wl] ?)?\d{1,3}(\.5)? ?(cm|[a-dlmrstwy]|yrs?|mths?|岁|码)?"
_SINGLE_SIZE = rf"({_LETTER_SIZE}|{_NUMBER_SIZE})"
SIZE_PATTERN = re.compile(rf"{_SINGLE_SIZE}( ?[-/x(] ?{_SINGLE_SIZE}\)?)*|one ?size|free( size)?|os|f|nb|均码")


@dataclass(frozen=True)
class OrderLayout:
    table: Table
    # The size of each quantity column. Empty when a size column names the size of each row.
    sizes_by_index: dict[int, str]
    total_index: int | None
    # From a title row such as `Style no: P2701`, for a table without these columns.
    style_no: str
    customer_po_no: str

    @property
    def qty_indexes(self) -> list[int]:
        return list(self.sizes_by_index) or [self.table.indexes["qty"]]


def find_order_layout(
    sheet: Sheet, header: Row, known_sizes: Collection[str], issues: list[ImportIssue]
) -> OrderLayout:
    """`known_sizes` are the company's own sizes in lower case, which need not look like sizes."""
    title_rows = [row for row in sheet.rows if row.number < header.number]
    table = build_table(sheet, _join_two_row_header(sheet, header, known_sizes), ORDER_COLUMNS, issues)
    if "size" in table.indexes and "qty" in table.indexes:
        sizes_by_index, total_index = {}, None
    else:
        sizes_by_index = _find_size_columns(table, known_sizes)
        total_index = table.indexes.get("total", table.indexes.get("qty"))
    style_no, customer_po_no = _find_title_value(title_rows, STYLE), _find_title_value(title_rows, PO_NUMBER)
    layout = OrderLayout(table, sizes_by_index, total_index, style_no, customer_po_no)
    table.detect_decimal_mark([table.indexes.get("price"), total_index, *layout.qty_indexes])
    return layout


def _is_size(value: CellValue, known_sizes: Collection[str]) -> bool:
    text = unicodedata.normalize("NFKC", format_cell(value)).lower().strip("* ")
    return text in known_sizes or SIZE_PATTERN.fullmatch(text) is not None or is_date(value)


def _join_two_row_header(sheet: Sheet, header: Row, known_sizes: Collection[str]) -> Row:
    """Join a header whose `Size` cell spans a second row of sizes."""
    next_row = next((row for row in sheet.rows if row.number > header.number), None)
    colour_indexes = match_columns(header, ORDER_COLUMNS).get("colour")
    if next_row is None or colour_indexes is None:
        return header
    has_no_colour = next_row.get_cell(colour_indexes[0]) in (None, header.get_cell(colour_indexes[0]))
    if not (has_no_colour and any(_is_size(cell, known_sizes) for cell in next_row.cells if cell is not None)):
        return header
    cells = [upper if lower is None else lower for upper, lower in zip_longest(header.cells, next_row.cells)]
    return Row(next_row.number, cells)


def _find_size_columns(table: Table, known_sizes: Collection[str]) -> dict[int, str]:
    header = table.header
    free_indexes = [
        index for index, cell in enumerate(header.cells) if cell is not None and index not in table.indexes.values()
    ]
    size_indexes = [index for index in free_indexes if _is_size(header.cells[index], known_sizes)]
    if not size_indexes:
        raise build_missing_column_error(QTY if "size" in table.indexes else SIZE)
    for index in free_indexes:
        if size_indexes[0] < index < size_indexes[-1] and index not in size_indexes:
            text = format_cell(header.cells[index])
            error = RuleError("import_unknown_size", f"{text!r} is among the sizes but is not one", {"value": text})
            table.report_error(header, index, error)
    return {index: (table.read_cell(header, index, parse_code) or "").strip("* ") for index in size_indexes}


def _find_title_value(title_rows: list[Row], column: Column) -> str:
    """Return the value after a label of `column`, in the same cell or the next one."""
    for row in title_rows:
        texts = [format_cell(cell) for index, cell in enumerate(row.cells) if cell and index not in row.merged_indexes]
        for text, next_text in zip_longest(texts, texts[1:], fillvalue=""):
            label, _, value = text.replace("：", ":").partition(":")
            if column.matches_header(label):
                return value.strip() or next_text
    return ""
