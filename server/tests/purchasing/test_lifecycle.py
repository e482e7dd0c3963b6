import pytest

from tests.activity.factories import list_activity
from tests.approvals.factories import approve_request, reject_request, request_decision
from tests.base_data.factories import create_material
from tests.purchasing.factories import (
    build_purchase_line,
    create_partly_received_purchase_order,
    create_pending_purchase_order,
    create_placed_purchase_order,
    create_purchase_order,
    receive_purchase_order,
)
from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import get_date, get_error, parse_success, run_concurrently


def request_action(user, purchase_order, action, body=None):
    return user.request("POST", f"/purchase-orders/{purchase_order['id']}/{action}", body)


def run_action(user, purchase_order, action, body=None):
    return parse_success(request_action(user, purchase_order, action, body))


def reload_purchase_order(user, purchase_order):
    return user.get(f"/purchase-orders/{purchase_order['id']}")


def create_draft_worth(company, amount, **overrides):
    lines = [build_purchase_line(create_material(company), "1", amount)]
    return create_purchase_order(company, lines=lines, **overrides)


@pytest.mark.parametrize(("amount", "expected_status"), [("50000.00", "ordered"), ("50000.01", "pending_approval")])
def test_approval_is_needed_strictly_above_the_threshold(company, amount, expected_status):
    submitted = run_action(company.get_user("buyer"), create_draft_worth(company, amount), "submit")

    assert submitted["status"] == expected_status


def test_threshold_applies_to_the_base_amount(company):
    draft = create_draft_worth(company, "8000", currency="USD", exchangeRate="7.10")

    assert run_action(company.get_user("buyer"), draft, "submit")["status"] == "pending_approval"


def test_submitting_without_an_approver_returns_422(company):
    response = request_action(company.admin, create_draft_worth(company, "60000"), "submit")

    assert get_error(response) == (422, "no_approver")


def test_placing_records_the_order_date(company):
    assert create_placed_purchase_order(company)["orderedDate"] == get_date()


def test_administrator_sees_the_pending_approval(company):
    pending = create_pending_purchase_order(company)

    approvals = company.admin.list_items("/approvals", status="pending")

    assert [approval["entityId"] for approval in approvals] == [pending["id"]]


def test_submitter_cannot_approve(company):
    pending = create_pending_purchase_order(company)

    assert request_decision(company.get_user("buyer"), pending["approval"]).status_code == 403


def test_approving_places_the_purchase_order(company):
    pending = create_pending_purchase_order(company)

    approve_request(company, pending["approval"])

    assert reload_purchase_order(company.admin, pending)["status"] == "ordered"


def test_rejecting_returns_it_to_draft_with_the_comment(company):
    pending = create_pending_purchase_order(company)

    reject_request(company, pending["approval"], "Ask for a second quote")

    rejected = reload_purchase_order(company.admin, pending)
    assert (rejected["status"], rejected["approval"]["comment"]) == ("draft", "Ask for a second quote")


def test_submitting_a_pending_purchase_order_again_does_not_place_it(company):
    pending = create_pending_purchase_order(company)
    company.update_settings(approvalThreshold="100000")

    assert get_error(request_action(company.admin, pending, "submit")) == (409, "invalid_transition")


def test_one_of_two_concurrent_submissions_succeeds(company):
    draft = create_purchase_order(company)

    responses = run_concurrently([lambda: request_action(company.admin, draft, "submit")] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_requester_withdraws_to_draft(company):
    withdrawn = run_action(company.get_user("buyer"), create_pending_purchase_order(company), "withdraw")

    assert (withdrawn["status"], withdrawn["approval"]["status"]) == ("draft", "withdrawn")


def test_withdrawal_by_another_user_returns_403(company):
    response = request_action(company.admin, create_pending_purchase_order(company), "withdraw")

    assert get_error(response) == (403, "not_requester")


def test_cancelling_stores_the_reason(company):
    cancelled = run_action(company.admin, create_placed_purchase_order(company), "cancel", {"reason": "Mill is full"})

    assert (cancelled["status"], cancelled["endReason"]) == ("cancelled", "Mill is full")


@pytest.mark.parametrize("create_record", [create_pending_purchase_order, create_partly_received_purchase_order])
def test_cancelling_a_pending_or_partly_received_purchase_order_returns_409(company, create_record):
    assert get_error(request_action(company.admin, create_record(company), "cancel")) == (409, "invalid_transition")


def test_closing_short_removes_the_rest_from_on_order(company):
    closed = run_action(company.admin, create_partly_received_purchase_order(company), "close")

    assert (closed["status"], closed["isClosedShort"]) == ("received", True)
    assert company.admin.get(f"/stock/{closed['lines'][0]['materialId']}")["onOrder"] == "0"


def test_closing_before_any_receipt_returns_409(company):
    response = request_action(company.admin, create_placed_purchase_order(company), "close")

    assert get_error(response) == (409, "invalid_transition")


@pytest.mark.parametrize(
    ("create_record", "role", "expected_actions"),
    [
        (create_purchase_order, "buyer", ["edit", "submit", "cancel"]),
        (create_purchase_order, "warehouse", []),
        (create_pending_purchase_order, "buyer", ["withdraw"]),
        (create_pending_purchase_order, "admin", []),
        (create_placed_purchase_order, "buyer", ["reschedule", "cancel", "receive"]),
        (create_partly_received_purchase_order, "buyer", ["reschedule", "close", "receive", "reverse_receipt"]),
        (create_partly_received_purchase_order, "warehouse", ["receive", "reverse_receipt"]),
        (create_partly_received_purchase_order, "sales", []),
    ],
)
def test_allowed_actions_follow_status_and_role(company, create_record, role, expected_actions):
    purchase_order = reload_purchase_order(company.get_user(role), create_record(company))

    assert purchase_order["allowedActions"] == expected_actions


def test_linked_order_records_each_step_as_activity(company):
    order = create_confirmed_order(company)
    receive_purchase_order(company, create_placed_purchase_order(company, orderIds=[order["id"]]))

    entries = list_activity(company.admin, order)

    assert [entry["code"] for entry in entries if entry["refType"] == "purchase_order"] == [
        "purchase_order_received",
        "purchase_order_placed",
        "purchase_order_linked",
    ]
