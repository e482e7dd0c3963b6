from tests.base_data.factories import create_supplier
from tests.costing.factories import build_cost_item, create_cost_item, create_costed_order
from tests.ledger.factories import REASON
from tests.sales_orders.factories import create_confirmed_order
from tests.support.route_case import FINANCE, SALES, RouteCase, RouteRequest, build_list_request, build_record_request


def create_order_cost_item(company):
    return create_cost_item(company, create_confirmed_order(company))


def build_cost_sheet_request(company):
    return RouteRequest(path={"orderId": create_costed_order(company)["id"]})


def build_item_list(company):
    return RouteRequest(query={"orderId": create_order_cost_item(company)["orderId"]})


def build_item_create(company):
    return RouteRequest(
        json=build_cost_item(create_confirmed_order(company), supplierId=create_supplier(company)["id"])
    )


ROUTE_CASES = [
    RouteCase("GET /cost-sheets", FINANCE, build_list_request(create_confirmed_order)),
    RouteCase("GET /cost-sheets/{orderId}", FINANCE | SALES, build_cost_sheet_request),
    RouteCase("GET /cost-sheets/{orderId}/sources", FINANCE, build_cost_sheet_request),
    RouteCase("GET /cost-items", FINANCE, build_item_list),
    RouteCase("POST /cost-items", FINANCE, build_item_create),
    RouteCase("GET /cost-items/{id}", FINANCE, build_record_request(create_order_cost_item)),
    RouteCase("POST /cost-items/{id}/void", FINANCE, build_record_request(create_order_cost_item, REASON)),
]
