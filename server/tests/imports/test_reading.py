"""The same table, saved in the ways that people save it."""

import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from seamport.imports import sheets, xlsx_archive
from tests.imports.factories import (
    build_csv,
    build_xlsx,
    get_issues,
    import_file,
    read_sample,
    save_workbook,
    upload_file,
)
from tests.support.api import get_error

HEADER = "Code,Name,Kind,Unit,Safety stock"
HEADER_CELLS = HEADER.split(",")
ROW = "2001,全棉汗布,fabric,m,1200.5"
EXPECTED_CELLS = [["2001", "全棉汗布", "fabric", "m", "1200.5"]]
ROW_CELLS = [2001, "全棉汗布", "fabric", "m", 1200.5]

EQUIVALENT_FILES = {
    "utf8": build_csv(HEADER, ROW),
    "utf8_bom": build_csv(HEADER, ROW, encoding="utf-8-sig"),
    "utf16_tabs": build_csv(HEADER.replace(",", "\t"), ROW.replace(",", "\t"), encoding="utf-16"),
    "gbk_chinese_headers": build_csv("编码,名称,类别,单位,安全库存", "2001,全棉汗布,面料,米,1200.5", encoding="gbk"),
    "decorated_headers": build_csv("*CODE, name *,Kind (fabric or trim),单位 Unit,SAFETY_STOCK【米】", ROW),
    "semicolons_decimal_comma": build_csv(HEADER.replace(",", ";"), "2001;全棉汗布;fabric;m;1.200,5"),
    "thousands_separator": build_csv(HEADER, '2001,全棉汗布,Fabric,m,"1,200.5"'),
    "title_empty_and_total_rows": build_csv("Materials, January", "", HEADER, ",,,,", ROW, "Total,,,,1200.5"),
    "repeated_header_and_note": build_csv(HEADER, ROW, HEADER, "Prepared by: Sun Li"),
    "extra_and_reordered_columns": build_csv(
        "No.,Name,Code,Remarks,Kind,Unit,Safety stock", "1,全棉汗布,2001,ok,fabric,m,1200.5"
    ),
    "scientific_notation": build_csv(HEADER, "2001,全棉汗布,fabric,m,1.2005E+03"),
    "xlsx_numeric_code": build_xlsx(HEADER_CELLS, ROW_CELLS),
    "xlsx_merged_title": build_xlsx(["Materials"], HEADER_CELLS, ROW_CELLS, merged_ranges=["A1:E1"]),
}


def preview_cells(company, content):
    return [row["cells"] for row in import_file(company, "materials/preview", content)["rows"]]


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_equivalent_file_gives_the_same_rows(company, content):
    assert preview_cells(company, content) == EXPECTED_CELLS


def test_chinese_preview_translates_kind_and_unit(company):
    company.admin.patch("/auth/me", {"language": "zh"})
    content = build_csv(HEADER, "2001,全棉汗布,fabric,kg,5")
    assert preview_cells(company, content) == [["2001", "全棉汗布", "面料", "公斤", "5"]]


def test_xls_gives_the_same_rows_as_csv(company):
    assert preview_cells(company, read_sample("materials.xls")) == preview_cells(company, read_sample("materials.csv"))


def test_accented_utf8_is_not_read_as_chinese(company):
    assert preview_cells(company, build_csv(HEADER, "1,Geë Rüsô-Fiçfîfö,trim,pcs"))[0][1] == "Geë Rüsô-Fiçfîfö"


def test_no_break_space_becomes_a_space(company):
    assert preview_cells(company, build_csv(HEADER, "1,Cotton\u00a0twill,fabric,m"))[0][1] == "Cotton twill"


def test_number_format_keeps_leading_zeros(company):
    content = build_xlsx(HEADER_CELLS, [731, "Button", "trim", "pcs"], number_formats={"A2": "00000"})

    assert preview_cells(company, content)[0][0] == "00731"


def test_merged_cell_applies_to_every_row_it_spans(company):
    content = build_xlsx(HEADER_CELLS, ["A", "Zip", "trim", "pcs"], ["B", "Button"], merged_ranges=["C2:C3", "D2:D3"])

    assert preview_cells(company, content)[1][2:4] == ["trim", "pcs"]


