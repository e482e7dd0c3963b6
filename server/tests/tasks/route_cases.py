from tests.sales_orders.factories import create_order
from tests.support.route_case import ALL_ROLES, RouteCase, RouteRequest, build_record_request
from tests.tasks.factories import build_task, create_task


def build_task_list(company):
    return RouteRequest(query={"orderId": create_task(company, orderId=create_order(company)["id"])["orderId"]})


def build_task_create(company):
    return RouteRequest(json=build_task(company.admin, orderId=create_order(company)["id"]))


def build_task_update(company):
    changes = {"version": 1, "assigneeId": company.admin.id, "orderId": create_order(company)["id"]}
    return RouteRequest(path={"id": create_task(company)["id"]}, json=changes)


ROUTE_CASES = [
    RouteCase("GET /tasks", ALL_ROLES, build_task_list),
    RouteCase("POST /tasks", ALL_ROLES, build_task_create),
    RouteCase("GET /tasks/{id}", ALL_ROLES, build_record_request(create_task)),
    RouteCase("PATCH /tasks/{id}", ALL_ROLES, build_task_update),
    RouteCase("POST /tasks/{id}/complete", ALL_ROLES, build_record_request(create_task)),
    RouteCase("POST /tasks/{id}/reopen", ALL_ROLES, build_record_request(create_task)),
]
