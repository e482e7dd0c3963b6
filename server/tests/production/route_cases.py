from tests.production.factories import build_output, record_output
from tests.sales_orders.factories import create_confirmed_order
from tests.support.route_case import ALL_ROLES, PRODUCTION, RouteCase, RouteRequest, build_record_request


def create_record(company):
    return record_output(company, create_confirmed_order(company))


def build_create(company):
    return RouteRequest(json=build_output(company, create_confirmed_order(company)))


def build_filtered_list(company):
    record = create_record(company)
    return RouteRequest(query={name: record[name] for name in ("orderId", "workshopId", "workerId")})


def build_order_production(company):
    return RouteRequest(path={"id": create_record(company)["orderId"]})


ROUTE_CASES = [
    RouteCase("GET /production-records", ALL_ROLES, build_filtered_list),
    RouteCase("POST /production-records", PRODUCTION, build_create),
    RouteCase("GET /production-records/{id}", ALL_ROLES, build_record_request(create_record)),
    RouteCase(
        "POST /production-records/{id}/void", PRODUCTION, build_record_request(create_record, {"reason": "Typo"})
    ),
    RouteCase("GET /production-progress", ALL_ROLES, build_filtered_list),
    RouteCase("GET /production-daily-output", ALL_ROLES, build_filtered_list),
    RouteCase("GET /orders/{id}/production", ALL_ROLES, build_order_production),
]
