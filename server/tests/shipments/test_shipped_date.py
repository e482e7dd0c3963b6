import pytest

from tests.sales_orders.factories import advance_order, create_confirmed_order, read_order
from tests.shipments.factories import create_shipment, void_shipment
from tests.support.api import get_date


@pytest.fixture
def order(company):
    return create_confirmed_order(company, orderDate=get_date(-9))


def test_replacing_the_final_shipment_corrects_the_shipped_date(company, order):
    void_shipment(company, create_shipment(company, order, isFinal=True, date=get_date(-5)))

    create_shipment(company, order, isFinal=True, date=get_date(-1))

    assert read_order(company, order)["shippedDate"] == get_date(-1)


def test_order_that_ends_short_shipped_on_the_date_of_its_last_shipment(company, order):
    create_shipment(company, order, 900, date=get_date(-5))

    assert advance_order(company, order, "shipped")["shippedDate"] == get_date(-5)
