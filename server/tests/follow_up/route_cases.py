from tests.follow_up.factories import (
    build_custom_milestone,
    build_template,
    create_scheduled_order,
    get_milestone,
    run_action,
)
from tests.support.api import get_date
from tests.support.route_case import ADMIN, ALL_ROLES, SALES, RouteCase, RouteRequest, build_record_request


def create_open_milestone(company):
    return get_milestone(company, create_scheduled_order(company), "lab_dip_approved")


def create_skipped_milestone(company):
    return run_action(company, create_scheduled_order(company), "lab_dip_approved", "skip")


def build_worklist_request(company):
    create_scheduled_order(company, age_days=10)
    return RouteRequest(query={"ownerId": company.admin.id})


def build_milestone_create(company):
    return RouteRequest(json=build_custom_milestone(create_scheduled_order(company), ownerId=company.admin.id))


def build_milestone_update(company):
    changes = {"version": 1, "ownerId": company.admin.id}
    return RouteRequest(path={"id": create_open_milestone(company)["id"]}, json=changes)


def build_milestone_reschedule(company):
    body = {"plannedDate": get_date(12), "reason": "Second submission"}
    return RouteRequest(path={"id": create_open_milestone(company)["id"]}, json=body)


ROUTE_CASES = [
    RouteCase("GET /follow-up-template", ALL_ROLES),
    RouteCase("PUT /follow-up-template", ADMIN, lambda company: RouteRequest(json=build_template(company))),
    RouteCase("GET /milestones", ALL_ROLES, build_worklist_request),
    RouteCase("POST /milestones", SALES, build_milestone_create),
    RouteCase("GET /milestones/{id}", ALL_ROLES, build_record_request(create_open_milestone)),
    RouteCase("PATCH /milestones/{id}", SALES, build_milestone_update),
    RouteCase("POST /milestones/{id}/complete", ALL_ROLES, build_record_request(create_open_milestone, json={})),
    RouteCase("POST /milestones/{id}/reschedule", ALL_ROLES, build_milestone_reschedule),
    RouteCase("POST /milestones/{id}/skip", SALES, build_record_request(create_open_milestone)),
    RouteCase("POST /milestones/{id}/reopen", SALES, build_record_request(create_skipped_milestone)),
]
