from tests.sales_orders.factories import create_confirmed_order
from tests.shipments.factories import build_shipment, create_shipment
from tests.support.route_case import ALL_ROLES, SALES, RouteCase, RouteRequest, build_record_request


def create_order_shipment(company):
    return create_shipment(company, create_confirmed_order(company))


def build_shipment_list(company):
    return RouteRequest(query={"orderId": create_order_shipment(company)["orderId"]})


def build_shipment_create(company):
    return RouteRequest(json=build_shipment(create_confirmed_order(company)))


ROUTE_CASES = [
    RouteCase("GET /shipments", ALL_ROLES, build_shipment_list),
    RouteCase("POST /shipments", SALES, build_shipment_create),
    RouteCase("GET /shipments/{id}", ALL_ROLES, build_record_request(create_order_shipment)),
    RouteCase("PATCH /shipments/{id}", SALES, build_record_request(create_order_shipment, {"version": 1})),
    RouteCase("POST /shipments/{id}/void", SALES, build_record_request(create_order_shipment, {"reason": "Mistake"})),
]
