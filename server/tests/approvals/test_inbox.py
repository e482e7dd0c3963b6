import pytest

from tests.approvals.factories import approve_request, create_approval, reject_request
from tests.sales_orders.factories import build_line, create_order
from tests.support.api import get_error


def list_approval_ids(user, **filters):
    return [approval["id"] for approval in user.list_items("/approvals", **filters)]


@pytest.mark.parametrize(("role", "expected_actions"), [("admin", ["decide"]), ("sales", ["withdraw"])])
def test_approver_and_requester_see_the_request(company, role, expected_actions):
    create_approval(company)

    (approval,) = company.get_user(role).list_items("/approvals")

    assert approval["allowedActions"] == expected_actions


@pytest.mark.parametrize("role", ["finance", "buyer"])
def test_other_users_do_not_see_the_request(company, role):
    approval = create_approval(company)
    user = company.get_user(role)

    assert list_approval_ids(user) == []
    assert get_error(user.request("GET", f"/approvals/{approval['id']}")) == (404, "not_found")


def test_finance_sees_the_request_of_the_only_administrator(company):
    finance = company.get_user("finance")
    draft = create_order(company, lines=[build_line(qty=6000)])

    order = company.admin.post(f"/orders/{draft['id']}/submit")

    assert list_approval_ids(finance) == [order["approval"]["id"]]


def test_list_filters_by_status(company):
    pending_approval = create_approval(company)
    approve_request(company, create_approval(company))

    assert list_approval_ids(company.admin, status="pending") == [pending_approval["id"]]


@pytest.mark.parametrize(("scope", "expected_count"), [("received", 1), ("requested", 0)])
def test_list_filters_by_scope(company, scope, expected_count):
    create_approval(company)

    assert len(list_approval_ids(company.admin, scope=scope)) == expected_count


def test_list_searches_document_numbers(company):
    create_approval(company)
    second_approval = create_approval(company)

    assert list_approval_ids(company.admin, search="so-0002") == [second_approval["id"]]


def test_detail_holds_the_lines_of_the_order(company):
    detail = company.admin.get(f"/approvals/{create_approval(company)['id']}")

    assert [(line["qty"], line["unitPrice"]) for line in detail["order"]["lines"]] == [(6000, "10")]


def test_amount_is_withheld_after_the_requester_loses_the_sales_role(company):
    create_approval(company)
    requester = company.get_user("sales")
    company.update_user(requester, role="warehouse")

    (approval,) = requester.list_items("/approvals")

    assert (approval["amount"], approval["baseAmount"]) == (None, None)


def test_home_counts_the_requests_that_the_user_may_decide(company):
    create_approval(company)

    counts = [company.get_user(role).get("/home")["pendingApprovalCount"] for role in ("admin", "sales")]

    assert counts == [1, 0]


def test_approver_is_notified_of_a_request(company):
    approval = create_approval(company)

    (message,) = company.admin.list_items("/messages")

    assert (message["kind"], message["refId"]) == ("approval", approval["id"])


def test_requester_is_notified_of_the_rejection_comment(company):
    reject_request(company, create_approval(company), "Ask for 10.50")

    (message,) = company.get_user("sales").list_items("/messages")

    assert "Ask for 10.50" in message["text"]
