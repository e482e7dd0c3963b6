from tests.costing.factories import create_costed_order
from tests.inventory.factories import create_stocked_material
from tests.ledger.factories import create_receivable
from tests.payroll.factories import get_period
from tests.shipments.factories import create_shipment
from tests.support.api import get_date
from tests.support.route_case import FINANCE, RouteCase, RouteRequest, build_list_request


def create_shipped_order(company):
    create_shipment(company, create_costed_order(company, shipDate=get_date()), isFinal=True)


def build_shipment_list(company):
    create_shipped_order(company)
    return RouteRequest(query={"period": get_period()})


def create_stock(company):
    create_stocked_material(company, 10)


ROUTE_CASES = [
    RouteCase("GET /reports/finance-summary", FINANCE, build_list_request(create_receivable)),
    RouteCase("GET /reports/receivables-ageing", FINANCE, build_list_request(create_receivable)),
    RouteCase("GET /reports/sales-by-month", FINANCE, build_list_request(create_shipped_order)),
    RouteCase("GET /reports/sales-by-month/shipments", FINANCE, build_shipment_list),
    RouteCase("GET /reports/stock-value", FINANCE, build_list_request(create_stock)),
    RouteCase("GET /reports/order-profit", FINANCE, build_list_request(create_shipped_order)),
]
