import io

import pytest
from openpyxl import load_workbook

from seamport.exports import orders as order_export
from seamport.exports import stock as stock_export
from seamport.exports import tables
from tests.base_data.factories import create_customer, create_material, create_worker
from tests.costing.factories import create_cost_item
from tests.follow_up.factories import build_custom_milestone, run_action
from tests.inventory.factories import create_stocked_material
from tests.ledger.factories import create_receivable
from tests.payroll.factories import create_run
from tests.production.factories import record_output
from tests.sales_orders.factories import create_confirmed_order, create_order
from tests.shipments.factories import create_shipment
from tests.support.api import get_date, get_error


def export_sheet(user, name, **params):
    response = user.request("GET", f"/exports/{name}", params=params)
    assert response.status_code == 200, response.text
    return load_workbook(io.BytesIO(response.content)).active


def export_rows(user, name, **params):
    headers, *rows = export_sheet(user, name, **params).values
    return [dict(zip(headers, row, strict=True)) for row in rows]


def test_order_export_has_numbers_as_numbers(company):
    create_confirmed_order(company)

    [row] = export_rows(company.admin, "orders")

    assert (row["Pieces"], row["Amount"]) == (1000, 10000)


def test_order_export_has_follow_up_dates_as_dates(company):
    create_confirmed_order(company, shipDate=get_date(90))

    [row] = export_rows(company.admin, "orders")

    assert row["Final inspection: planned"].date().isoformat() == get_date(80)
    assert row["Order confirmed: done"].date().isoformat() == get_date()


def test_order_export_has_no_dates_for_a_skipped_step(company):
    run_action(company, create_confirmed_order(company), "final_inspection", "skip")

    assert export_rows(company.admin, "orders")[0]["Final inspection: planned"] is None


def test_order_export_lists_custom_steps_in_one_cell(company):
    company.admin.post("/milestones", build_custom_milestone(create_confirmed_order(company)))

    assert export_rows(company.admin, "orders")[0]["Other steps"] == f"Print strike-off {get_date(20)} / –"


def test_order_export_covers_every_page(company, monkeypatch):
    monkeypatch.setattr(tables, "PAGE_SIZE", 2)
    order_nos = [create_order(company)["orderNo"] for _ in range(3)]

    assert [row["Order no."] for row in export_rows(company.admin, "orders")] == order_nos


def test_order_export_above_its_limit_names_the_limit(company, monkeypatch):
    monkeypatch.setattr(order_export, "MAX_ORDERS", 1)
    create_order(company)
    create_order(company)

    response = company.admin.request("GET", "/exports/orders")

    assert (get_error(response), response.json()["params"]) == ((413, "export_too_many_rows"), {"limit": 1})


def test_order_export_limit_counts_only_the_filtered_orders(company, monkeypatch):
    monkeypatch.setattr(order_export, "MAX_ORDERS", 1)
    create_order(company)
    create_confirmed_order(company)

    assert len(export_rows(company.admin, "orders", stage="draft")) == 1


def test_order_export_applies_the_list_filters(company):
    create_order(company)
    confirmed = create_confirmed_order(company)

    assert [row["Order no."] for row in export_rows(company.admin, "orders", stage="confirmed")] == [
        confirmed["orderNo"]
    ]


def test_order_export_withholds_prices_from_the_warehouse(company):
    create_confirmed_order(company)

    [row] = export_rows(company.get_user("warehouse"), "orders")

    assert "Amount" not in row
    assert 10000 not in row.values()


def test_order_export_omits_other_companies(company, other_company):
    create_confirmed_order(other_company)

    assert export_rows(company.admin, "orders") == []


def test_export_uses_the_language_of_the_user(company):
    create_confirmed_order(company)
    company.admin.patch("/auth/me", {"language": "zh"})

    assert export_rows(company.admin, "orders")[0]["阶段"] == "已确认"


@pytest.mark.parametrize("name", ["=1+1", "<r>A & B</r>", "<r><t>A</t></r>", "https://example.com"])
def test_text_stays_text(company, name):
    create_order(company, customerId=create_customer(company, name=name)["id"])

    cell = export_sheet(company.admin, "orders")["B2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)


def test_chinese_stock_export_translates_kind_and_unit(company):
    create_material(company, kind="fabric", unit="m")
    company.admin.patch("/auth/me", {"language": "zh"})

    [row] = export_rows(company.admin, "stock")

    assert (row["类别"], row["单位"]) == ("面料", "米")


def test_stock_export_covers_every_page(company, monkeypatch):
    monkeypatch.setattr(tables, "PAGE_SIZE", 2)
    for code in "ABC":
        create_material(company, code=code)

    assert [row["Code"] for row in export_rows(company.admin, "stock")] == ["A", "B", "C"]


def test_stock_export_above_its_limit_returns_413(company, monkeypatch):
    monkeypatch.setattr(stock_export, "MAX_MATERIALS", 1)
    for code in "AB":
        create_material(company, code=code)

    assert get_error(company.admin.request("GET", "/exports/stock")) == (413, "export_too_many_rows")


def test_stock_value_export_has_quantity_and_value(company):
    create_stocked_material(company, "12.5", unit_cost="4")

    [row] = export_rows(company.admin, "stock-value")

    assert (row["On hand"], row["Value (CNY)"]) == (12.5, 50)


def test_payroll_export_has_pieces_and_wages(company):
    record_output(company, create_confirmed_order(company), qty=100, worker=create_worker(company, pieceRate="2.5"))

    [row] = export_rows(company.admin, f"payroll-runs/{create_run(company)['id']}")

    assert (row["Pieces"], row["Wages (CNY)"]) == (100, 250)


def test_sales_export_has_the_shipped_value_of_each_month(company):
    create_shipment(company, create_confirmed_order(company), qty=400)

    sales = {row["Month"]: row["Sales (CNY)"] for row in export_rows(company.admin, "sales-by-month")}

    assert sales[get_date()[:7]] == 4000


def test_ageing_export_has_a_column_per_bucket(company):
    create_receivable(company, 700, date=get_date(-60), dueDate=get_date(-45))

    [row] = export_rows(company.admin, "receivables-ageing")

    assert (row["31–60 days (CNY)"], row["Total (CNY)"]) == (700, 700)


def test_order_profit_export_marks_a_provisional_profit(company):
    order = create_confirmed_order(company, shipDate=get_date())
    create_cost_item(company, order, 1500)

    [row] = export_rows(company.admin, "order-profit")

    assert (row["Profit (CNY)"], row["Provisional"]) == (8500, "Yes")
