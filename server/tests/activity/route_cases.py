from tests.sales_orders.factories import create_order
from tests.support.route_case import ALL_ROLES, RouteCase, build_record_request

ROUTE_CASES = [
    RouteCase("GET /orders/{id}/activity", ALL_ROLES, build_record_request(create_order)),
    RouteCase("POST /orders/{id}/comments", ALL_ROLES, build_record_request(create_order, {"text": "Noted"})),
]
