"""Writes .xlsx files. Numbers and dates are typed cells, and text is never evaluated as a formula."""

import io
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from itertools import chain, islice

from fastapi import Response
from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from seamport.core.actor import Language

SheetValue = str | int | Decimal | date | None

MIN_COLUMN_WIDTH = 14
MAX_COLUMN_WIDTH = 44
WIDTH_SAMPLE_ROWS = 200
RICH_TEXT_TAG = "<r>"
HEADER_STYLE = {"bold": True, "bg_color": "#FFF6CC", "bottom": 1}


class CellFormat(StrEnum):
    TEXT = "@"
    INTEGER = "#,##0"
    NUMBER = "General"
    AMOUNT = "#,##0.00"
    DATE = "yyyy-mm-dd"


@dataclass(frozen=True)
class SheetColumn:
    english: str
    chinese: str
    format: CellFormat = CellFormat.TEXT


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def write_workbook(columns: Sequence[SheetColumn], rows: Iterable[Sequence[SheetValue]], language: Language) -> bytes:
    """Return a workbook of one sheet. Every cell stays in memory until the end, so the caller limits `rows`.

    XlsxWriter's `constant_memory` mode would avoid that, but it writes inline strings, which iOS previews as blank.
    """
    remaining_rows = iter(rows)
    first_rows = list(islice(remaining_rows, WIDTH_SAMPLE_ROWS))
    output = io.BytesIO()
    with Workbook(output) as workbook:
        sheet = workbook.add_worksheet()
        header_style = workbook.add_format(HEADER_STYLE)
        styles = [workbook.add_format({"num_format": column.format.value}) for column in columns]
        for index, column in enumerate(columns):
            header = column.chinese if language is Language.ZH else column.english
            sheet.set_column(
                index, index, _estimate_width([header, *(row[index] for row in first_rows)]), styles[index]
            )
            sheet.write_string(0, index, header, header_style)
        for row_index, row in enumerate(chain(first_rows, remaining_rows), start=1):
            _write_row(sheet, row_index, row, styles)
        sheet.freeze_panes(1, 1)
    return output.getvalue()


def _write_row(sheet: Worksheet, row_index: int, row: Sequence[SheetValue], styles: Sequence[Format]) -> None:
    for index, (value, style) in enumerate(zip(row, styles, strict=True)):
        if value is None:
            continue
        if isinstance(value, date):
            sheet.write_datetime(row_index, index, value, style)
        elif not isinstance(value, str):
            sheet.write_number(row_index, index, value, style)
        elif value.startswith(RICH_TEXT_TAG):
            # write_string stores such text as unescaped XML. Rich text is escaped, and needs at least two fragments.
            sheet.write_rich_string(row_index, index, value[0], style, value[1:], style)
        else:
            sheet.write_string(row_index, index, value, style)


def _estimate_width(values: Sequence[SheetValue]) -> int:
    # A Chinese character is two columns wide, and two bytes long in GB 18030.
    widest = max(len(str(value).encode("gb18030")) for value in values)
    return min(max(widest + 3, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)
