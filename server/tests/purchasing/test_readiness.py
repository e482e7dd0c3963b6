import pytest

from tests.base_data.factories import archive_record, create_material, create_supplier
from tests.follow_up.factories import get_milestone
from tests.inventory.factories import create_stocked_material, issue_stock
from tests.purchasing.factories import (
    build_purchase_line,
    create_order_needing,
    create_placed_purchase_order,
    create_purchase_order,
    receive_purchase_order,
    reverse_latest_receipt,
)
from tests.sales_orders.factories import create_order
from tests.samples.factories import build_bom_line, create_sample
from tests.support.api import get_date


def get_order_materials(user, order):
    return user.get(f"/orders/{order['id']}/materials")


def get_readiness(company, order):
    [readiness] = get_order_materials(company.admin, order)["materials"]
    return readiness


def is_completed(company, order, code):
    return get_milestone(company, order, code)["completedDate"] is not None


def test_order_draws_on_issues_then_stock_then_placed_then_unplaced(company):
    material = create_stocked_material(company, 300)
    order = create_order_needing(company, material)
    issue_stock(company, material, 100, order)
    create_placed_purchase_order(company, lines=[build_purchase_line(material, "300")])
    create_purchase_order(company, lines=[build_purchase_line(material, "400")])

    readiness = get_readiness(company, order)

    fields = ("issuedQty", "stockQty", "placedQty", "unplacedQty", "shortageQty")
    assert [readiness[field] for field in fields] == ["100", "200", "300", "400", "260"]


def test_earliest_ship_date_draws_first(company):
    material = create_stocked_material(company, 1500)
    later_order = create_order_needing(company, material, shipDate=get_date(90))
    earlier_order = create_order_needing(company, material, shipDate=get_date(80))

    shortages = [get_readiness(company, order)["shortageQty"] for order in (earlier_order, later_order)]

    assert shortages == ["0", "1020"]


def test_issue_to_an_earlier_order_reduces_its_claim_on_stock(company):
    material = create_stocked_material(company, 1500)
    later_order = create_order_needing(company, material, shipDate=get_date(90))
    earlier_order = create_order_needing(company, material, shipDate=get_date(80))

    issue_stock(company, material, 1000, earlier_order)

    assert get_readiness(company, later_order)["stockQty"] == "240"


def test_order_with_a_linked_purchase_order_draws_before_an_earlier_one(company):
    material = create_material(company)
    earlier_order = create_order_needing(company, material, shipDate=get_date(80))
    linked_order = create_order_needing(company, material, shipDate=get_date(90))
    lines = [build_purchase_line(material, "1260")]
    receive_purchase_order(company, create_placed_purchase_order(company, lines=lines, orderIds=[linked_order["id"]]))

    assert [get_readiness(company, order)["status"] for order in (earlier_order, linked_order)] == ["short", "ready"]


def test_linked_purchase_order_for_another_material_gives_no_priority(company):
    material = create_stocked_material(company, 1260)
    create_order_needing(company, material, shipDate=get_date(80))
    later_order = create_order_needing(company, material, shipDate=get_date(90))

    create_purchase_order(company, orderIds=[later_order["id"]])

    assert get_readiness(company, later_order)["shortageQty"] == "1260"


def test_cancelled_purchase_order_gives_no_priority(company):
    material = create_stocked_material(company, 1260)
    create_order_needing(company, material, shipDate=get_date(80))
    later_order = create_order_needing(company, material, shipDate=get_date(90))
    draft = create_purchase_order(company, lines=[build_purchase_line(material)], orderIds=[later_order["id"]])

    company.admin.post(f"/purchase-orders/{draft['id']}/cancel")

    assert get_readiness(company, later_order)["shortageQty"] == "1260"


def test_missing_wastage_allowance_is_a_shortage_but_still_ready(company):
    order = create_order_needing(company, create_stocked_material(company, 3760), qty=3000)

    readiness = get_readiness(company, order)

    assert (readiness["status"], readiness["shortageQty"]) == ("ready", "20")


@pytest.mark.parametrize(
    ("create_record", "expected_status"),
    [(create_purchase_order, "not_placed"), (create_placed_purchase_order, "on_order")],
)
def test_status_distinguishes_drafts_from_placed_purchase_orders(company, create_record, expected_status):
    material = create_material(company)
    order = create_order_needing(company, material)

    create_record(company, lines=[build_purchase_line(material, "1260")])

    assert get_readiness(company, order)["status"] == expected_status


def test_purchase_qty_rounds_the_shortage_up(company):
    order = create_order_needing(company, create_material(company), qty=10)

    assert get_readiness(company, order)["purchaseQty"] == "13"


def test_draft_order_shows_its_requirement_without_a_status(company):
    sample = create_sample(company, bom=[build_bom_line(create_material(company))])

    readiness = get_readiness(company, create_order(company, sampleId=sample["id"]))

    assert (readiness["requiredQty"], readiness["status"], readiness["shortageQty"]) == ("1260", None, "0")


def test_order_materials_list_the_linked_purchase_orders(company):
    order = create_order_needing(company, create_material(company))
    linked = create_purchase_order(company, orderIds=[order["id"]])
    create_purchase_order(company)

    assert [item["id"] for item in get_order_materials(company.admin, order)["purchaseOrders"]] == [linked["id"]]


@pytest.mark.parametrize(
    ("role", "expected_actions"),
    [("buyer", ["purchase_shortage", "create_purchase_order"]), ("warehouse", ["issue"]), ("sales", [])],
)
def test_allowed_actions_follow_the_role(company, role, expected_actions):
    order = create_order_needing(company, create_stocked_material(company, 100))

    assert get_order_materials(company.get_user(role), order)["allowedActions"] == expected_actions


def test_return_is_offered_once_material_is_issued(company):
    material = create_stocked_material(company, 100)
    order = create_order_needing(company, material)

    issue_stock(company, material, 100, order)

    assert get_order_materials(company.get_user("warehouse"), order)["allowedActions"] == ["return"]


def test_receipt_completes_the_fabric_milestone_of_an_unlinked_order(company):
    material = create_material(company)
    order = create_order_needing(company, material)

    receive_purchase_order(
        company, create_placed_purchase_order(company, lines=[build_purchase_line(material, "1260")])
    )

    assert is_completed(company, order, "fabric_received")


def test_reversal_reopens_the_fabric_milestone(company):
    material = create_material(company)
    order = create_order_needing(company, material)
    purchase_order = create_placed_purchase_order(company, lines=[build_purchase_line(material, "1260")])

    reverse_latest_receipt(company, receive_purchase_order(company, purchase_order))

    assert not is_completed(company, order, "fabric_received")


def test_cancelling_reopens_the_materials_ordered_milestone(company):
    material = create_material(company)
    order = create_order_needing(company, material)
    purchase_order = create_placed_purchase_order(company, lines=[build_purchase_line(material, "1260")])
    assert is_completed(company, order, "materials_ordered")

    company.admin.post(f"/purchase-orders/{purchase_order['id']}/cancel")

    assert not is_completed(company, order, "materials_ordered")


def test_archived_supplier_is_not_offered_for_the_shortage(company):
    supplier = create_supplier(company)
    order = create_order_needing(company, create_material(company, supplierId=supplier["id"]))

    archive_record(company, "/parties", supplier)

    assert get_readiness(company, order)["supplierId"] is None
