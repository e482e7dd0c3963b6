from tests.approvals.factories import create_approval
from tests.sales_orders.route_cases import create_order_submitted_by_admin
from tests.support.route_case import ALL_ROLES, RouteCase, build_list_request, build_record_request


def create_own_approval(company):
    return create_order_submitted_by_admin(company)["approval"]


ROUTE_CASES = [
    RouteCase("GET /approvals", ALL_ROLES, build_list_request(create_approval)),
    RouteCase("GET /approvals/{id}", ALL_ROLES, build_record_request(create_approval)),
    RouteCase(
        "POST /approvals/{id}/decide", ALL_ROLES, build_record_request(create_approval, {"decision": "approved"})
    ),
    RouteCase("POST /approvals/{id}/withdraw", ALL_ROLES, build_record_request(create_own_approval)),
]
