from functools import partial

import pytest

from tests.base_data.factories import create_material
from tests.follow_up.factories import (
    create_fabric,
    create_scheduled_order,
    create_scheduled_order_needing,
    get_milestone,
    get_milestones,
    get_status,
    place_purchase,
    receive_payment,
    run_action,
)
from tests.inventory.factories import issue_stock, receive_stock, reverse_movement
from tests.ledger.factories import create_deposit, void_entry
from tests.letters_of_credit.factories import create_letter_of_credit
from tests.production.factories import build_output, record_output, void_output
from tests.purchasing.factories import build_purchase_line, create_purchase_order, receive_purchase_order
from tests.sales_orders.factories import (
    advance_order,
    amend_order,
    build_line,
    cancel_order,
    create_order,
    update_order,
)
from tests.samples.factories import build_bom_line
from tests.shipments.factories import create_shipment
from tests.support.api import get_date, run_concurrently


@pytest.fixture
def fabric(company):
    return create_fabric(company)


def list_open_codes(company, order):
    return [code for code, milestone in get_milestones(company, order).items() if milestone["status"] == "open"]


def test_receipt_completes_the_deposit_step_on_its_date(company):
    order = create_scheduled_order(company, age_days=5, depositPct="30")

    receive_payment(company, order, "3000", date=get_date(-2))

    assert get_milestone(company, order, "deposit_received")["completedDate"] == get_date(-2)


def test_letter_of_credit_completes_the_deposit_step(company):
    order = create_scheduled_order(company, paymentMethod="lc")

    create_letter_of_credit(company, order)

    assert get_status(company, order, "deposit_received") == "completed"


def test_placed_purchase_order_completes_materials_ordered_only(company, fabric):
    order = create_scheduled_order_needing(company, fabric)

    place_purchase(company, order, fabric)

    assert get_status(company, order, "materials_ordered") == "completed"
    assert get_status(company, order, "fabric_received") == "open"


def test_draft_purchase_order_leaves_materials_ordered_open(company, fabric):
    order = create_scheduled_order_needing(company, fabric)

    create_purchase_order(company, orderIds=[order["id"]], lines=[build_purchase_line(fabric, "1260")])

    assert get_status(company, order, "materials_ordered") == "open"


def test_receiving_3760_against_3600_plus_wastage_completes_fabric_received(company, fabric):
    order = create_scheduled_order_needing(company, fabric, lines=[build_line(qty=3000)])

    receive_purchase_order(company, place_purchase(company, order, fabric, "3780"), "3760")

    assert get_status(company, order, "fabric_received") == "completed"


def test_receiving_less_than_the_requirement_leaves_fabric_received_open(company, fabric):
    order = create_scheduled_order_needing(company, fabric)

    receive_purchase_order(company, place_purchase(company, order, fabric), "1199")

    assert get_status(company, order, "fabric_received") == "open"


def test_backdated_receipt_completes_fabric_received_on_its_date(company, fabric):
    order = create_scheduled_order_needing(company, fabric, age_days=40)

    receive_stock(company, fabric, "1200", date=get_date(-6))

    assert get_milestone(company, order, "fabric_received")["completedDate"] == get_date(-6)


def test_stock_on_hand_completes_both_fabric_steps_at_confirmation(company, fabric):
    receive_stock(company, fabric, "1200")

    order = create_scheduled_order_needing(company, fabric)

    assert not {"materials_ordered", "fabric_received"} & set(list_open_codes(company, order))


def test_fabric_received_stays_completed_when_the_fabric_is_issued(company, fabric):
    order = create_scheduled_order_needing(company, fabric)
    receive_stock(company, fabric, "1200")

    issue_stock(company, fabric, "1200", order)

    assert get_status(company, order, "fabric_received") == "completed"


def test_issue_completes_fabric_received_for_an_order_that_had_no_priority(company, fabric):
    receive_stock(company, fabric, "1200")
    create_scheduled_order_needing(company, fabric)
    second_order = create_scheduled_order_needing(company, fabric)

    issue_stock(company, fabric, "1200", second_order)

    assert get_status(company, second_order, "fabric_received") == "completed"


def test_issue_to_a_draft_order_succeeds_without_milestones(company, fabric):
    receive_stock(company, fabric, "10")
    order = create_order(company)

    issue_stock(company, fabric, "10", order)

    assert get_milestones(company, order) == {}


def test_purchase_for_another_order_does_not_reopen_fabric_received(company, fabric):
    receive_stock(company, fabric, "1200")
    order = create_scheduled_order_needing(company, fabric)

    place_purchase(company, create_scheduled_order_needing(company, fabric), fabric)

    assert get_status(company, order, "fabric_received") == "completed"


