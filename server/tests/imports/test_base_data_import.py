from decimal import Decimal

import pytest

from seamport.imports import base_data_import
from tests.base_data.factories import build_material, create_material, create_supplier, create_workshop
from tests.imports.factories import build_csv, build_xlsx, get_issues, import_file, read_sample, upload_file
from tests.support.api import run_concurrently

HEADER = "Code,Name,Kind,Unit"
WORKERS = build_csv("姓名,车间,工价", "张秀英,缝制一组,5.2", "刘志刚,裁剪车间,0.6", "杨桂兰,缝制一组,5")


def get_material(company, code):
    return company.admin.list_items("/materials", search=code)[0]


def test_materials_are_created(company):
    assert import_file(company, "materials", read_sample("materials.csv"))["createdCount"] == 3
    assert [item["code"] for item in company.admin.list_items("/materials")] == ["00731", "2001", "T-2207"]


def test_opening_stock_is_valued_at_its_cost(company):
    import_file(company, "materials", read_sample("materials.csv"))

    stock = company.admin.get(f"/stock/{get_material(company, '00731')['id']}")

    assert [Decimal(stock[name]) for name in ("onHand", "avgCost", "stockValue")] == [12000, Decimal("0.055"), 660]


def test_every_batch_is_stored_with_its_opening_stock(company, monkeypatch):
    monkeypatch.setattr(base_data_import, "INSERT_BATCH_SIZE", 2)

    import_file(
        company, "materials", build_csv(f"{HEADER},Qty,Cost", *(f"M{qty},Zip,trim,pcs,{qty},1" for qty in (1, 2, 3)))
    )

    assert [item["onHand"] for item in company.admin.list_items("/materials")] == ["1", "2", "3"]


def test_opening_stock_can_be_issued(company):
    import_file(company, "materials", read_sample("materials.csv"))

    company.admin.post("/stock/issue", {"materialId": get_material(company, "2001")["id"], "qty": "260.5"})

    assert Decimal(get_material(company, "2001")["onHand"]) == 1000


def test_opening_stock_without_a_cost_is_refused(company):
    content = build_csv(f"{HEADER},Opening stock", "A,Zip,trim,pcs,10")

    assert get_issues(upload_file(company, "materials", content)) == [("E2", "import_cost_missing")]


def test_opening_stock_merged_over_two_rows_is_refused(company):
    rows = [
        [*HEADER.split(","), "Qty", "Cost"],
        ["A", "Zip", "trim", "pcs", 10, 1],
        ["B", "Cord", "trim", "m", None, 1],
    ]

    response = upload_file(company, "materials", build_xlsx(*rows, merged_ranges=["E2:E3"]))

    assert get_issues(response) == [("E3", "import_merged_quantity")]


def test_preview_stores_nothing(company):
    assert import_file(company, "materials/preview", read_sample("materials.csv"))["createdCount"] == 3
    assert company.admin.list_items("/materials") == []


def test_preview_lists_the_columns_it_ignores(company):
    preview = import_file(company, "materials/preview", build_csv(f"{HEADER},Shelf", "A,Zip,trim,pcs,3"))

    assert preview["ignoredColumns"] == ["Shelf"]


@pytest.mark.parametrize(
    ("kind", "content"),
    [("materials", read_sample("materials.csv")), ("customers", read_sample("customers.csv")), ("workers", WORKERS)],
    ids=["materials", "customers", "workers"],
)
def test_second_import_of_a_file_creates_nothing(company, kind, content):
    import_file(company, kind, content)

    assert import_file(company, kind, content) == {"createdCount": 0, "existingCount": 3}


def test_concurrent_imports_of_a_file_create_each_row_once(company):
    results = run_concurrently([lambda: import_file(company, "customers", read_sample("customers.csv"))] * 3)

    assert sorted(result["createdCount"] for result in results) == [0, 0, 3]


def test_material_created_during_an_import_of_its_code_is_stored_once(company):
    content = build_csv(HEADER, *(f"M{index},Zip,trim,pcs" for index in range(100)))
    actions = [
        lambda: upload_file(company, "materials", content),
        lambda: company.admin.request("POST", "/materials", build_material(code="M99")),
    ]

    imported, created = run_concurrently(actions)

    assert (imported.json()["createdCount"], created.status_code) in {(99, 201), (100, 422)}


def test_existing_material_is_left_unchanged(company):
    create_material(company, code="a", name="Original")

    import_file(company, "materials", build_csv(f"{HEADER},Qty,Cost", "A,Zip,trim,pcs,10,1"))

    assert (get_material(company, "a")["name"], get_material(company, "a")["onHand"]) == ("Original", "0")


def test_one_invalid_row_prevents_every_row(company):
    upload_file(company, "materials", build_csv(HEADER, "A,Zip,trim,pcs", "B,Cord,string,m"))

    assert company.admin.list_items("/materials") == []


def test_every_error_names_its_row_and_column(company):
    content = build_csv(f"{HEADER},Safety stock", "A,Zip,trim,pcs,-1", "B,,trim,m", "C,Cord,string,m", "a,Zip,trim,pcs")

    assert get_issues(upload_file(company, "materials", content)) == [
        ("E2", "greater_than_equal"),
        ("B3", "missing"),
        ("C4", "import_unknown_kind"),
        ("A5", "import_duplicate_row"),
    ]


def test_supplier_is_matched_by_name(company):
    supplier = create_supplier(company, name="Keqiao Mill")

    import_file(company, "materials", build_csv(f"{HEADER},Supplier", "A,Zip,trim,pcs,keqiao mill"))

    assert get_material(company, "A")["supplierId"] == supplier["id"]


def test_unknown_supplier_is_named(company):
    content = build_csv(f"{HEADER},Supplier", "A,Zip,trim,pcs,Nobody")

    assert get_issues(upload_file(company, "materials", content)) == [("E2", "import_unknown_supplier")]


def test_customer_keeps_its_phone_number_as_text(company):
    import_file(company, "customers", read_sample("customers.csv"))

    assert company.admin.list_items("/parties", search="Nordvik")[0]["phone"] == "0317000100"


def test_supplier_without_a_currency_uses_the_base_currency(company):
    import_file(company, "suppliers", build_csv("供应商名称,联系人", "柯桥面料,沈经理"))

    assert company.admin.list_items("/parties", type="supplier")[0]["currency"] == "CNY"


def test_workers_reuse_a_workshop_or_create_it(company):
    create_workshop(company, name="缝制一组")

    import_file(company, "workers", WORKERS)

    assert sorted(item["name"] for item in company.admin.list_items("/workshops")) == ["缝制一组", "裁剪车间"]


def test_invalid_workshop_name_is_reported_on_its_own_cell(company):
    content = build_csv("Name,Workshop,Piece rate", f"Zhang,{'x' * 201},2")

    assert get_issues(upload_file(company, "workers", content)) == [("B2", "string_too_long")]
