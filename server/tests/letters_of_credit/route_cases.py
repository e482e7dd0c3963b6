from tests.letters_of_credit.factories import build_letter_of_credit, create_letter_of_credit, create_presented_credit
from tests.sales_orders.factories import create_confirmed_order
from tests.support.route_case import FINANCE, SALES, RouteCase, RouteRequest, build_record_request


def build_list(company):
    return RouteRequest(query={"orderId": create_letter_of_credit(company)["orderId"]})


def build_create(company):
    return RouteRequest(json=build_letter_of_credit(create_confirmed_order(company)))


def build_update(company):
    changes = {"version": 1, "orderId": create_confirmed_order(company)["id"]}
    return RouteRequest(path={"id": create_letter_of_credit(company)["id"]}, json=changes)


ROUTE_CASES = [
    RouteCase("GET /letters-of-credit", SALES | FINANCE, build_list),
    RouteCase("POST /letters-of-credit", FINANCE, build_create),
    RouteCase("GET /letters-of-credit/{id}", SALES | FINANCE, build_record_request(create_letter_of_credit)),
    RouteCase("PATCH /letters-of-credit/{id}", FINANCE, build_update),
    RouteCase("POST /letters-of-credit/{id}/present", FINANCE, build_record_request(create_letter_of_credit, {})),
    RouteCase("POST /letters-of-credit/{id}/pay", FINANCE, build_record_request(create_presented_credit, {})),
    RouteCase("POST /letters-of-credit/{id}/revert", FINANCE, build_record_request(create_presented_credit)),
]
