"""Reads the cell values of an .xlsx workbook.

openpyxl's reader takes over twice as long, which a large import cannot afford.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from urllib.parse import urljoin
from xml.etree.ElementTree import Element, iterparse
from zipfile import ZipFile

from defusedxml import ElementTree as SafeElementTree
from openpyxl.styles.numbers import BUILTIN_FORMATS, is_date_format, is_timedelta_format
from openpyxl.utils.cell import column_index_from_string
from openpyxl.utils.datetime import CALENDAR_MAC_1904, CALENDAR_WINDOWS_1900, from_excel, from_ISO8601

from seamport.imports.sheets import (
    MAX_COLUMNS,
    CellValue,
    Row,
    Sheet,
    collect_rows,
    convert_number,
    convert_text,
    fill_merged_cells,
)
from seamport.imports.xlsx_archive import find_merged_ranges, validate_workbook_size

MAIN = "{http://schemas.openxmlformats.org/spreadsheetml/2006/main}"
CELL_TAG, VALUE_TAG, INLINE_STRING_TAG, TEXT_TAG, RUN_TAG = (MAIN + name for name in ("c", "v", "is", "t", "r"))
RELATIONSHIP_ID = "{http://schemas.openxmlformats.org/officeDocument/2006/relationships}id"


@dataclass(frozen=True)
class NumberFormat:
    code: str
    is_date: bool


GENERAL_FORMAT = NumberFormat("General", is_date=False)


@dataclass(frozen=True)
class WorkbookTables:
    """The workbook-level data that cells refer to."""

    shared_strings: list[str | None]
    # By the value of a cell's style attribute.
    number_formats: dict[str, NumberFormat]
    epoch: datetime


def read_xlsx_sheets(archive: ZipFile) -> list[Sheet]:
    validate_workbook_size(archive)
    [workbook_path] = _find_related_paths(archive, "", "officeDocument").values()
    workbook = _parse_part(archive, workbook_path)
    tables = WorkbookTables(
        _read_shared_strings(archive, workbook_path), _read_number_formats(archive, workbook_path), _get_epoch(workbook)
    )
    sheet_paths = _find_related_paths(archive, workbook_path, "worksheet")
    sheets = []
    for sheet in workbook.iter(f"{MAIN}sheet"):
        # Chart and macro sheets have no worksheet part.
        path = sheet_paths.get(sheet.get(RELATIONSHIP_ID, ""))
        if path and sheet.get("state", "visible") == "visible":
            rows = collect_rows(_read_rows(archive, path, tables))
            fill_merged_cells(rows, find_merged_ranges(archive, path))
            sheets.append(Sheet(sheet.attrib["name"], rows))
    return sheets


def _parse_part(archive: ZipFile, path: str) -> Element:
    root: Element = SafeElementTree.fromstring(archive.read(path))
    return root


def _iterate_elements(archive: ZipFile, path: str, tag: str) -> Iterator[Element]:
    """Yield the `tag` elements of a large part, freeing each one after use."""
    with archive.open(path) as file:
        # Entities are declared before the root element, so the slower safe parser can stop there.
        next(SafeElementTree.iterparse(file, events=["start"]))
        file.seek(0)
        for _, element in iterparse(file):
            if element.tag == tag:
                yield element
                element.clear()


def _find_related_paths(archive: ZipFile, source_path: str, relationship_type: str) -> dict[str, str]:
    """Return the paths of the parts of `relationship_type` that `source_path` refers to, by relationship id."""
    directory, separator, name = source_path.rpartition("/")
    return {
        relationship.attrib["Id"]: urljoin(source_path, relationship.attrib["Target"]).lstrip("/")
        for relationship in _parse_part(archive, f"{directory}{separator}_rels/{name}.rels")
        if relationship.attrib["Type"].endswith(f"/{relationship_type}")
    }


def _get_epoch(workbook: Element) -> datetime:
    uses_1904 = any(properties.get("date1904") in ("1", "true") for properties in workbook.iter(f"{MAIN}workbookPr"))
    epoch: datetime = CALENDAR_MAC_1904 if uses_1904 else CALENDAR_WINDOWS_1900
    return epoch


def _read_shared_strings(archive: ZipFile, workbook_path: str) -> list[str | None]:
    paths = _find_related_paths(archive, workbook_path, "sharedStrings").values()
    return [_read_string(item) for path in paths for item in _iterate_elements(archive, path, f"{MAIN}si")]


def _read_string(item: Element) -> str | None:
    """Join the text of `item` and of its formatted runs, without the phonetic guide."""
    text = "".join(part.findtext(TEXT_TAG, "") for part in (item, *item.findall(RUN_TAG)))
    # The format escapes a carriage return, and an underscore that would start such an escape.
    return convert_text("_".join(part.replace("_x000D_", "\r") for part in text.split("_x005F_")))


def _read_number_formats(archive: ZipFile, workbook_path: str) -> dict[str, NumberFormat]:
    number_formats = {}
    for path in _find_related_paths(archive, workbook_path, "styles").values():
        styles = _parse_part(archive, path)
        codes = BUILTIN_FORMATS | {
            int(custom.attrib["numFmtId"]): custom.attrib["formatCode"]
            for custom in styles.iterfind(f"{MAIN}numFmts/{MAIN}numFmt")
        }
        for index, style in enumerate(styles.iterfind(f"{MAIN}cellXfs/{MAIN}xf")):
            code = codes.get(int(style.get("numFmtId", 0)), GENERAL_FORMAT.code)
            number_formats[str(index)] = NumberFormat(code, is_date_format(code))
    return number_formats


def _read_rows(archive: ZipFile, path: str, tables: WorkbookTables) -> Iterator[Row]:
    """A row or cell without a reference attribute follows the previous one."""
    row_number = 0
    for row in _iterate_elements(archive, path, f"{MAIN}row"):
        row_number = int(row.get("r", row_number + 1))
        cells: list[CellValue] = []
        column_number = 0
        for cell in row.findall(CELL_TAG):
            column_letters = cell.get("r", "").rstrip("0123456789")
            column_number = column_index_from_string(column_letters) if column_letters else column_number + 1
            if column_number <= MAX_COLUMNS:
                cells += [None] * (column_number - len(cells))
                cells[column_number - 1] = _read_cell(cell, tables)
        yield Row(row_number, cells)


def _read_cell(cell: Element, tables: WorkbookTables) -> CellValue:
    """Return the stored value of `cell`, which for a formula is its last result."""
    if (inline_string := cell.find(INLINE_STRING_TAG)) is not None:
        return _read_string(inline_string)
    if not (text := cell.findtext(VALUE_TAG)):
        return None
    match cell.get("t", "n"):
        case "n":
            number_format = tables.number_formats.get(cell.get("s", "0"), GENERAL_FORMAT)
            return _read_number(float(text), number_format, tables.epoch)
        case "s":
            return tables.shared_strings[int(text)]
        case "b":
            return str(text == "1")
        case "d":
            instant: datetime = from_ISO8601(text)
            return instant
        case _:
            return convert_text(text)


def _read_number(value: float, number_format: NumberFormat, epoch: datetime) -> CellValue:
    if not number_format.is_date:
        return convert_number(value, number_format.code)
    try:
        instant: datetime = from_excel(value, epoch, timedelta=is_timedelta_format(number_format.code))
    except OverflowError:
        return "#VALUE!"
    return instant
