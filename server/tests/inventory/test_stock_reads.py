from decimal import Decimal

import pytest

from tests.base_data.factories import archive_record, create_material
from tests.inventory.factories import (
    create_stocked_material,
    issue_stock,
    receive_stock,
    request_reversal,
    return_stock,
)
from tests.purchasing.factories import (
    build_purchase_line,
    create_order_needing,
    create_partly_received_purchase_order,
    create_placed_purchase_order,
    create_purchase_order,
)
from tests.support.api import get_date, get_error


def list_codes(company, **params):
    return [item["code"] for item in company.admin.list_items("/stock", **params)]


def parse_usage(line):
    return tuple(Decimal(line[name]) for name in ("requiredQty", "issuedQty", "remainingQty"))


def test_material_without_movements_is_listed_at_zero(company):
    create_material(company)

    [item] = company.admin.list_items("/stock")

    assert [item[name] for name in ("onHand", "onOrder", "avgCost", "stockValue")] == ["0"] * 4


@pytest.mark.parametrize(
    ("params", "expected"),
    [({}, ["F-1", "T-1"]), ({"kind": "trim"}, ["T-1"]), ({"search": "珠地"}, ["F-1"]), ({"lowStock": True}, ["T-1"])],
)
def test_list_is_filtered(company, params, expected):
    create_material(company, code="T-1", kind="trim", safetyStock="500")
    create_stocked_material(company, 100, code="F-1", name="全棉珠地", safetyStock="100")

    assert list_codes(company, **params) == expected


def test_archived_material_is_listed_only_while_in_stock(company):
    archive_record(company, "/materials", create_material(company, code="F-1"))
    archive_record(company, "/materials", create_stocked_material(company, 5, code="F-2"))

    assert list_codes(company) == ["F-2"]


def test_summary_totals_every_material(company):
    create_stocked_material(company, 10, safetyStock="11")
    create_stocked_material(company, 20)

    assert company.admin.get("/stock/summary") == {"materialCount": 2, "lowStockCount": 1, "stockValue": "300.00"}


def test_on_order_names_the_part_that_is_not_yet_placed(company):
    material = create_material(company)
    create_placed_purchase_order(company, lines=[build_purchase_line(material, qty="100")])
    create_purchase_order(company, lines=[build_purchase_line(material, qty="30")])

    stock = company.admin.get(f"/stock/{material['id']}")

    assert (Decimal(stock["onOrder"]), Decimal(stock["unplacedQty"])) == (130, 30)


def test_detail_lists_demand_by_ship_date(company):
    material = create_stocked_material(company, 500)
    later, earlier = (create_order_needing(company, material, shipDate=get_date(days)) for days in (90, 60))
    issue_stock(company, material, 260, later)

    demands = company.admin.get(f"/stock/{material['id']}")["demands"]

    assert [(row["order"]["id"], parse_usage(row)) for row in demands] == [
        (earlier["id"], (1260, 0, 1260)),
        (later["id"], (1260, 260, 1000)),
    ]


def test_order_stock_lists_the_bom_then_other_issued_materials(company):
    fabric, extra = create_stocked_material(company, 500), create_stocked_material(company, 50)
    order = create_order_needing(company, fabric)
    issue_stock(company, extra, 5, order)
    issue_stock(company, fabric, 300, order)
    return_stock(company, fabric, 40, order)

    lines = company.admin.get(f"/orders/{order['id']}/stock")["lines"]

    assert [parse_usage(line) for line in lines] == [(1260, 260, 1000), (0, 5, 0)]


def test_over_issued_material_has_nothing_remaining(company):
    fabric = create_stocked_material(company, 1400)
    order = create_order_needing(company, fabric)
    issue_stock(company, fabric, 1400, order)

    [line] = company.admin.get(f"/orders/{order['id']}/stock")["lines"]

    assert parse_usage(line) == (1260, 1400, 0)


def test_running_balance_follows_posting_order_across_pages(company):
    material = create_stocked_material(company, 100)
    issue_stock(company, material, 30)
    receive_stock(company, material, 5, date=get_date(-9))

    first_page = company.admin.get("/stock-movements", materialId=material["id"], limit=2)
    second_page = company.admin.get("/stock-movements", materialId=material["id"], cursor=first_page["nextCursor"])

    assert [row["onHandAfter"] for row in first_page["items"] + second_page["items"]] == ["75", "70", "100"]


def test_issue_links_to_its_order(company):
    material = create_stocked_material(company, 100)
    order = create_order_needing(company, material)

    issue = issue_stock(company, material, 30, order)

    assert (issue["refId"], issue["orderNo"]) == (order["id"], order["orderNo"])


def test_receipt_movement_links_to_its_purchase_order(company):
    purchase_order = create_partly_received_purchase_order(company)

    [movement] = company.admin.list_items("/stock-movements")

    assert (movement["purchaseOrderId"], movement["poNo"]) == (purchase_order["id"], purchase_order["poNo"])


def test_receipt_movement_is_reversed_only_with_its_receipt(company):
    create_partly_received_purchase_order(company)

    [movement] = company.admin.list_items("/stock-movements")

    assert get_error(request_reversal(company, movement)) == (422, "movement_belongs_to_receipt")


def test_reverse_action_is_offered_only_to_roles_that_write_stock(company):
    create_stocked_material(company, 100)

    actions = [
        company.get_user(role).list_items("/stock-movements")[0]["allowedActions"] for role in ("warehouse", "sales")
    ]

    assert actions == [["reverse"], []]
