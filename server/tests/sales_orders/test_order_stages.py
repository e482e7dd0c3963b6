from functools import partial

import pytest

from tests.activity.factories import list_activity
from tests.sales_orders.factories import (
    advance_order,
    build_line,
    cancel_order,
    create_confirmed_order,
    create_order,
    create_pending_order,
    read_order,
    request_advance,
)
from tests.shipments.factories import create_shipment, void_shipment
from tests.support.api import get_date, get_error, run_concurrently


def test_submitting_a_draft_sets_the_confirmation_date(company):
    assert create_confirmed_order(company)["confirmedDate"] == get_date()


def test_one_of_two_concurrent_submissions_succeeds(company):
    submit = partial(company.admin.request, "POST", f"/orders/{create_order(company)['id']}/submit")

    assert sorted(response.status_code for response in run_concurrently([submit, submit])) == [200, 409]


def test_draft_within_the_threshold_advances_to_confirmed(company):
    assert advance_order(company, create_order(company), "confirmed")["stage"] == "confirmed"


def test_advancing_cannot_bypass_approval(company):
    order = create_order(company, lines=[build_line(qty=6000)])

    assert get_error(request_advance(company, order, "confirmed")) == (409, "submission_required")


@pytest.mark.parametrize("to_stage", ["draft", "confirmed", "cancelled"])
def test_pending_order_cannot_be_advanced(company, to_stage):
    response = request_advance(company, create_pending_order(company), to_stage, "No longer needed")

    assert get_error(response) == (409, "document_pending")


@pytest.mark.parametrize("to_stage", ["draft", "pending_approval", "confirmed", "in_production"])
def test_stage_moves_only_forward(company, to_stage):
    order = advance_order(company, create_confirmed_order(company), "in_production")

    assert get_error(request_advance(company, order, to_stage)) == (409, "invalid_transition")


def test_advancing_to_shipped_requires_a_shipment(company):
    response = request_advance(company, create_confirmed_order(company), "shipped")

    assert get_error(response) == (422, "shipment_required")


def test_partly_shipped_order_can_end_short(company):
    order = create_confirmed_order(company)
    create_shipment(company, order, qty=900)

    order = advance_order(company, order, "shipped")

    assert (order["stage"], order["shippedQty"]) == ("shipped", 900)


def test_closing_sets_the_end_date(company):
    order = create_confirmed_order(company)
    create_shipment(company, order, isFinal=True)

    assert advance_order(company, order, "closed")["endedDate"] == get_date()


def test_order_whose_shipments_are_all_voided_cannot_close(company):
    order = create_confirmed_order(company)
    void_shipment(company, create_shipment(company, order, isFinal=True))

    assert get_error(request_advance(company, order, "closed")) == (422, "shipment_required")


def test_cancelling_requires_a_reason(company):
    response = request_advance(company, create_confirmed_order(company), "cancelled", " ")

    assert get_error(response) == (422, "reason_required")


def test_order_with_a_shipment_cannot_be_cancelled(company):
    order = create_confirmed_order(company)
    create_shipment(company, order, qty=1)

    assert get_error(request_advance(company, order, "cancelled", "Too late")) == (422, "order_has_shipment")


def test_voided_shipment_does_not_block_cancelling(company):
    order = create_confirmed_order(company)
    void_shipment(company, create_shipment(company, order, qty=1))

    assert cancel_order(company, order)["stage"] == "cancelled"


def test_activity_records_the_reason_for_cancelling(company):
    order = advance_order(company, create_order(company), "cancelled", "Style dropped")

    entry = list_activity(company.admin, order)[0]

    assert entry["params"] == {"from": "draft", "to": "cancelled", "reason": "Style dropped"}


def test_draft_allows_editing_submitting_and_cancelling(company):
    assert set(create_order(company)["allowedActions"]) == {"edit", "edit_bom", "submit", "cancel"}


def test_pending_order_allows_only_its_requester_to_withdraw(company):
    order = create_pending_order(company)

    assert (order["allowedActions"], read_order(company, order)["allowedActions"]) == (["withdraw"], [])


def test_shipment_replaces_cancel_with_mark_shipped(company):
    order = create_confirmed_order(company)

    create_shipment(company, order, qty=1)

    changed_actions = set(order["allowedActions"]) ^ set(read_order(company, order)["allowedActions"])
    assert changed_actions == {"cancel", "mark_shipped"}


def test_shipped_order_allows_replacing_a_voided_shipment(company):
    order = create_confirmed_order(company)

    void_shipment(company, create_shipment(company, order, isFinal=True))

    assert "record_shipment" in read_order(company, order)["allowedActions"]


def test_reader_without_the_sales_role_has_no_actions(company):
    order = company.get_user("finance").get(f"/orders/{create_confirmed_order(company)['id']}")

    assert order["allowedActions"] == []
