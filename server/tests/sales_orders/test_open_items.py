from decimal import Decimal

import pytest

from tests.inventory.factories import create_stocked_material, issue_stock, return_stock
from tests.ledger.factories import create_deposit
from tests.purchasing.factories import create_placed_purchase_order, receive_purchase_order
from tests.sales_orders.factories import create_confirmed_order
from tests.shipments.factories import create_shipment


@pytest.fixture
def order(company):
    return create_confirmed_order(company)


def get_open_items(company, order):
    return company.admin.get(f"/orders/{order['id']}/open-items")


def test_new_order_has_nothing_open(company, order):
    expected_items = {"purchaseOrders": [], "issuedMaterials": [], "receivables": [], "deposits": []}

    assert get_open_items(company, order) == expected_items


def test_only_unreceived_purchase_orders_are_open(company, order):
    receive_purchase_order(company, create_placed_purchase_order(company, orderIds=[order["id"]]))
    purchase_order = create_placed_purchase_order(company, orderIds=[order["id"]])

    assert [item["id"] for item in get_open_items(company, order)["purchaseOrders"]] == [purchase_order["id"]]


def test_issued_material_is_net_of_returns(company, order):
    material = create_stocked_material(company, 100)
    issue_stock(company, material, 80, order)
    return_stock(company, material, 30, order)

    assert [Decimal(item["qty"]) for item in get_open_items(company, order)["issuedMaterials"]] == [50]


def test_unpaid_shipment_is_an_open_receivable(company, order):
    create_shipment(company, order, qty=400)

    assert [item["amount"] for item in get_open_items(company, order)["receivables"]] == ["4000.00"]


def test_unapplied_deposit_is_open(company, order):
    create_deposit(company, order, 3000)

    assert [item["amount"] for item in get_open_items(company, order)["deposits"]] == ["3000.00"]
