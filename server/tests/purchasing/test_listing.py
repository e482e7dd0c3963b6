import pytest

from tests.base_data.factories import create_material, create_supplier
from tests.purchasing.factories import (
    build_purchase_line,
    create_partly_received_purchase_order,
    create_placed_purchase_order,
    create_purchase_order,
    receive_purchase_order,
)
from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import get_date


def list_numbers(company, **params):
    return [item["poNo"] for item in company.admin.list_items("/purchase-orders", **params)]


def test_pages_run_from_the_newest(company):
    for _ in range(3):
        create_purchase_order(company)

    first_page = company.admin.get("/purchase-orders", limit=2)

    assert [item["poNo"] for item in first_page["items"]] == ["PO-0003", "PO-0002"]
    assert list_numbers(company, cursor=first_page["nextCursor"]) == ["PO-0001"]


def test_status_filter_accepts_several_values(company):
    create_purchase_order(company)
    create_placed_purchase_order(company)
    create_partly_received_purchase_order(company)

    assert list_numbers(company, status=["ordered", "partly_received"]) == ["PO-0003", "PO-0002"]


@pytest.mark.parametrize("search", ["po-0002", "shengze", "牛津"])
def test_search_matches_number_supplier_and_material(company, search):
    create_purchase_order(company)
    supplier, material = create_supplier(company, name="Shengze Weaving"), create_material(company, name="牛津纺")
    create_purchase_order(company, supplierId=supplier["id"], lines=[build_purchase_line(material)])

    assert list_numbers(company, search=search) == ["PO-0002"]


def test_supplier_filter_returns_its_purchase_orders(company):
    supplier_id = create_purchase_order(company)["supplierId"]
    create_purchase_order(company)

    assert list_numbers(company, supplierId=supplier_id) == ["PO-0001"]


def test_material_filter_returns_purchase_orders_with_that_line(company):
    [line] = create_purchase_order(company)["lines"]
    create_purchase_order(company)

    assert list_numbers(company, materialId=line["materialId"]) == ["PO-0001"]


def test_order_filter_returns_the_linked_purchase_orders(company):
    order_id = create_confirmed_order(company)["id"]
    create_purchase_order(company, orderIds=[order_id])
    create_purchase_order(company)

    assert list_numbers(company, orderId=order_id) == ["PO-0001"]


def test_overdue_filter_returns_only_placed_purchase_orders_past_their_date(company):
    create_placed_purchase_order(company, expectedDate=get_date(-1))
    create_placed_purchase_order(company, expectedDate=get_date(0))
    create_purchase_order(company, expectedDate=get_date(-1))

    assert list_numbers(company, overdue=True) == ["PO-0001"]


def test_outstanding_purchase_order_counts_its_overdue_days(company):
    assert create_partly_received_purchase_order(company, expectedDate=get_date(-3))["overdueDays"] == 3


def test_received_purchase_order_is_not_overdue(company):
    purchase_order = create_placed_purchase_order(company, expectedDate=get_date(-3))

    assert receive_purchase_order(company, purchase_order)["overdueDays"] == 0
