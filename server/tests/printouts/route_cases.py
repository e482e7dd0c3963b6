from tests.purchasing.factories import create_purchase_order
from tests.sales_orders.factories import create_confirmed_order
from tests.support.route_case import ALL_ROLES, FINANCE, SALES, RouteCase, build_record_request

ROUTE_CASES = [
    RouteCase("GET /orders/{id}/proforma/html", SALES | FINANCE, build_record_request(create_confirmed_order)),
    RouteCase("GET /orders/{id}/status-report/html", ALL_ROLES, build_record_request(create_confirmed_order)),
    RouteCase("GET /purchase-orders/{id}/html", ALL_ROLES, build_record_request(create_purchase_order)),
]
