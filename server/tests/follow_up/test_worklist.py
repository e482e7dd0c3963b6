import pytest

from tests.follow_up.factories import (
    assign_milestone,
    create_scheduled_order,
    get_milestone,
    reschedule_milestone,
    run_action,
)
from tests.sales_orders.factories import cancel_order


@pytest.fixture
def order(company):
    """An order with steps due 2 days ago, today, in 6 days and in 7 days."""
    order = create_scheduled_order(company, age_days=12)
    reschedule_milestone(company, order, "fabric_received", 6)
    reschedule_milestone(company, order, "pp_sample_approved", 7)
    return order


def list_codes(company, **query):
    return [item["code"] for item in company.admin.list_items("/milestones", **query)]


def test_worklist_lists_steps_due_within_a_week_earliest_first(company, order):
    items = company.admin.list_items("/milestones")

    assert [(item["code"], item["dueInDays"]) for item in items] == [
        ("lab_dip_approved", -2),
        ("materials_ordered", 0),
        ("fabric_received", 6),
    ]
    assert {item["order"]["orderNo"] for item in items} == {order["orderNo"]}


@pytest.mark.usefixtures("order")
@pytest.mark.parametrize(
    ("period", "expected_codes"),
    [
        ("overdue", ["lab_dip_approved"]),
        ("today", ["materials_ordered"]),
        ("week", ["fabric_received"]),
        (["overdue", "today"], ["lab_dip_approved", "materials_ordered"]),
    ],
)
def test_period_filters_the_items(company, period, expected_codes):
    assert list_codes(company, period=period) == expected_codes


@pytest.mark.usefixtures("order")
def test_counts_cover_every_period(company):
    assert company.admin.get("/milestones", period="today")["counts"] == {"overdue": 1, "today": 1, "week": 1}


def test_owner_filter_separates_assigned_steps_from_those_of_the_order_owner(company, order):
    buyer = company.get_user("buyer")

    assign_milestone(company, get_milestone(company, order, "materials_ordered"), buyer)

    assert list_codes(company, ownerId=buyer.id) == ["materials_ordered"]
    assert list_codes(company, ownerId=company.admin.id) == ["lab_dip_approved", "fabric_received"]


def test_completed_step_leaves_the_worklist(company, order):
    run_action(company, order, "lab_dip_approved", "complete")

    assert list_codes(company, period="overdue") == []


def test_cancelled_order_leaves_the_worklist(company, order):
    cancel_order(company, order)

    assert list_codes(company) == []


@pytest.mark.usefixtures("order")
def test_search_matches_the_customer_po_number(company):
    create_scheduled_order(company, age_days=5, customerPoNo="45001")

    assert list_codes(company, search="4500") == ["lab_dip_approved"]


@pytest.mark.usefixtures("order")
def test_cursor_continues_the_worklist(company):
    cursor = company.admin.get("/milestones", limit=2)["nextCursor"]

    assert list_codes(company, cursor=cursor) == ["fabric_received"]