def test_every_visible_sheet_with_the_header_is_read(company):
    workbook = Workbook()
    workbook.active.append(["Fill in the other sheets"])
    for title, state in (("Fabrics", "visible"), ("Old", "hidden"), ("Trims", "visible")):
        sheet = workbook.create_sheet(title)
        sheet.sheet_state = state
        sheet.append(HEADER_CELLS)
        sheet.append([title, "Item", "trim", "pcs"])

    assert [cells[0] for cells in preview_cells(company, save_workbook(workbook))] == ["Fabrics", "Trims"]


def test_missing_column_is_named_with_its_accepted_headers(company):
    response = upload_file(company, "materials", build_csv("Code,Name,Kind", "A,Zip,trim"))

    assert get_error(response) == (422, "import_column_missing")
    assert response.json()["params"]["headers"] == "Unit, 单位, UOM, 计量单位"


@pytest.mark.parametrize(
    ("lines", "expected_issue"),
    [
        ((HEADER.replace(",", ";"), "A;Zip;trim;pcs;1.200"), ("E2", "import_ambiguous_number")),
        ((HEADER, "A,Zip,trim,pcs,many"), ("E2", "import_not_a_number")),
        ((HEADER, "6.90123E+12,Zip,trim,pcs,1"), ("A2", "import_digits_lost")),
        ((HEADER, "A,#N/A,trim,pcs,1"), ("B2", "import_formula_error")),
        ((f"{HEADER},Item no", "A,Zip,trim,pcs,1,B"), ("F1", "import_duplicate_column")),
    ],
)
def test_ambiguous_cell_is_named(company, lines, expected_issue):
    assert get_issues(upload_file(company, "materials", build_csv(*lines))) == [expected_issue]


def test_damaged_workbook_returns_422(company):
    assert get_error(upload_file(company, "materials", build_xlsx(HEADER_CELLS)[:200])) == (422, "import_unreadable")


def test_file_with_only_a_header_returns_422(company):
    assert get_error(upload_file(company, "materials", build_csv(HEADER))) == (422, "import_empty")


def test_more_than_20000_rows_returns_413(company):
    content = build_csv(HEADER, *(f"{index},Zip,trim,pcs" for index in range(20_001)))

    assert get_error(upload_file(company, "materials", content)) == (413, "import_too_many_rows")


def test_rows_of_all_sheets_count_towards_the_limit_before_parsing(company):
    output = io.BytesIO(build_xlsx(HEADER_CELLS, ROW_CELLS))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        for name in ("second", "third"):
            archive.writestr(f"xl/worksheets/{name}.xml", "<row><c><v>1</v></c></row>" * 15_000)

    assert get_error(upload_file(company, "materials", output.getvalue())) == (413, "import_too_many_rows")


@pytest.mark.parametrize(
    "content", [EQUIVALENT_FILES["utf8"], EQUIVALENT_FILES["xlsx_numeric_code"]], ids=["csv", "xlsx"]
)
def test_sheet_above_the_cell_limit_returns_413(company, monkeypatch, content):
    monkeypatch.setattr(sheets, "MAX_CELLS", 9)

    assert get_error(upload_file(company, "materials", content)) == (413, "import_too_many_cells")


def test_merged_cell_is_found_in_a_sheet_of_several_chunks(company, monkeypatch):
    monkeypatch.setattr(xlsx_archive, "CHUNK_BYTES", 7)
    content = build_xlsx(HEADER_CELLS, ["A", "Zip", "trim", "pcs"], ["B", "Button", "trim"], merged_ranges=["D2:D3"])

    assert preview_cells(company, content)[1][3] == "pcs"


def test_workbook_above_100_mb_unzipped_returns_413(company):
    output = io.BytesIO(build_xlsx(HEADER_CELLS, ROW_CELLS))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", bytes(101 * 1024 * 1024))

    assert get_error(upload_file(company, "materials", output.getvalue())) == (413, "import_workbook_too_large")


def test_upload_above_15_mb_returns_413(company):
    assert get_error(upload_file(company, "materials", bytes(16 * 1024 * 1024))) == (413, "body_too_large")
