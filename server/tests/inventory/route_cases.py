from tests.inventory.factories import build_adjustment, build_movement, create_stocked_material, issue_stock
from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import get_date
from tests.support.route_case import ALL_ROLES, WAREHOUSE, RouteCase, RouteRequest, build_list_request


def create_stock(company):
    return create_stocked_material(company, 100)


def create_issue(company):
    return issue_stock(company, create_stock(company), 10, create_confirmed_order(company))


def build_stock_detail(company):
    return RouteRequest(path={"materialId": create_stock(company)["id"]})


def build_order_stock(company):
    return RouteRequest(path={"id": create_issue(company)["orderId"]})


def build_receive(company):
    return RouteRequest(json=build_movement(create_stock(company), 1, unitCost="1"))


def build_order_movement(company):
    issue = create_issue(company)
    return RouteRequest(json={"materialId": issue["materialId"], "orderId": issue["orderId"], "qty": "1"})


def build_order_issue(company):
    lines = [build_movement(create_stock(company), 1)]
    return RouteRequest(json={"orderId": create_confirmed_order(company)["id"], "lines": lines})


def build_adjust(company):
    return RouteRequest(json=build_adjustment(create_stock(company), 100, 90))


def build_movement_list(company):
    issue = create_issue(company)
    return RouteRequest(query={"materialId": issue["materialId"], "orderId": issue["orderId"]})


def build_reversal(company):
    return RouteRequest(path={"id": create_issue(company)["id"]}, json={"reason": "Wrong material"})


def build_report(company):
    create_stock(company)
    return RouteRequest(query={"startDate": get_date(-7), "endDate": get_date()})


ROUTE_CASES = [
    RouteCase("GET /stock", ALL_ROLES, build_list_request(create_stock)),
    RouteCase("GET /stock/summary", ALL_ROLES, build_list_request(create_stock)),
    RouteCase("GET /stock/report", ALL_ROLES, build_report),
    RouteCase("GET /stock/{materialId}", ALL_ROLES, build_stock_detail),
    RouteCase("GET /orders/{id}/stock", ALL_ROLES, build_order_stock),
    RouteCase("POST /stock/receive", WAREHOUSE, build_receive),
    RouteCase("POST /stock/issue", WAREHOUSE, build_order_movement),
    RouteCase("POST /stock/issue-order", WAREHOUSE, build_order_issue),
    RouteCase("POST /stock/return", WAREHOUSE, build_order_movement),
    RouteCase("POST /stock/adjust", WAREHOUSE, build_adjust),
    RouteCase("GET /stock-movements", ALL_ROLES, build_movement_list),
    RouteCase("POST /stock-movements/{id}/reverse", WAREHOUSE, build_reversal),
]
