"""Writes .xlsx files. Numbers and dates are typed cells, and text is never evaluated as a formula."""

import io
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

from fastapi import Response
from xlsxwriter import Workbook

from seamport.core.actor import Language

SheetValue = str | int | Decimal | date | None

MIN_COLUMN_WIDTH = 14
MAX_COLUMN_WIDTH = 44
WIDTH_SAMPLE_ROWS = 200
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


def write_workbook(columns: Sequence[SheetColumn], rows: Sequence[Sequence[SheetValue]], language: Language) -> bytes:
    output = io.BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet()
        header_style = workbook.add_format(HEADER_STYLE)
        styles = [workbook.add_format({"num_format": column.format.value}) for column in columns]
        for index, column in enumerate(columns):
            header = column.chinese if language is Language.ZH else column.english
            width = _estimate_width([header, *(row[index] for row in rows[:WIDTH_SAMPLE_ROWS])])
            sheet.set_column(index, index, width, styles[index])
            sheet.write_string(0, index, header, header_style)
        for row_index, row in enumerate(rows, start=1):
            for index, value in enumerate(row):
                if isinstance(value, str):
                    sheet.write_string(row_index, index, value, styles[index])
                elif value is not None:
                    sheet.write(row_index, index, value, styles[index])
        sheet.freeze_panes(1, 1)
    return output.getvalue()


def _estimate_width(values: Sequence[SheetValue]) -> int:
    # A Chinese character is two columns wide, and two bytes long in GB 18030.
    widest = max(len(str(value).encode("gb18030")) for value in values)
    return min(max(widest + 3, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)
