import pytest

from tests.base_data.factories import create_customer
from tests.sales_orders.factories import create_order, request_order_update, update_order
from tests.support.api import get_error
from tests.trade_docs.factories import create_invoice


@pytest.fixture
def order(company):
    order = create_order(company)
    create_invoice(company, order)
    return order


def test_currency_of_an_invoiced_draft_cannot_change(company, order):
    response = request_order_update(company, order, currency="USD", exchangeRate="7")

    assert get_error(response) == (409, "order_has_invoice")


def test_customer_of_an_invoiced_draft_cannot_change(company, order):
    customer = create_customer(company)

    assert get_error(request_order_update(company, order, customerId=customer["id"])) == (409, "order_has_invoice")


def test_invoiced_draft_accepts_an_edit_that_repeats_its_customer_and_currency(company, order):
    unchanged_terms = {"customerId": order["customerId"], "currency": order["currency"]}

    assert update_order(company, order, **unchanged_terms, notes="Rush")["notes"] == "Rush"
