from tests.base_data.factories import create_customer
from tests.sales_orders.factories import create_confirmed_order
from tests.sales_plan.factories import MARCH, NEXT_YEAR, build_target, create_target
from tests.support.route_case import (
    ADMIN,
    FINANCE,
    SALES,
    RouteCase,
    RouteRequest,
    build_list_request,
    build_record_request,
)

READERS = SALES | FINANCE


def create_march_order(company):
    return create_confirmed_order(company, shipDate=f"{MARCH}-15")


def build_target_create(company):
    return RouteRequest(json=build_target(customerId=create_customer(company)["id"]))


def build_year_targets(company):
    return RouteRequest(json={"year": NEXT_YEAR, "ownerId": company.admin.id, "targets": [build_target()]})


def build_customer_plan(company):
    return RouteRequest(query={"year": NEXT_YEAR, "customerId": create_march_order(company)["customerId"]})


ROUTE_CASES = [
    RouteCase("GET /sales-targets", READERS, build_list_request(create_target)),
    RouteCase("POST /sales-targets", ADMIN, build_target_create),
    RouteCase("PUT /sales-targets", ADMIN, build_year_targets),
    RouteCase("GET /sales-targets/{id}", READERS, build_record_request(create_target)),
    RouteCase("PATCH /sales-targets/{id}", ADMIN, build_record_request(create_target, {"version": 1, "amount": "5"})),
    RouteCase("GET /sales-plan", READERS, build_customer_plan),
    RouteCase(
        "GET /sales-plan/breakdown", READERS, build_list_request(create_march_order, year=NEXT_YEAR, groupBy="customer")
    ),
    RouteCase("GET /sales-plan/orders", READERS, build_list_request(create_march_order, period=MARCH)),
]
