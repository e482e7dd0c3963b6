"""Reads the visible sheets of an .xlsx, .xls or .csv file. The content decides the format, not the file name."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from datetime import date, time, timedelta
from decimal import Decimal
from itertools import islice
from math import inf
from zipfile import ZipFile

import xlrd
from charset_normalizer import from_bytes
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import range_boundaries

from seamport.core.errors import ApiError, RuleError, TooLargeError
from seamport.imports.sheets import (
    MAX_SHEET_ROWS,
    CellValue,
    MergedRange,
    Sheet,
    collect_rows,
    fill_merged_cells,
    validate_row_count,
)

MAX_UNZIPPED_MEGABYTES = 100
MAX_CELLS = 1_000_000
ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCODINGS = ["utf_8", "gb18030", "utf_16"]
DELIMITERS = ",;\t"
DELIMITER_SAMPLE_ROWS = 50
# Excel stores 15 significant digits; the rest of a float is noise.
SIGNIFICANT_DIGITS = 15
MERGED_RANGE_PATTERN = re.compile(rb'mergeCell ref="([A-Z]+\d+:[A-Z]+\d+)"')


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


def _convert_value(value: object, number_format: str | None = None) -> CellValue:
    if isinstance(value, date | time | timedelta) or value is None:
        return value
    if isinstance(value, bool) or not isinstance(value, int | float):
        return unicodedata.normalize("NFC", str(value)).replace("\N{NO-BREAK SPACE}", " ").strip() or None
    number = Decimal(f"{value:.{SIGNIFICANT_DIGITS}g}")
    # A format such as 00000 displays a code with its leading zeros.
    if number_format and re.fullmatch("00+", number_format) and number == int(number):
        return f"{int(number):0{len(number_format)}d}"
    return number


def _read_xlsx(content: bytes) -> list[Sheet]:
    _validate_xlsx_size(ZipFile(io.BytesIO(content)))
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    reader.read()
    paths = {sheet.name: relationship.target for sheet, relationship in reader.parser.find_sheets()}
    sheets = []
    for worksheet in reader.wb.worksheets:
        if worksheet.sheet_state != "visible":
            continue
        # Some programs record a wrong size, which would truncate the rows.
        worksheet.reset_dimensions()
        rows = collect_rows([_convert_value(cell.value, cell.number_format) for cell in row] for row in worksheet.rows)
        fill_merged_cells(rows, _find_merged_ranges(reader.archive.read(paths[worksheet.title])))
        sheets.append(Sheet(worksheet.title, rows))
    return sheets


def _validate_xlsx_size(archive: ZipFile) -> None:
    """Refuse an oversized workbook from its raw XML, before the much slower parsing starts."""
    if sum(member.file_size for member in archive.infolist()) > MAX_UNZIPPED_MEGABYTES * 1024 * 1024:
        raise TooLargeError(
            "import_workbook_too_large",
            f"The workbook exceeds {MAX_UNZIPPED_MEGABYTES} MB when unzipped",
            {"maxMegabytes": MAX_UNZIPPED_MEGABYTES},
        )
    for name in archive.namelist():
        if name.startswith("xl/worksheets/"):
            xml = archive.read(name)
            # Rows that only carry formatting have no value element.
            validate_row_count(sum(b"v>" in row or b"is>" in row for row in xml.split(b"row>")), MAX_SHEET_ROWS)
            if xml.count(b"<c ") > MAX_CELLS:
                raise TooLargeError("import_too_many_cells", f"A sheet exceeds {MAX_CELLS} cells", {"limit": MAX_CELLS})


def _find_merged_ranges(sheet_xml: bytes) -> Iterator[MergedRange]:
    # openpyxl's streaming mode does not report merged cells.
    for reference in MERGED_RANGE_PATTERN.findall(sheet_xml):
        first_column, first_row, last_column, last_row = range_boundaries(reference.decode())
        yield MergedRange(first_row, last_row, first_column - 1, last_column - 1)


def _read_xls(content: bytes) -> list[Sheet]:
    book = xlrd.open_workbook(file_contents=content, formatting_info=True, logfile=io.StringIO())
    sheets = []
    for worksheet in book.sheets():
        if worksheet.visibility == 0:
            rows = collect_rows([_convert_xls_cell(book, cell) for cell in row] for row in worksheet.get_rows())
            ranges = (
                MergedRange(top + 1, bottom, left, right - 1) for top, bottom, left, right in worksheet.merged_cells
            )
            fill_merged_cells(rows, ranges)
            sheets.append(Sheet(worksheet.name, rows))
    return sheets


def _convert_xls_cell(book: xlrd.Book, cell: xlrd.sheet.Cell) -> CellValue:
    if cell.ctype == xlrd.XL_CELL_DATE:
        return _convert_value(xlrd.xldate_as_datetime(cell.value, book.datemode))
    if cell.ctype == xlrd.XL_CELL_ERROR:
        return _convert_value(xlrd.error_text_from_code[cell.value])
    cell_format = book.format_map.get(book.xf_list[cell.xf_index].format_key)
    return _convert_value(cell.value, cell_format and cell_format.format_str)


def _read_csv(content: bytes) -> Sheet:
    # The first encoding that decodes wins. The library's own ranking reads accented UTF-8 as Chinese.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=inf)
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None:
        raise RuleError("import_unknown_encoding", "file is not an .xlsx or .xls workbook, or text in UTF-8 or GBK")
    text = str(match)
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate))
    records = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    rows = collect_rows([_convert_value(value) for value in record] for record in records)
    return Sheet(None, rows, may_use_decimal_comma=delimiter == ";")


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Return how many of the first rows `delimiter` splits, and into how many fields."""
    records = islice(csv.reader(io.StringIO(text, newline=""), delimiter=delimiter), DELIMITER_SAMPLE_ROWS)
    field_counts = [len(record) for record in records if len(record) > 1]
    return len(field_counts), sum(field_counts)
