from decimal import Decimal

from tests.base_data.factories import create_material, create_supplier
from tests.follow_up.factories import get_milestone
from tests.inventory.factories import receive_stock
from tests.purchasing.factories import (
    create_order_needing,
    create_purchase_order,
    create_supplied_material,
    get_suggested_qty,
    purchase_all_suggestions,
)
from tests.support.api import generate_id, get_date, get_error, run_concurrently

PATH = "/purchase-orders/from-suggestions"


def build_request(*materials, qty="100", **overrides):
    return {"lines": [{"materialId": material["id"], "qty": qty} for material in materials], **overrides}


def test_suggestions_of_one_supplier_become_one_draft(company):
    supplier_id = create_supplier(company)["id"]
    create_order_needing(company, *(create_supplied_material(company, supplierId=supplier_id) for _ in range(2)))

    [draft] = purchase_all_suggestions(company)

    assert (draft["status"], draft["supplierId"]) == ("draft", supplier_id)
    assert [(line["qty"], line["price"]) for line in draft["lines"]] == [("1260", "10"), ("1260", "10")]


def test_each_supplier_gets_its_own_draft(company):
    materials = [create_supplied_material(company), create_supplied_material(company)]

    drafts = company.admin.post(PATH, build_request(*materials))["items"]

    assert [draft["supplierId"] for draft in drafts] == [material["supplierId"] for material in materials]


def test_draft_removes_the_suggestion(company):
    material = create_supplied_material(company)
    create_order_needing(company, material)

    purchase_all_suggestions(company)

    assert get_suggested_qty(company, material) is None


def test_cancelling_the_draft_restores_the_suggestion(company):
    material = create_supplied_material(company)
    create_order_needing(company, material)
    [draft] = purchase_all_suggestions(company)

    company.admin.post(f"/purchase-orders/{draft['id']}/cancel")

    assert get_suggested_qty(company, material) == "1260"


def test_material_without_a_supplier_returns_422(company):
    response = company.admin.request("POST", PATH, build_request(create_material(company)))

    assert get_error(response) == (422, "supplier_required")


def test_supplier_in_the_request_overrides_the_default(company):
    supplier_id = create_supplier(company)["id"]
    line = {"materialId": create_supplied_material(company)["id"], "qty": "5", "supplierId": supplier_id}

    [draft] = company.admin.post(PATH, {"lines": [line]})["items"]

    assert draft["supplierId"] == supplier_id


def test_draft_links_only_the_orders_that_are_short(company):
    material = create_supplied_material(company)
    receive_stock(company, material, 1260)
    create_order_needing(company, material, shipDate=get_date(80))
    short_order = create_order_needing(company, material, shipDate=get_date(90))

    [draft] = purchase_all_suggestions(company)

    assert draft["orderIds"] == [short_order["id"]]


def test_reduced_qty_links_only_the_earliest_short_order(company):
    material = create_supplied_material(company)
    create_order_needing(company, material, shipDate=get_date(90))
    earliest_order = create_order_needing(company, material, shipDate=get_date(80))

    [draft] = company.admin.post(PATH, build_request(material, qty="1260"))["items"]

    assert draft["orderIds"] == [earliest_order["id"]]


def test_purchase_for_one_order_links_only_that_order(company):
    material = create_supplied_material(company)
    create_order_needing(company, material, shipDate=get_date(80))
    later_order = create_order_needing(company, material, shipDate=get_date(90))

    [draft] = company.admin.post(PATH, build_request(material, qty="1260", orderId=later_order["id"]))["items"]

    assert draft["orderIds"] == [later_order["id"]]


def test_expected_date_is_the_earliest_planned_fabric_date(company):
    material = create_supplied_material(company)
    create_order_needing(company, material, shipDate=get_date(100))
    earliest_order = create_order_needing(company, material, shipDate=get_date(90))

    [draft] = purchase_all_suggestions(company)

    assert draft["expectedDate"] == get_milestone(company, earliest_order, "fabric_received")["plannedDate"]


def test_expected_date_is_not_before_today(company):
    create_order_needing(company, create_supplied_material(company), orderDate=get_date(-70), shipDate=get_date(20))

    [draft] = purchase_all_suggestions(company)

    assert draft["expectedDate"] == get_date()


def test_foreign_supplier_is_priced_at_the_last_rate_used(company):
    supplier_id = create_supplier(company, currency="USD")["id"]
    create_purchase_order(company, supplierId=supplier_id, exchangeRate="8")
    material = create_supplied_material(company, supplierId=supplier_id, purchasePrice="10")

    [draft] = company.admin.post(PATH, build_request(material))["items"]

    assert (draft["currency"], Decimal(draft["lines"][0]["price"])) == ("USD", Decimal("1.25"))


def test_foreign_supplier_without_a_known_rate_is_priced_in_the_base_currency(company):
    material = create_supplied_material(company, supplierId=create_supplier(company, currency="USD")["id"])

    [draft] = company.admin.post(PATH, build_request(material))["items"]

    assert (draft["currency"], draft["totalAmount"]) == ("CNY", "1000.00")


def test_concurrent_replays_return_the_same_drafts(company):
    request = build_request(create_supplied_material(company), create_supplied_material(company), id=generate_id())

    results = run_concurrently([lambda: company.admin.post(PATH, request)] * 4)

    assert {tuple(draft["poNo"] for draft in result["items"]) for result in results} == {("PO-0001", "PO-0002")}
    assert len(company.admin.list_items("/purchase-orders")) == 2


def test_replay_by_another_user_returns_409(company):
    request = build_request(create_supplied_material(company), id=generate_id())
    company.admin.post(PATH, request)

    response = company.get_user("buyer").request("POST", PATH, request)

    assert get_error(response) == (409, "id_in_use")
