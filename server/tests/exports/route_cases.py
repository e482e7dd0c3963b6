from tests.payroll.factories import create_approved_run
from tests.sales_orders.factories import create_order
from tests.support.route_case import ALL_ROLES, FINANCE, RouteCase, RouteRequest, build_record_request


def build_orders_export(company):
    return RouteRequest(query={"customerId": create_order(company)["customerId"]})


ROUTE_CASES = [
    RouteCase("GET /exports/orders", ALL_ROLES, build_orders_export),
    RouteCase("GET /exports/stock", ALL_ROLES),
    RouteCase("GET /exports/payroll-runs/{id}", FINANCE, build_record_request(create_approved_run)),
    RouteCase("GET /exports/sales-by-month", FINANCE),
    RouteCase("GET /exports/stock-value", FINANCE),
    RouteCase("GET /exports/receivables-ageing", FINANCE),
    RouteCase("GET /exports/order-profit", FINANCE),
]
