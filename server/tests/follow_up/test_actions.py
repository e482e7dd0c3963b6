from functools import partial

import pytest

from seamport.follow_up import service
from tests.activity.factories import list_activity
from tests.follow_up.factories import (
    assign_milestone,
    build_custom_milestone,
    create_scheduled_order,
    get_milestone,
    get_milestones,
    get_status,
    get_tracking,
    reschedule_milestone,
    run_action,
)
from tests.production.factories import record_output
from tests.sales_orders.factories import cancel_order, create_order
from tests.shipments.factories import create_shipment
from tests.support.api import generate_id, get_date, get_error, run_concurrently

RESCHEDULE = {"plannedDate": "2090-01-01", "reason": "Second submission"}


@pytest.fixture
def order(company):
    return create_scheduled_order(company)


@pytest.fixture
def lab_dip(company, order):
    return get_milestone(company, order, "lab_dip_approved")


def request_action(user, milestone, action, body=None):
    return user.request("POST", f"/milestones/{milestone['id']}/{action}", body or {})


def test_completion_defaults_to_today(company, order):
    assert run_action(company, order, "lab_dip_approved", "complete")["completedDate"] == get_date()


def test_completion_can_be_backdated_with_a_note(company, order):
    milestone = run_action(company, order, "lab_dip_approved", "complete", completedDate=get_date(-3), note="Option B")

    assert (milestone["completedDate"], milestone["note"]) == (get_date(-3), "Option B")


def test_completion_in_the_future_returns_422(company, lab_dip):
    response = request_action(company.admin, lab_dip, "complete", {"completedDate": get_date(1)})

    assert get_error(response) == (422, "date_in_future")


