from tests.payroll.factories import create_approved_run, create_run_with_output, get_period
from tests.support.route_case import FINANCE, RouteCase, RouteRequest, build_list_request, build_record_request


def build_record_list(company):
    run = create_run_with_output(company)
    return RouteRequest(path={"id": run["id"]}, query={"workerId": run["lines"][0]["workerId"]})


ROUTE_CASES = [
    RouteCase("GET /payroll-runs", FINANCE, build_list_request(create_run_with_output)),
    RouteCase("POST /payroll-runs", FINANCE, lambda company: RouteRequest(json={"period": get_period()})),
    RouteCase("GET /payroll-runs/{id}", FINANCE, build_record_request(create_run_with_output)),
    RouteCase("DELETE /payroll-runs/{id}", FINANCE, build_record_request(create_run_with_output)),
    RouteCase("GET /payroll-runs/{id}/records", FINANCE, build_record_list),
    RouteCase("POST /payroll-runs/{id}/recompute", FINANCE, build_record_request(create_run_with_output)),
    RouteCase("POST /payroll-runs/{id}/approve", FINANCE, build_record_request(create_run_with_output)),
    RouteCase("POST /payroll-runs/{id}/pay", FINANCE, build_record_request(create_approved_run)),
]
