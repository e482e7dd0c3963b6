"""A closed order is read-only, but records that arrive late may still refer to it."""

import pytest

from tests.costing.factories import create_cost_item, get_cost_sheet
from tests.inventory.factories import create_stocked_material, get_balance, issue_stock, return_stock
from tests.ledger.factories import list_open_amounts, list_posted_entries, pay_entry
from tests.production.factories import record_output
from tests.sales_orders.factories import advance_order, create_confirmed_order, request_amendment, request_order_update
from tests.shipments.factories import create_shipment
from tests.support.api import get_date, get_error


@pytest.fixture
def material(company):
    return create_stocked_material(company, 100)


@pytest.fixture
def closed_order(company, material):
    order = create_confirmed_order(company)
    issue_stock(company, material, 100, order)
    create_shipment(company, order, isFinal=True)
    return advance_order(company, order, "closed")


def test_edit_returns_409(company, closed_order):
    assert get_error(request_order_update(company, closed_order, notes="Late")) == (409, "order_read_only")


def test_amendment_returns_409(company, closed_order):
    assert get_error(request_amendment(company, closed_order, shipDate=get_date(99))) == (409, "order_read_only")


@pytest.mark.usefixtures("closed_order")
def test_late_payment_settles_its_receivable(company):
    pay_entry(company, list_posted_entries(company, "receivable")[0])

    assert list_open_amounts(company) == [0]


def test_late_cost_item_reaches_its_cost_sheet(company, closed_order):
    create_cost_item(company, closed_order, 900)

    assert get_cost_sheet(company, closed_order)["otherCost"] == "900.00"


def test_late_return_reaches_the_stock(company, closed_order, material):
    return_stock(company, material, 40, closed_order)

    assert get_balance(company, material) == (40, 400)


def test_late_output_reaches_its_labour_cost(company, closed_order):
    record_output(company, closed_order, 100)

    assert get_cost_sheet(company, closed_order)["labourCost"] == "200.00"
