"""Reads the visible sheets of an .xlsx, .xls or .csv file. The content decides the format, not the file name."""

import csv
import io
import re
import unicodedata
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from functools import partial
from itertools import islice
from math import inf
from zipfile import ZipFile

import xlrd
from charset_normalizer import from_bytes
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.reader.excel import ExcelReader

from seamport.core.errors import ApiError, RuleError
from seamport.imports.sheets import (
    CellValue,
    MergedRange,
    Sheet,
    collect_rows,
    fill_merged_cells,
)
from seamport.imports.xlsx_archive import find_merged_ranges, validate_workbook_size

ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCODINGS = ["utf_8", "gb18030", "utf_16"]
DELIMITERS = ",;\t"
DELIMITER_SAMPLE_ROWS = 50
# Excel stores 15 significant digits; the rest of a float is noise.
SIGNIFICANT_DIGITS = 15
ZERO_PADDED_FORMAT_PATTERN = re.compile("00+")


def read_sheets(content: bytes) -> list[Sheet]:
    try:
        if content.startswith(ZIP_SIGNATURE):
            return _read_xlsx(content)
        return _read_xls(content) if content.startswith(XLS_SIGNATURE) else [_read_csv(content)]
    except ApiError:
        raise
    except Exception as error:
        # The parsers raise many unrelated exception types for a damaged or encrypted file.
        raise RuleError(
            "import_unreadable", "file is not a readable .xlsx, .xls or .csv file; it may be damaged or encrypted"
        ) from error


def _convert_text(text: str) -> str | None:
    return unicodedata.normalize("NFC", text).replace("\N{NO-BREAK SPACE}", " ").strip() or None


def _convert_number(value: float, number_format: str) -> Decimal | str:
    number = Decimal(f"{value:.{SIGNIFICANT_DIGITS}g}")
    if not number.is_finite():
        return "#NUM!"
    # A format such as 00000 displays a code with its leading zeros.
    if ZERO_PADDED_FORMAT_PATTERN.fullmatch(number_format) and number == int(number):
        return f"{int(number):0{len(number_format)}d}"
    return number


def _read_xlsx(content: bytes) -> list[Sheet]:
    validate_workbook_size(ZipFile(io.BytesIO(content)))
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    reader.read()
    paths = {sheet.name: relationship.target for sheet, relationship in reader.parser.find_sheets()}
    sheets = []
    for worksheet in reader.wb.worksheets:
        if worksheet.sheet_state != "visible":
            continue
        # Some programs record a wrong size, which would truncate the rows.
        worksheet.reset_dimensions()
        rows = collect_rows(worksheet.rows, _convert_xlsx_cell)
        fill_merged_cells(rows, find_merged_ranges(reader.archive, paths[worksheet.title]))
        sheets.append(Sheet(worksheet.title, rows))
    return sheets


def _convert_xlsx_cell(cell: ReadOnlyCell) -> CellValue:
    value: str | float | date | time | timedelta | None = cell.value
    if isinstance(value, (str, bool)):
        # The format escapes the carriage return of a Windows line break, and openpyxl leaves it escaped.
        return _convert_text(str(value).replace("_x000D_\n", "\r\n"))
    return _convert_number(value, cell.number_format) if isinstance(value, (int, float)) else value


def _read_xls(content: bytes) -> list[Sheet]:
    book = xlrd.open_workbook(file_contents=content, formatting_info=True, logfile=io.StringIO())
    sheets = []
    for worksheet in book.sheets():
        if worksheet.visibility == 0:
            rows = collect_rows(worksheet.get_rows(), partial(_convert_xls_cell, book))
            ranges = (
                MergedRange(top + 1, bottom, left, right - 1) for top, bottom, left, right in worksheet.merged_cells
            )
            fill_merged_cells(rows, ranges)
            sheets.append(Sheet(worksheet.name, rows))
    return sheets


def _convert_xls_cell(book: xlrd.Book, cell: xlrd.sheet.Cell) -> CellValue:
    if cell.ctype == xlrd.XL_CELL_DATE:
        instant: datetime = xlrd.xldate_as_datetime(cell.value, book.datemode)
        return instant
    if cell.ctype == xlrd.XL_CELL_ERROR:
        return _convert_text(xlrd.error_text_from_code[cell.value])
    if isinstance(cell.value, str):
        return _convert_text(cell.value)
    cell_format = book.format_map.get(book.xf_list[cell.xf_index].format_key)
    return _convert_number(cell.value, (cell_format and cell_format.format_str) or "")


def _read_csv(content: bytes) -> Sheet:
    # The first encoding that decodes wins. The library's own ranking reads accented UTF-8 as Chinese.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=inf)
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None:
        raise RuleError("import_unknown_encoding", "file is not an .xlsx or .xls workbook, or text in UTF-8 or GBK")
    text = str(match)
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate))
    records = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    rows = collect_rows(records, _convert_text)
    return Sheet(None, rows, may_use_decimal_comma=delimiter == ";")


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Return how many of the first rows `delimiter` splits, and into how many fields."""
    records = islice(csv.reader(io.StringIO(text, newline=""), delimiter=delimiter), DELIMITER_SAMPLE_ROWS)
    field_counts = [len(record) for record in records if len(record) > 1]
    return len(field_counts), sum(field_counts)
