from tests.support.route_case import ALL_ROLES, RouteCase, RouteRequest, build_record_request
from tests.work_logs.factories import build_comparison_query, build_work_log, create_work_log


def build_work_log_list(company):
    return RouteRequest(query={"userId": create_work_log(company)["userId"]})


def build_comparison(company):
    return RouteRequest(query=build_comparison_query(company.admin, company.get_user("sales")))


ROUTE_CASES = [
    RouteCase("GET /work-logs", ALL_ROLES, build_work_log_list),
    RouteCase("POST /work-logs", ALL_ROLES, lambda company: RouteRequest(json=build_work_log())),
    RouteCase("GET /work-logs/comparison", ALL_ROLES, build_comparison),
    RouteCase("GET /work-logs/{id}", ALL_ROLES, build_record_request(create_work_log)),
    RouteCase("PATCH /work-logs/{id}", ALL_ROLES, build_record_request(create_work_log, {"version": 1, "text": "New"})),
]
