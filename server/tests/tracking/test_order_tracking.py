import pytest

from tests.base_data.factories import create_material
from tests.follow_up.factories import (
    create_fabric,
    create_scheduled_order,
    create_scheduled_order_needing,
    get_tracking,
    place_purchase,
    receive_payment,
)
from tests.inventory.factories import receive_stock
from tests.production.factories import record_output
from tests.samples.factories import build_bom_line, create_sample
from tests.shipments.factories import create_shipment, void_shipment


def test_materials_show_the_shortage_and_the_linked_purchase_orders(company):
    fabric = create_fabric(company)
    order = create_scheduled_order_needing(company, fabric)
    purchase_order = place_purchase(company, order, fabric, "1000")

    tracking = get_tracking(company, order)

    assert [(item["materialId"], float(item["shortageQty"])) for item in tracking["materials"]] == [(fabric["id"], 260)]
    assert [item["id"] for item in tracking["purchaseOrders"]] == [purchase_order["id"]]


def test_ready_count_covers_materials_in_house(company):
    fabric, trim = create_fabric(company), create_material(company, kind="trim")
    sample = create_sample(company, bom=[build_bom_line(fabric), build_bom_line(trim)])
    order = create_scheduled_order(company, sampleId=sample["id"])

    receive_stock(company, fabric, "1200")

    assert get_tracking(company, order)["readyMaterialCount"] == 1


def test_progress_is_the_packed_share(company):
    order = create_scheduled_order(company)

    record_output(company, order, 400)

    tracking = get_tracking(company, order)
    assert (tracking["finishedQty"], tracking["progressPct"]) == (400, "40.0")


def test_shipped_quantity_excludes_voided_shipments(company):
    order = create_scheduled_order(company)
    create_shipment(company, order, 300)

    void_shipment(company, create_shipment(company, order, 200))

    assert get_tracking(company, order)["shippedQty"] == 300


def test_deposit_counts_as_paid(company):
    order = create_scheduled_order(company, depositPct="30")

    receive_payment(company, order, "3000")

    assert get_tracking(company, order)["payment"]["paidPct"] == "30.0"


def test_order_that_ended_short_is_paid_in_full_with_its_shipped_value(company):
    order = create_scheduled_order(company)
    receive_payment(company, order, "9800")

    create_shipment(company, order, 980, isFinal=True)

    assert get_tracking(company, order)["payment"]["paidPct"] == "100.0"


@pytest.mark.parametrize(
    ("role", "is_withheld"),
    [("sales", False), ("finance", False), ("buyer", True), ("production", True), ("warehouse", True)],
)
def test_money_is_withheld_from_roles_that_cannot_read_prices(company, role, is_withheld):
    order = create_scheduled_order(company)
    create_shipment(company, order, 300)

    tracking = company.get_user(role).get(f"/orders/{order['id']}/tracking")

    values = [tracking["payment"], tracking["costSheet"], tracking["shipments"][0]["amount"]]
    assert [value is None for value in values] == [is_withheld] * 3
