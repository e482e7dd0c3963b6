from functools import partial
from uuid import UUID

import pytest

from seamport.approvals.models import Approval
from seamport.core.errors import ConflictError
from seamport.identity.authentication import build_actor
from seamport.identity.models import Company, User
from seamport.workflows.approvals import withdraw_request
from tests.approvals.factories import approve_request, create_approval, reject_request, request_decision
from tests.purchasing.factories import create_pending_purchase_order
from tests.sales_orders.factories import (
    amend_order,
    build_line,
    create_confirmed_order,
    create_order,
    create_pending_order,
    read_order,
)
from tests.support.api import get_error, run_concurrently


def request_submission(user, order):
    return user.request("POST", f"/orders/{order['id']}/submit")


@pytest.fixture
def large_draft(company):
    return create_order(company, lines=[build_line(qty=6000)])


@pytest.mark.parametrize(
    ("terms", "total", "expected_stage"),
    [
        ({}, "50000.00", "confirmed"),
        ({}, "50000.01", "pending_approval"),
        ({"currency": "USD", "exchangeRate": "7.10"}, "8000", "pending_approval"),
    ],
)
def test_only_a_base_total_above_the_threshold_needs_approval(company, terms, total, expected_stage):
    order = create_order(company, lines=[build_line(qty=1, unitPrice=total)], **terms)

    assert request_submission(company.get_user("sales"), order).json()["stage"] == expected_stage


def test_threshold_is_a_company_setting(company, large_draft):
    company.update_settings(approvalThreshold="60000")

    assert request_submission(company.admin, large_draft).json()["stage"] == "confirmed"


def test_submission_without_an_approver_is_refused(company, large_draft):
    assert get_error(request_submission(company.admin, large_draft)) == (422, "no_approver")
    assert read_order(company, large_draft)["stage"] == "draft"


def test_deactivated_user_is_not_an_approver(company, large_draft):
    company.update_user(company.add_user("admin"), active=False)

    assert get_error(request_submission(company.admin, large_draft)) == (422, "no_approver")


def test_approving_confirms_the_order(company):
    detail = approve_request(company, create_approval(company))

    assert (detail["approverId"], detail["order"]["stage"]) == (company.admin.id, "confirmed")


def test_rejecting_returns_the_order_to_draft_with_the_comment(company):
    order = reject_request(company, create_approval(company), "Ask for 10.50")["order"]

    assert (order["stage"], order["approval"]["comment"]) == ("draft", "Ask for 10.50")


def test_rejecting_requires_a_comment(company):
    response = request_decision(company.admin, create_approval(company), "rejected", " ")

    assert get_error(response) == (422, "comment_required")


def test_rejected_order_can_be_submitted_again(company):
    order = reject_request(company, create_approval(company))["order"]

    assert request_submission(company.get_user("sales"), order).json()["approval"]["status"] == "pending"


def test_requester_cannot_decide(company, large_draft):
    company.add_user("admin")
    approval = request_submission(company.admin, large_draft).json()["approval"]

    assert get_error(request_decision(company.admin, approval)) == (403, "own_approval")


def test_finance_decides_when_there_is_no_other_administrator(company, large_draft):
    finance = company.get_user("finance")
    approval = request_submission(company.admin, large_draft).json()["approval"]

    assert request_decision(finance, approval).json()["status"] == "approved"


@pytest.mark.parametrize("role", ["finance", "buyer"])
def test_other_roles_cannot_decide_while_an_administrator_can(company, role):
    assert get_error(request_decision(company.get_user(role), create_approval(company))) == (403, "not_approver")


def test_one_of_two_concurrent_decisions_succeeds(company):
    approval = create_approval(company)
    approve = partial(request_decision, company.admin, approval)
    reject = partial(request_decision, company.add_user("admin"), approval, "rejected", "Too cheap")

    assert sorted(response.status_code for response in run_concurrently([approve, reject])) == [200, 409]


def test_requester_withdraws_the_order_to_draft(company):
    order = company.get_user("sales").post(f"/orders/{create_pending_order(company)['id']}/withdraw")

    assert (order["stage"], order["approval"]["status"]) == ("draft", "withdrawn")


def test_another_user_cannot_withdraw(company):
    response = company.admin.request("POST", f"/approvals/{create_approval(company)['id']}/withdraw")

    assert get_error(response) == (403, "not_requester")


def test_withdrawn_request_cannot_be_decided(company):
    approval = create_approval(company)
    company.get_user("sales").post(f"/approvals/{approval['id']}/withdraw")

    assert get_error(request_decision(company.admin, approval)) == (409, "approval_not_pending")


def test_amendment_approved_while_its_withdrawal_waits_for_the_lock_is_not_withdrawn(company, session):
    amend_order(company, create_confirmed_order(company), lines=[build_line(qty=6000)])
    [pending] = company.admin.list_items("/approvals")
    requester = session.get_one(User, UUID(pending["requestedBy"]))
    actor = build_actor(requester, session.get_one(Company, requester.company_id))
    stale_approval = session.get_one(Approval, UUID(pending["id"]))
    approve_request(company, pending)

    with pytest.raises(ConflictError, match="no pending approval"):
        withdraw_request(session, actor, stale_approval.id)


@pytest.mark.parametrize(("decision", "expected_status"), [("approved", "ordered"), ("rejected", "draft")])
def test_decision_changes_the_status_of_a_purchase_order(company, decision, expected_status):
    approval = create_pending_purchase_order(company)["approval"]

    detail = request_decision(company.admin, approval, decision, "Checked against the quotation").json()

    assert detail["purchaseOrder"]["status"] == expected_status


def test_buyer_withdraws_a_purchase_order_from_the_inbox(company):
    approval = create_pending_purchase_order(company)["approval"]

    detail = company.get_user("buyer").post(f"/approvals/{approval['id']}/withdraw")

    assert (detail["status"], detail["purchaseOrder"]["status"]) == ("withdrawn", "draft")
