from tests.base_data.factories import archive_record, create_material, create_supplier
from tests.inventory.factories import create_stocked_material, issue_stock, return_stock
from tests.purchasing.factories import (
    build_purchase_line,
    create_order_needing,
    create_placed_purchase_order,
    create_purchase_order,
    create_supplied_material,
    get_suggested_qty,
    list_suggestions,
    receive_purchase_order,
)
from tests.sales_orders.factories import build_line, cancel_order, create_confirmed_order, create_order
from tests.samples.factories import build_bom_line, create_sample


def test_suggestion_includes_wastage(company):
    material = create_material(company)
    create_order_needing(company, material, qty=1000, usage="1.2", wastage="5")

    assert get_suggested_qty(company, material) == "1260"


def test_exact_requirement_is_not_rounded_up(company):
    material = create_material(company)
    create_order_needing(company, material, qty=1000, usage="1.5", wastage="10")

    assert get_suggested_qty(company, material) == "1650"


def test_order_lines_are_summed_before_rounding(company):
    material = create_material(company)
    lines = [build_line(size=size, qty=qty) for size, qty in (("S", 333), ("M", 333), ("L", 334))]
    create_order_needing(company, material, lines=lines)

    assert get_suggested_qty(company, material) == "1260"


def test_orders_are_summed_before_rounding_up(company):
    material = create_material(company)
    create_order_needing(company, material, qty=1, usage="1.2", wastage="0")
    create_order_needing(company, material, qty=1, usage="1.2", wastage="0")

    assert get_suggested_qty(company, material) == "3"


def test_bom_line_limited_to_a_colour_counts_only_that_colour(company):
    material = create_material(company)
    sample = create_sample(company, bom=[build_bom_line(material, wastagePct="0", colours=["Navy"])])
    lines = [build_line(colour="Navy", qty=600), build_line(colour="White", qty=400)]
    create_confirmed_order(company, sampleId=sample["id"], lines=lines)

    assert get_suggested_qty(company, material) == "720"


def test_excess_issue_to_one_order_does_not_hide_the_shortage_of_another(company):
    material = create_stocked_material(company, 1400)
    first_order = create_order_needing(company, material, qty=1000)
    create_order_needing(company, material, qty=500)

    issue_stock(company, material, 1400, first_order)

    assert get_suggested_qty(company, material) == "630"


def test_required_qty_is_net_of_issues_and_returns(company):
    material = create_stocked_material(company, 300)
    order = create_order_needing(company, material)

    issue_stock(company, material, 300, order)
    return_stock(company, material, 100, order)

    assert list_suggestions(company)[0]["requiredQty"] == "1060"


def test_suggestion_adds_safety_stock_and_subtracts_stock_and_on_order(company):
    material = create_stocked_material(company, 180, safetyStock="100")
    create_order_needing(company, material, qty=620, usage="1", wastage="0")
    create_placed_purchase_order(company, lines=[build_purchase_line(material, "200")])

    [suggestion] = list_suggestions(company)

    fields = ("requiredQty", "safetyStock", "onHand", "onOrder", "suggestedQty")
    assert [suggestion[field] for field in fields] == ["620", "100", "180", "200", "340"]


def test_safety_stock_alone_creates_a_suggestion(company):
    material = create_stocked_material(company, 30, safetyStock="100")

    assert get_suggested_qty(company, material) == "70"


def test_covered_material_is_not_listed(company):
    create_order_needing(company, create_stocked_material(company, 1260))

    assert list_suggestions(company) == []


def test_draft_order_creates_no_demand(company):
    sample = create_sample(company, bom=[build_bom_line(create_material(company))])
    create_order(company, sampleId=sample["id"])

    assert list_suggestions(company) == []


def test_cancelled_order_creates_no_demand(company):
    cancel_order(company, create_order_needing(company, create_material(company)))

    assert list_suggestions(company) == []


def test_draft_purchase_order_is_on_order_but_not_placed(company):
    material = create_material(company, safetyStock="500")
    create_placed_purchase_order(company, lines=[build_purchase_line(material, "200")])
    create_purchase_order(company, lines=[build_purchase_line(material, "50")])

    [suggestion] = list_suggestions(company)

    assert (suggestion["onOrder"], suggestion["unplacedQty"]) == ("250", "50")


def test_over_received_line_does_not_reduce_on_order(company):
    material, undelivered_material = create_material(company, safetyStock="500"), create_material(company)
    lines = [build_purchase_line(material, "100"), build_purchase_line(undelivered_material)]
    purchase_order = create_placed_purchase_order(company, lines=lines)
    create_placed_purchase_order(company, lines=[build_purchase_line(material, "50")])

    receive_purchase_order(company, purchase_order, lines=[{"materialId": material["id"], "qty": "105"}])

    assert list_suggestions(company)[0]["onOrder"] == "50"


def test_suggestion_lists_the_orders_that_still_need_the_material(company):
    material = create_stocked_material(company, 1260)
    issued_order = create_order_needing(company, material)
    waiting_order = create_order_needing(company, material, qty=500)
    issue_stock(company, material, 1260, issued_order)

    [suggestion] = list_suggestions(company)

    assert suggestion["orders"] == [
        {"orderId": waiting_order["id"], "orderNo": waiting_order["orderNo"], "remainingQty": "630"}
    ]


def test_price_falls_back_to_the_average_cost(company):
    create_stocked_material(company, 10, unit_cost="12.5", safetyStock="100")

    assert list_suggestions(company)[0]["price"] == "12.5"


def test_archived_material_keeps_no_safety_stock(company):
    archive_record(company, "/materials", create_material(company, safetyStock="100"))

    assert list_suggestions(company) == []


def test_archived_supplier_is_not_suggested(company):
    supplier = create_supplier(company)
    create_supplied_material(company, supplierId=supplier["id"], safetyStock="100")

    archive_record(company, "/parties", supplier)

    assert list_suggestions(company)[0]["supplierId"] is None


def test_search_matches_the_material_name(company):
    create_material(company, name="Rib", safetyStock="1")
    create_material(company, name="Jersey", safetyStock="1")

    assert [suggestion["name"] for suggestion in list_suggestions(company, search="rib")] == ["Rib"]
