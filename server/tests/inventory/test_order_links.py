"""Stock writes show on the orders that need the material."""

from tests.activity.factories import list_activity
from tests.base_data.factories import create_material
from tests.follow_up.factories import get_milestone
from tests.inventory.factories import (
    adjust_stock,
    create_stocked_material,
    issue_stock,
    receive_stock,
    reverse_movement,
)
from tests.purchasing.factories import create_order_needing


def is_fabric_received(company, order):
    return get_milestone(company, order, "fabric_received")["completedDate"] is not None


def test_receipt_completes_fabric_received_on_every_covered_order(company):
    fabric = create_material(company)
    orders = [create_order_needing(company, fabric) for _ in range(2)]

    receive_stock(company, fabric, 2520)

    assert [is_fabric_received(company, order) for order in orders] == [True, True]


def test_reversing_the_receipt_reopens_fabric_received(company):
    fabric = create_material(company)
    order = create_order_needing(company, fabric)

    reverse_movement(company, receive_stock(company, fabric, 1260))

    assert not is_fabric_received(company, order)


def test_count_below_the_requirement_reopens_fabric_received(company):
    fabric = create_stocked_material(company, 1260)
    order = create_order_needing(company, fabric)

    adjust_stock(company, fabric, 1000)

    assert not is_fabric_received(company, order)


def test_issue_and_its_reversal_appear_in_the_order_activity(company):
    trim = create_stocked_material(company, 100, kind="trim")
    order = create_order_needing(company, trim)

    reverse_movement(company, issue_stock(company, trim, 60, order))

    latest_entries = list_activity(company.admin, order, limit=2)
    assert [entry["code"] for entry in latest_entries] == ["material_issue_reversed", "material_issued"]
