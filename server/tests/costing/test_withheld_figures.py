"""Reads every GET route as each role, and searches the responses for figures that the role must not see."""

import re
from itertools import product

import pytest

from tests.base_data.factories import create_supplier, create_worker
from tests.costing.factories import create_cost_item
from tests.ledger.factories import create_deposit, create_entry, list_posted_entries, write_off_entry
from tests.payroll.factories import apply_run_action, create_run, get_period
from tests.production.factories import record_output
from tests.sales_orders.factories import build_line, create_confirmed_order
from tests.shipments.factories import create_shipment
from tests.support.api import ApiCompany, get_date

# Visible to admin, finance and sales.
PRICE_FIGURES = {
    "unit price": "37.19",
    "order total": "37190.00",
    "shipment value": "22314.00",
    "deposit": "4321.09",
    "labour cost": "2373.00",
    "other cost": "1888.88",
    "total cost": "4261.88",
}
# Visible to admin and finance.
FINANCE_FIGURES = {"piece rate": "7.91", "cost item": "1234.56", "rent": "9876.54"}
QUERY = {"currency": "CNY", "kind": "receivable", "groupBy": "worker", "period": get_period()}


@pytest.fixture(scope="module")
def company_and_ids(client):
    company = ApiCompany(client)
    order = create_confirmed_order(company, shipDate=get_date(), lines=[build_line(unitPrice="37.19")])
    deposit = create_deposit(company, order, "4321.09")
    worker = create_worker(company, pieceRate="7.91")
    output = record_output(company, order, 300, worker=worker)
    item = create_cost_item(company, order, "1234.56", supplierId=create_supplier(company)["id"])
    create_cost_item(company, order, "654.32")
    shipment = create_shipment(company, order, 600)
    receivable = write_off_entry(company, list_posted_entries(company, "receivable")[0])
    run = apply_run_action(company, apply_run_action(company, create_run(company), "approve"), "pay")
    create_entry(company, "cash_out", "9876.54", category="rent")
    return company, [record["id"] for record in (order, deposit, worker, output, item, shipment, receivable, run)]


def list_requests(app, record_ids):
    """Yield `(path, query)` for each GET operation, once per record id if its path takes one."""
    for template, item in app.openapi()["paths"].items():
        if "get" not in item:
            continue
        required_names = {parameter["name"] for parameter in item["get"].get("parameters", []) if parameter["required"]}
        query = {name: value for name, value in QUERY.items() if name in required_names}
        for path in {re.sub(r"{\w+}", record_id, template) for record_id in record_ids}:
            yield path, query
    yield "/search", {"search": "SO-0001"}


def find_figures(app, company_and_ids, role):
    """Return the names of the figures that appear in any response to `role`, errors included."""
    company, record_ids = company_and_ids
    user = company.get_user(role)
    bodies = [user.request("GET", path, params=query).text for path, query in list_requests(app, record_ids)]
    figures = (PRICE_FIGURES | FINANCE_FIGURES).items()
    return {
        name for (name, figure), body in product(figures, bodies) if re.search(rf"(?<![\d:]){re.escape(figure)}", body)
    }


def test_finance_sees_every_figure(app, company_and_ids):
    assert find_figures(app, company_and_ids, "finance") == {*PRICE_FIGURES, *FINANCE_FIGURES}


def test_sales_sees_prices_and_cost_totals_only(app, company_and_ids):
    assert find_figures(app, company_and_ids, "sales") == set(PRICE_FIGURES)


@pytest.mark.parametrize("role", ["buyer", "production", "warehouse"])
def test_other_roles_see_no_figure(app, company_and_ids, role):
    assert find_figures(app, company_and_ids, role) == set()
