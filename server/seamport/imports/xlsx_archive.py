"""Scans the raw XML of an .xlsx file, which is much faster than parsing it."""

import re
from collections.abc import Iterator
from zipfile import ZipFile

from openpyxl.utils import range_boundaries

from seamport.core.body_limit import BYTES_PER_MEGABYTE
from seamport.core.errors import TooLargeError
from seamport.imports.sheets import MAX_SHEET_ROWS, MergedRange, validate_cell_count, validate_row_count

MAX_UNZIPPED_MEGABYTES = 100
CHUNK_BYTES = BYTES_PER_MEGABYTE
ROW_TAG_PATTERN = re.compile(rb"<(?:\w+:)?row[ >]")
MERGED_RANGE_PATTERN = re.compile(rb'mergeCell ref="([A-Z]+\d+:[A-Z]+\d+)"')


def validate_workbook_size(archive: ZipFile) -> None:
    if sum(member.file_size for member in archive.infolist()) > MAX_UNZIPPED_MEGABYTES * BYTES_PER_MEGABYTE:
        raise TooLargeError(
            "import_workbook_too_large",
            f"The workbook exceeds {MAX_UNZIPPED_MEGABYTES} MB when unzipped",
            {"maxMegabytes": MAX_UNZIPPED_MEGABYTES},
        )
    row_count = 0
    for path in archive.namelist():
        if not path.startswith("xl/worksheets/"):
            continue
        cell_count = 0
        for xml in _split_at_rows(archive, path):
            # Rows that only carry formatting have no value element.
            row_count += b"v>" in xml or b"is>" in xml
            cell_count += xml.count(b"<c ")
            validate_row_count(row_count, MAX_SHEET_ROWS)
            validate_cell_count(cell_count)


def find_merged_ranges(archive: ZipFile, sheet_path: str) -> Iterator[MergedRange]:
    """Yield the merged ranges of a sheet, which openpyxl's streaming mode does not report."""
    for xml in _split_at_rows(archive, sheet_path):
        for reference in MERGED_RANGE_PATTERN.findall(xml):
            first_column, first_row, last_column, last_row = range_boundaries(reference.decode())
            yield MergedRange(first_row, last_row, first_column - 1, last_column - 1)


def _split_at_rows(archive: ZipFile, sheet_path: str) -> Iterator[bytes]:
    """Yield the XML between the row tags of a sheet, without holding the whole sheet in memory."""
    remainder = b""
    with archive.open(sheet_path) as file:
        while chunk := file.read(CHUNK_BYTES):
            *complete_parts, remainder = ROW_TAG_PATTERN.split(remainder + chunk)
            yield from complete_parts
    yield remainder
