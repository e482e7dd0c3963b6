import io

from openpyxl import load_workbook

from tests.base_data.factories import create_customer, create_worker
from tests.imports.factories import build_csv, import_file
from tests.inventory.factories import create_stocked_material
from tests.ledger.factories import create_receivable
from tests.payroll.factories import create_run
from tests.production.factories import record_output
from tests.sales_orders.factories import create_confirmed_order, create_order
from tests.shipments.factories import create_shipment
from tests.support.api import get_date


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


def test_text_that_starts_with_an_equals_sign_stays_text(company):
    create_order(company, customerId=create_customer(company, name="=1+1")["id"])

    cell = export_sheet(company.admin, "orders")["B2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_stock_export_covers_every_page(company):
    import_file(
        company, "materials", build_csv("Code,Name,Kind,Unit", *(f"{index},Zip,trim,pcs" for index in range(450)))
    )

    assert len({row["Code"] for row in export_rows(company.admin, "stock")}) == 450


def test_stock_value_export(company):
    create_stocked_material(company, "12.5", unit_cost="4")

    [row] = export_rows(company.admin, "stock-value")

    assert (row["On hand"], row["Value (CNY)"]) == (12.5, 50)


def test_payroll_export(company):
    record_output(company, create_confirmed_order(company), qty=100, worker=create_worker(company, pieceRate="2.5"))

    [row] = export_rows(company.admin, f"payroll-runs/{create_run(company)['id']}")

    assert (row["Pieces"], row["Wages (CNY)"]) == (100, 250)


def test_sales_by_month_export(company):
    create_shipment(company, create_confirmed_order(company), qty=400)

    sales = {row["Month"]: row["Sales (CNY)"] for row in export_rows(company.admin, "sales-by-month")}

    assert sales[get_date()[:7]] == 4000


def test_receivables_ageing_export(company):
    create_receivable(company, 700, date=get_date(-60), dueDate=get_date(-45))

    [row] = export_rows(company.admin, "receivables-ageing")

    assert (row["31–60 days (CNY)"], row["Total (CNY)"]) == (700, 700)


def test_order_profit_export(company):
    order = create_confirmed_order(company, shipDate=get_date())
    company.admin.post("/cost-items", {"orderId": order["id"], "category": "freight", "amount": "1500"})

    [row] = export_rows(company.admin, "order-profit")

    assert (row["Profit (CNY)"], row["Provisional"]) == (8500, "Yes")
