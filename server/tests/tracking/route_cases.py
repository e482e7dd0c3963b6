from tests.follow_up.factories import create_fabric, create_scheduled_order_needing
from tests.support.route_case import ALL_ROLES, RouteCase, RouteRequest, build_list_request, build_record_request


def create_order_with_bom(company):
    return create_scheduled_order_needing(company, create_fabric(company))


def build_order_list(company):
    order = create_order_with_bom(company)
    return RouteRequest(query={name: order[name] for name in ("customerId", "ownerId", "sampleId")})


ROUTE_CASES = [
    RouteCase("GET /orders", ALL_ROLES, build_order_list),
    RouteCase("GET /orders/{id}/tracking", ALL_ROLES, build_record_request(create_order_with_bom)),
    RouteCase("GET /search", ALL_ROLES, build_list_request(create_order_with_bom, search="o")),
]
