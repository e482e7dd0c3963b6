from tests.base_data.factories import create_customer, create_material
from tests.sales_orders.factories import (
    amend_order,
    build_amendment,
    build_line,
    build_order,
    create_confirmed_order,
    create_order,
)
from tests.samples.factories import build_bom_line, create_sample
from tests.support.api import get_date
from tests.support.route_case import ALL_ROLES, FINANCE, SALES, RouteCase, RouteRequest, build_record_request

CANCELLATION = {"toStage": "cancelled", "reason": "The customer withdrew the style"}


def create_order_submitted_by_admin(company):
    company.get_user("finance")
    order = create_order(company, lines=[build_line(qty=6000)])
    return company.admin.post(f"/orders/{order['id']}/submit")


def create_amendment(company):
    return amend_order(company, create_confirmed_order(company), shipDate=get_date(100))


def build_references(company):
    return {
        "customerId": create_customer(company)["id"],
        "sampleId": create_sample(company)["id"],
        "ownerId": company.get_user("sales").id,
    }


def build_order_create(company):
    return RouteRequest(json=build_order(company, **build_references(company), repeatOfId=create_order(company)["id"]))


def build_order_update(company):
    changes = {"version": 1, **build_references(company), "bom": [build_bom_line(create_material(company))]}
    return RouteRequest(path={"id": create_order(company)["id"]}, json=changes)


def build_amendment_create(company):
    order = create_confirmed_order(company)
    return RouteRequest(path={"id": order["id"]}, json=build_amendment(order, shipDate=get_date(100)))


def build_amendment_list(company):
    return RouteRequest(path={"id": create_amendment(company)["orderId"]})


ROUTE_CASES = [
    RouteCase("POST /orders", SALES, build_order_create),
    RouteCase("GET /orders/{id}", ALL_ROLES, build_record_request(create_order)),
    RouteCase("PATCH /orders/{id}", SALES, build_order_update),
    RouteCase("POST /orders/{id}/submit", SALES, build_record_request(create_order)),
    RouteCase("POST /orders/{id}/withdraw", SALES, build_record_request(create_order_submitted_by_admin)),
    RouteCase("POST /orders/{id}/advance", SALES, build_record_request(create_order, CANCELLATION)),
    RouteCase("GET /orders/{id}/open-items", SALES | FINANCE, build_record_request(create_order)),
    RouteCase("GET /orders/{id}/amendments", ALL_ROLES, build_amendment_list),
    RouteCase("POST /orders/{id}/amendments", SALES, build_amendment_create),
    RouteCase("GET /amendments/{id}", ALL_ROLES, build_record_request(create_amendment)),
]
