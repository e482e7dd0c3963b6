"""The ways in which programs store a cell in an .xlsx file."""

import io
from datetime import datetime, time, timedelta
from decimal import Decimal
from zipfile import ZipFile

import pytest
from xlsxwriter import Workbook

from seamport.core.errors import RuleError
from seamport.imports.reader import read_sheets

NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
SHEET_PATH = "xl/worksheets/sheet1.xml"
STRINGS_PATH = "xl/sharedStrings.xml"
DATE = datetime.fromisoformat("2027-03-04")


def build_workbook(value="text", number_format="General", **options):
    output = io.BytesIO()
    with Workbook(output, options) as workbook:
        workbook.add_worksheet().write("A1", value, workbook.add_format({"num_format": number_format}))
    return output.getvalue()


def replace_part(content, path, xml):
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w") as target:
        for name in source.namelist():
            target.writestr(name, xml if name == path else source.read(name))
    return output.getvalue()


def read_rows(content):
    [sheet] = read_sheets(content)
    return {row.number: row.cells for row in sheet.rows}


def read_row_xml(row_xml):
    xml = f'<worksheet xmlns="{NAMESPACE}"><sheetData>{row_xml}</sheetData></worksheet>'
    return read_rows(replace_part(build_workbook(), SHEET_PATH, xml))


@pytest.mark.parametrize(
    ("value", "number_format", "expected_value"),
    [
        ("全棉 <twill>", "General", "全棉 <twill>"),
        ("Line 1\r\nLine 2", "General", "Line 1\r\nLine 2"),
        ("A_x000D_B", "General", "A_x000D_B"),
        (0.1 + 0.2, "General", Decimal("0.3")),
        (1200.5, '#,##0.00 "days"', Decimal("1200.5")),
        (True, "General", "True"),
        (DATE, "d-mmm", DATE),
        (DATE, 'm"月"d"日"', DATE),
        (time(8, 30), "h:mm", time(8, 30)),
        (timedelta(hours=30), "[h]:mm", timedelta(hours=30)),
        (6901234567890, "yyyy-mm-dd", "#VALUE!"),
    ],
)
def test_written_value_is_read_back(value, number_format, expected_value):
    assert read_rows(build_workbook(value, number_format)) == {1: [expected_value]}


def test_date_of_a_1904_workbook_is_read_back():
    assert read_rows(build_workbook(DATE, "yyyy-mm-dd", date_1904=True)) == {1: [DATE]}


@pytest.mark.parametrize(
    ("cell_xml", "expected_value"),
    [
        ('<c t="inlineStr"><is><t>Zip</t></is></c>', "Zip"),
        ('<c t="inlineStr"><is><r><t>Cotton </t></r><r><rPr><b/></rPr><t>twill</t></r></is></c>', "Cotton twill"),
        ('<c t="inlineStr"><is><t>藏青</t><rPh sb="0" eb="2"><t>zangqing</t></rPh></is></c>', "藏青"),
        ("<c><f>2*6</f><v>12</v></c>", Decimal(12)),
        ('<c t="str"><f>"M"&amp;1</f><v>M1</v></c>', "M1"),
        ('<c t="e"><f>1/0</f><v>#DIV/0!</v></c>', "#DIV/0!"),
        ('<c t="d"><v>2027-03-04T00:00:00</v></c>', DATE),
        ("<c><v>1e999</v></c>", "#NUM!"),
    ],
    ids=["inline", "rich_text", "phonetic_guide", "formula", "text_formula", "error", "iso_date", "infinity"],
)
def test_cell_type_is_read(cell_xml, expected_value):
    assert read_row_xml(f"<row>{cell_xml}</row>") == {1: [expected_value]}


def test_omitted_rows_and_cells_keep_their_positions():
    assert read_row_xml('<row r="1000000"><c r="C1000000"><v>1</v></c></row>') == {1_000_000: [None, None, 1]}


def test_row_or_cell_without_a_reference_follows_the_previous_one():
    row_xml = '<row r="3"><c r="B3"><v>1</v></c><c><v>2</v></c></row><row><c><v>3</v></c></row>'
    assert read_row_xml(row_xml) == {3: [None, 1, 2], 4: [3]}


def test_cell_beyond_the_column_limit_is_ignored():
    [cells] = read_row_xml('<row><c><v>1</v></c><c r="XFD1"><v>2</v></c></row>').values()
    assert [cell for cell in cells if cell is not None] == [1]


def test_chart_sheet_is_ignored():
    output = io.BytesIO()
    with Workbook(output) as workbook:
        chart = workbook.add_chart({"type": "bar"})
        chart.add_series({"values": "=Stock!A1:A1"})
        workbook.add_chartsheet().set_chart(chart)
        workbook.add_worksheet("Stock").write("A1", 1)
    assert [sheet.name for sheet in read_sheets(output.getvalue())] == ["Stock"]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_entity_declaration_is_refused(encoding):
    xml = f'<!DOCTYPE sst [<!ENTITY name "Zip">]><sst xmlns="{NAMESPACE}"><si><t>&name;</t></si></sst>'
    with pytest.raises(RuleError, match="not a readable"):
        read_sheets(replace_part(build_workbook(), STRINGS_PATH, xml.encode(encoding)))