def test_only_one_of_two_concurrent_completions_succeeds(company, lab_dip):
    responses = run_concurrently([partial(request_action, company.admin, lab_dip, "complete")] * 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("action", ["complete", "skip"])
def test_shipped_step_cannot_be_finished_by_hand(company, order, action):
    response = request_action(company.admin, get_milestone(company, order, "shipped"), action)

    assert get_error(response) == (409, "step_action_unavailable")


@pytest.mark.parametrize("action", ["complete", "skip"])
def test_finished_step_can_be_reopened(company, order, action):
    run_action(company, order, "lab_dip_approved", action)

    milestone = run_action(company, order, "lab_dip_approved", "reopen")

    assert (milestone["status"], milestone["completedDate"]) == ("open", None)


def test_reopening_an_automatic_completion_overrules_later_records(company, order):
    record_output(company, order, 10, "cutting")
    run_action(company, order, "cutting_started", "reopen")

    record_output(company, order, 10, "cutting")

    assert get_status(company, order, "cutting_started") == "open"


def test_reopening_a_manual_completion_restores_automatic_completion(company, order):
    run_action(company, order, "cutting_started", "complete")
    run_action(company, order, "cutting_started", "reopen")

    record_output(company, order, 10, "cutting")

    assert get_status(company, order, "cutting_started") == "completed"


def test_step_skipped_by_shipping_can_be_completed_but_not_reopened(company, order):
    create_shipment(company, order, isFinal=True)

    assert get_milestone(company, order, "final_inspection")["allowedActions"] == ["complete", "edit"]


def test_steps_of_a_cancelled_order_are_read_only(company, order, lab_dip):
    cancel_order(company, order)

    assert get_error(request_action(company.admin, lab_dip, "complete")) == (409, "step_action_unavailable")


def test_rescheduling_keeps_the_baseline_and_stores_the_reason(company, order):
    milestone = reschedule_milestone(company, order, "lab_dip_approved", 14)

    assert (milestone["baselineDate"], milestone["plannedDate"]) == (get_date(10), get_date(14))
    assert milestone["rescheduleReason"] == "Mill is behind"


def test_rescheduling_without_a_reason_returns_422(company, lab_dip):
    assert request_action(company.admin, lab_dip, "reschedule", {**RESCHEDULE, "reason": " "}).status_code == 422


def test_rescheduling_is_recorded_in_the_order_history(company, order):
    reschedule_milestone(company, order, "lab_dip_approved", 14)

    entries = list_activity(company.admin, order)

    params = next(entry["params"] for entry in entries if entry["code"] == "milestone_rescheduled")
    assert (params["oldDate"], params["newDate"], params["reason"]) == (get_date(10), get_date(14), "Mill is behind")


def test_unassigned_steps_follow_a_change_of_the_order_owner(company, order, lab_dip):
    buyer, sales = company.get_user("buyer"), company.get_user("sales")
    assign_milestone(company, lab_dip, buyer)

    company.admin.patch(f"/orders/{order['id']}", {"version": order["version"], "ownerId": sales.id})

    milestones = get_milestones(company, order)
    assert milestones["lab_dip_approved"]["owner"]["id"] == buyer.id
    assert milestones["final_inspection"]["owner"]["id"] == sales.id


def test_stale_edit_returns_409(company, lab_dip):
    assign_milestone(company, lab_dip, company.get_user("buyer"))

    response = company.admin.request("PATCH", f"/milestones/{lab_dip['id']}", {"version": 1, "note": "Late"})

    assert get_error(response) == (409, "stale_version")


def test_step_cannot_be_assigned_to_a_deactivated_user(company, lab_dip):
    buyer = company.get_user("buyer")
    company.update_user(buyer, active=False)

    response = company.admin.request("PATCH", f"/milestones/{lab_dip['id']}", {"version": 1, "ownerId": buyer.id})

    assert get_error(response) == (422, "user_deactivated")


@pytest.mark.parametrize(("action", "body"), [("complete", {}), ("reschedule", RESCHEDULE)])
def test_owner_without_the_sales_role_may_act_on_the_step(company, lab_dip, action, body):
    buyer = company.get_user("buyer")
    assign_milestone(company, lab_dip, buyer)

    assert request_action(buyer, lab_dip, action, body).status_code == 200


@pytest.mark.parametrize(("action", "body"), [("complete", {}), ("reschedule", RESCHEDULE)])
def test_other_users_without_the_sales_role_get_403(company, lab_dip, action, body):
    assert get_error(request_action(company.get_user("buyer"), lab_dip, action, body)) == (403, "role_required")


def test_owner_without_the_sales_role_is_offered_complete_and_reschedule_only(company, lab_dip):
    buyer = company.get_user("buyer")
    assign_milestone(company, lab_dip, buyer)

    assert buyer.get(f"/milestones/{lab_dip['id']}")["allowedActions"] == ["complete", "reschedule"]


def test_custom_step_is_inserted_by_date(company, order):
    company.admin.post("/milestones", build_custom_milestone(order, plannedDate=get_date(20)))

    assert list(get_milestones(company, order))[3:6] == ["materials_ordered", "custom", "fabric_received"]


def test_custom_step_added_after_shipping_is_not_skipped(company, order):
    create_shipment(company, order, isFinal=True)

    company.admin.post("/milestones", build_custom_milestone(order, name="Courier the documents"))
    record_output(company, order, 10)

    assert get_status(company, order, "custom") == "open"


def test_replayed_custom_step_is_added_once(company, order):
    request = build_custom_milestone(order, id=generate_id())

    run_concurrently([partial(company.admin.post, "/milestones", request)] * 3)

    assert [step["code"] for step in get_tracking(company, order)["milestones"]].count("custom") == 1


def test_draft_order_accepts_no_custom_step(company):
    response = company.admin.request("POST", "/milestones", build_custom_milestone(create_order(company)))

    assert get_error(response) == (409, "order_not_in_follow_up")


def test_custom_step_above_the_limit_returns_422(company, order, monkeypatch):
    monkeypatch.setattr(service, "MAX_MILESTONES_PER_ORDER", 14)

    response = company.admin.request("POST", "/milestones", build_custom_milestone(order))

    assert get_error(response) == (422, "too_many_steps")
