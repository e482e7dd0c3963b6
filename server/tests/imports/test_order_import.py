from datetime import date

import pytest

from tests.imports.factories import build_csv, build_xlsx, get_issues, import_file, read_sample, upload_file
from tests.samples.factories import create_sample
from tests.support.api import get_error

EXPECTED_LINES = [("Navy", "S", 500), ("Navy", "M", 1200), ("White", "M", 600)]
EQUIVALENT_FILES = {
    "matrix": build_csv("Style,Colour,S,M", "P1,Navy,500,1200", "P1,White,,600"),
    "rows": build_csv("Style,Color,Size,Qty", "P1,Navy,S,500", "P1,Navy,M,1200", "P1,White,M,600"),
    "rows_with_blank_repeats": build_csv("款号,颜色,尺码,数量", "P1,Navy,S,500", ',,M,"1,200"', ",White,M,600"),
    "style_in_title": build_csv("Purchase order", "Style no:,P1", "Colour,S,M", "Navy,500,1200", "White,-,600"),
    "totals_and_notes": build_csv(
        "Style;Colour;S;M;Total;Remarks",
        "P1;Navy;500;1,200;1700;rush",
        ";White;0;600;600",
        "Total;;500;1800;2300",
        "Note: fold flat",
    ),
    "two_row_header": build_csv("Style,Colour,Size,,Total", ",,S,M,", "P1,Navy,500,1200,1700", ",White,,600,600"),
    "merged_cells": build_xlsx(
        ["Style", "Colour", "Quantity"],
        [None, None, "S", "M"],
        ["P1", "Navy", 500, 1200],
        [None, "White", None, 600],
        merged_ranges=["A1:A2", "B1:B2", "C1:D1", "A3:A4"],
    ),
}


def preview_order(company, content):
    return import_file(company, "orders/preview", content)


def list_lines(order):
    return [(line["colour"], line["size"], line["qty"]) for line in order["lines"]]


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_equivalent_file_gives_the_same_order(company, content):
    preview = preview_order(company, content)

    assert [(order["styleNo"], list_lines(order)) for order in preview["orders"]] == [("P1", EXPECTED_LINES)]
    assert preview["warnings"] == []


def test_several_styles_become_several_orders(company):
    orders = preview_order(company, read_sample("order-matrix.csv"))["orders"]

    assert [(order["styleNo"], order["lines"][0]["unitPrice"]) for order in orders] == [
        ("P2701", "8.5"),
        ("T2744", "3.85"),
    ]


def test_preview_stores_nothing(company):
    preview_order(company, read_sample("order-matrix.csv"))

    assert company.admin.list_items("/orders") == []


def test_order_is_matched_to_its_sample_ignoring_case(company):
    sample = create_sample(company, styleNo="p2701")

    orders = preview_order(company, read_sample("order-matrix.csv"))["orders"]

    assert [order["sampleId"] for order in orders] == [sample["id"], None]


def test_colours_and_sizes_take_the_spelling_of_the_sample(company):
    create_sample(company, styleNo="P1", colours=["Navy", "White"], sizes=["S", "M"])

    [order] = preview_order(company, build_csv("Style,Colour,s,m", "P1,藏青,500,1200", "P1,WHITE,,600"))["orders"]

    assert list_lines(order) == EXPECTED_LINES


def test_sizes_stay_as_typed(company):
    orders = preview_order(company, read_sample("order-rows.csv"))["orders"]

    assert [line["size"] for order in orders for line in order["lines"]] == ["00", "3-4", "M", "均码"]


def test_numeric_size_header_has_no_decimals(company):
    [order] = preview_order(company, build_xlsx(["Colour", 30, 32], ["Khaki", 5, 6]))["orders"]

    assert list_lines(order) == [("Khaki", "30", 5), ("Khaki", "32", 6)]


@pytest.mark.parametrize(
    ("lines", "expected_warning"),
    [
        (("Colour,S,M,Total", "Navy,500,1200,1800"), ("D", 2, {"statedQty": 1800, "actualQty": 1700})),
        (("Colour,Size,Qty", "Navy,S,500", "合计,,550"), ("C", 3, {"statedQty": 550, "actualQty": 500})),
    ],
)
def test_wrong_stated_total_is_reported(company, lines, expected_warning):
    warnings = preview_order(company, build_csv(*lines))["warnings"]

    assert [(warning["column"], warning["row"], warning["params"]) for warning in warnings] == [expected_warning]


@pytest.mark.parametrize(
    ("content", "expected_issue"),
    [
        (build_xlsx(["Colour", date(2027, 3, 4), "M"], ["Navy", 5, 6]), ("B1", "import_date_found")),
        (build_csv("Colour,Size,Qty", "Navy,4-Mar,5"), ("B2", "import_date_found")),
        (build_csv("Colour,S,Petite,M", "Navy,1,2,3"), ("C1", "import_unknown_size")),
        (build_csv("Colour,S,M", "Navy,1.5,2"), ("B2", "import_not_an_integer")),
        (build_csv("Colour,Size,Qty", "Navy,S,5", "navy,S,6"), ("C3", "import_duplicate_line")),
        (build_csv("Colour,S,M", "Navy,5,6", ",5,6"), ("A3", "missing")),
    ],
    ids=["date_header", "date_text", "unknown_size", "fraction", "duplicate", "unlabelled_row"],
)
def test_ambiguous_cell_is_named(company, content, expected_issue):
    assert get_issues(upload_file(company, "orders/preview", content)) == [expected_issue]


def test_file_without_sizes_names_the_missing_column(company):
    response = upload_file(company, "orders/preview", build_csv("Colour,Qty", "Navy,5"))

    assert (get_error(response), response.json()["params"]["english"]) == ((422, "import_column_missing"), "Size")