def test_cancelling_an_order_passes_its_stock_to_the_next_order(company, fabric):
    receive_stock(company, fabric, "1200")
    first_order, second_order = (
        create_scheduled_order_needing(company, fabric),
        create_scheduled_order_needing(company, fabric),
    )
    assert get_status(company, second_order, "fabric_received") == "open"

    cancel_order(company, first_order)

    assert get_status(company, second_order, "fabric_received") == "completed"


def test_material_steps_are_manual_without_fabric_in_the_bom(company):
    trim = create_material(company, kind="trim")
    order = create_scheduled_order_needing(company, trim)

    receive_stock(company, trim, "2000")

    assert {"materials_ordered", "fabric_received"} <= set(list_open_codes(company, order))


def test_amendment_reopens_fabric_received_when_stock_no_longer_covers_it(company, fabric):
    receive_stock(company, fabric, "1200")
    order = create_scheduled_order_needing(company, fabric)

    amend_order(company, order, lines=[build_line(qty=1100)])

    assert get_status(company, order, "fabric_received") == "open"


def test_bom_edit_reopens_fabric_received_when_stock_no_longer_covers_it(company, fabric):
    receive_stock(company, fabric, "1200")
    order = create_scheduled_order_needing(company, fabric)

    update_order(company, order, bom=[build_bom_line(fabric, usagePerPiece="1.3")])

    assert get_status(company, order, "fabric_received") == "open"


def test_reversing_the_receipt_reopens_fabric_received(company, fabric):
    order = create_scheduled_order_needing(company, fabric)

    reverse_movement(company, receive_stock(company, fabric, "1200"))

    assert get_status(company, order, "fabric_received") == "open"


@pytest.mark.parametrize(("process", "code"), [("cutting", "cutting_started"), ("sewing", "sewing_started")])
def test_first_output_completes_its_step_on_its_date(company, process, code):
    order = create_scheduled_order(company, age_days=50)

    record_output(company, order, 10, process, date=get_date(-3))
    record_output(company, order, 10, process)

    assert get_milestone(company, order, code)["completedDate"] == get_date(-3)


@pytest.mark.parametrize(("packed_qty", "expected_status"), [(969, "open"), (970, "completed")])
def test_packing_completes_at_the_quantity_less_tolerance(company, packed_qty, expected_status):
    order = create_scheduled_order(company)

    record_output(company, order, packed_qty)

    assert get_status(company, order, "packing_completed") == expected_status


def test_concurrent_output_records_complete_packing_together(company):
    order = create_scheduled_order(company)
    requests = [build_output(company, order, 250) for _ in range(4)]

    run_concurrently([partial(company.admin.post, "/production-records", request) for request in requests])

    assert get_status(company, order, "packing_completed") == "completed"


def test_voiding_the_output_reopens_its_step(company):
    order = create_scheduled_order(company)

    void_output(company, record_output(company, order, 10, "cutting"))

    assert get_status(company, order, "cutting_started") == "open"


def test_step_completed_by_hand_is_not_reopened_by_a_void(company):
    order = create_scheduled_order(company)
    run_action(company, order, "cutting_started", "complete")

    void_output(company, record_output(company, order, 10, "cutting"))

    assert get_status(company, order, "cutting_started") == "completed"


def test_final_shipment_completes_shipped_and_skips_earlier_open_steps(company):
    order = create_scheduled_order(company)

    create_shipment(company, order, isFinal=True)

    assert get_status(company, order, "shipped") == "completed"
    assert get_status(company, order, "final_inspection") == "skipped"
    assert list_open_codes(company, order) == ["balance_received"]


@pytest.mark.parametrize(("amount", "expected_status"), [("9999.99", "open"), ("10000", "completed")])
def test_balance_completes_when_every_receivable_is_settled(company, amount, expected_status):
    order = create_scheduled_order(company)
    receive_payment(company, order, amount)

    create_shipment(company, order, isFinal=True)

    assert get_status(company, order, "balance_received") == expected_status


def test_balance_stays_open_until_the_order_has_shipped(company):
    order = create_scheduled_order(company)
    receive_payment(company, order, "10000")

    create_shipment(company, order, 500)

    assert get_status(company, order, "balance_received") == "open"


def test_closing_skips_every_open_step(company):
    order = create_scheduled_order(company)
    create_shipment(company, order, isFinal=True)

    advance_order(company, order, "closed")

    assert list_open_codes(company, order) == []


def test_cancelling_skips_every_open_step(company):
    order = create_scheduled_order(company)

    cancel_order(company, order)

    assert list_open_codes(company, order) == []


def test_voiding_an_unexpected_deposit_skips_its_step_again(company):
    order = create_scheduled_order(company, depositPct="0")

    void_entry(company, create_deposit(company, order, 100))

    assert get_status(company, order, "deposit_received") == "skipped"
