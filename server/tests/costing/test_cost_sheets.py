from decimal import Decimal

import pytest

from tests.base_data.factories import create_customer, create_supplier, create_worker
from tests.costing.factories import create_cost_item, create_costed_order, get_cost_sheet, void_cost_item
from tests.inventory.factories import create_stocked_material, issue_stock, return_stock
from tests.ledger.factories import get_entry, get_open_amount, list_posted_entries, pay_entry, write_off_entry
from tests.production.factories import record_output, void_output
from tests.sales_orders.factories import cancel_order, create_confirmed_order
from tests.shipments.factories import create_shipment, void_shipment
from tests.support.api import generate_id


def get_figures(company, order, *names):
    sheet = get_cost_sheet(company, order)
    return tuple(sheet[name] for name in names)


def test_costs_of_30000_on_1000_shipped_pieces_give_a_unit_cost_of_30(company):
    order = create_costed_order(company)
    create_shipment(company, order, isFinal=True)

    figures = get_figures(company, order, "materialCost", "labourCost", "otherCost", "unitCost")

    assert figures == ("20000.00", "8000.00", "2000.00", "30.00")


def test_partly_shipped_order_uses_the_ordered_pieces_and_value(company):
    order = create_costed_order(company)
    create_shipment(company, order, 500)

    assert get_figures(company, order, "unitCost", "revenue", "isProvisional") == ("30.00", "40000.00", True)


def test_order_that_has_finished_shipping_uses_the_shipped_pieces_and_value(company):
    order = create_costed_order(company)
    create_shipment(company, order, 800, isFinal=True)

    assert get_figures(company, order, "unitCost", "revenue", "isProvisional") == ("37.50", "32000.00", False)


def test_ordered_pieces_apply_again_when_every_shipment_is_voided(company):
    order = create_costed_order(company)
    void_shipment(company, create_shipment(company, order, 800, isFinal=True))

    assert get_figures(company, order, "unitCost", "isProvisional") == ("30.00", True)


def test_margin_is_profit_over_revenue(company):
    assert get_figures(company, create_costed_order(company), "profit", "marginPct") == ("10000.00", "25.0")


def test_cancelled_order_has_its_costs_and_no_revenue(company):
    order = cancel_order(company, create_costed_order(company))

    assert get_figures(company, order, "profit", "marginPct") == ("-30000.00", None)


def test_material_cost_is_issues_less_returns(company):
    order, material = create_confirmed_order(company), create_stocked_material(company, 100, "10")
    issue_stock(company, material, 100, order)
    return_stock(company, material, 30, order)

    assert get_cost_sheet(company, order)["materialCost"] == "700.00"


def test_raising_the_piece_rate_leaves_earlier_labour_cost_unchanged(company):
    order, worker = create_confirmed_order(company), create_worker(company, pieceRate="2")
    record_output(company, order, 100, worker=worker)

    company.admin.patch(f"/workers/{worker['id']}", {"version": 1, "pieceRate": "3"})

    assert get_cost_sheet(company, order)["labourCost"] == "200.00"


def test_voided_records_cost_nothing(company):
    order = create_confirmed_order(company)
    void_output(company, record_output(company, order))
    void_cost_item(company, create_cost_item(company, order))

    assert get_cost_sheet(company, order)["totalCost"] == "0.00"


def test_written_off_receivable_reduces_the_profit(company):
    order = create_costed_order(company)
    create_shipment(company, order, isFinal=True)
    [receivable] = list_posted_entries(company, "receivable")
    pay_entry(company, receivable, 38500)

    write_off_entry(company, receivable)

    assert get_figures(company, order, "writtenOffAmount", "profit") == ("1500.00", "8500.00")


def test_written_off_payable_raises_the_profit(company):
    order = create_confirmed_order(company)
    item = create_cost_item(company, order, 2000, supplierId=create_supplier(company)["id"])

    write_off_entry(company, {"id": item["payableId"]})

    assert get_cost_sheet(company, order)["profit"] == "10000.00"


def test_source_rows_sum_to_the_totals(company):
    sources = company.admin.get(f"/cost-sheets/{create_costed_order(company)['id']}/sources")

    totals = [sum(Decimal(row["amount"]) for row in sources[name]) for name in ("materials", "labour", "costItems")]

    assert totals == [20000, 8000, 2000]


def test_foreign_cost_item_counts_at_its_rate(company):
    order = create_confirmed_order(company)

    create_cost_item(company, order, 100, currency="USD", exchangeRate="7.10")

    assert get_cost_sheet(company, order)["otherCost"] == "710.00"


def test_cost_item_that_names_a_supplier_posts_a_payable(company):
    supplier = create_supplier(company)

    create_cost_item(company, create_confirmed_order(company), 2000, supplierId=supplier["id"])

    [payable] = list_posted_entries(company, "payable")
    assert (payable["partyId"], payable["openAmount"]) == (supplier["id"], "2000.00")


def test_cost_item_without_a_supplier_posts_nothing(company):
    create_cost_item(company, create_confirmed_order(company))

    assert company.admin.list_items("/ledger-entries") == []


def test_voiding_a_cost_item_voids_its_payable_and_frees_the_payment(company):
    item = create_cost_item(company, create_confirmed_order(company), supplierId=create_supplier(company)["id"])
    [payable] = list_posted_entries(company, "payable")
    payment = pay_entry(company, payable)

    void_cost_item(company, item)

    assert (get_entry(company, payable)["status"], get_open_amount(company, payment)) == ("voided", 2000)


def test_cost_item_may_refer_to_a_cancelled_order(company):
    order = cancel_order(company, create_confirmed_order(company))

    assert create_cost_item(company, order)["orderId"] == order["id"]


def test_replayed_cost_item_counts_once(company):
    order, item_id = create_confirmed_order(company), generate_id()

    for _ in range(2):
        create_cost_item(company, order, 2000, id=item_id)

    assert get_cost_sheet(company, order)["otherCost"] == "2000.00"


def test_list_filters_the_orders_that_have_finished_shipping(company):
    create_confirmed_order(company)
    shipped_order = create_confirmed_order(company)
    create_shipment(company, shipped_order, isFinal=True)

    sheets = company.admin.list_items("/cost-sheets", isProvisional=False)

    assert [sheet["orderId"] for sheet in sheets] == [shipped_order["id"]]


def test_list_search_matches_the_customer_name(company):
    create_confirmed_order(company)
    order = create_confirmed_order(company, customerId=create_customer(company, name="Maison Arlet")["id"])

    assert [sheet["orderId"] for sheet in company.admin.list_items("/cost-sheets", search="arlet")] == [order["id"]]


@pytest.mark.parametrize(("is_provisional", "expected_count"), [(True, 1), (False, 0)])
def test_list_filters_an_order_with_only_voided_shipments_as_provisional(company, is_provisional, expected_count):
    void_shipment(company, create_shipment(company, create_confirmed_order(company), isFinal=True))
    assert len(company.admin.list_items("/cost-sheets", isProvisional=is_provisional)) == expected_count
