from tests.shipments.factories import create_shipment
from tests.support.route_case import FINANCE, SALES, RouteCase, RouteRequest, build_record_request
from tests.trade_docs.factories import PDF_BYTES, build_packing_list, create_invoice, create_two_size_order

ROLES = SALES | FINANCE


def build_list(company):
    return RouteRequest(query={"orderId": create_invoice(company)["orderId"]})


def build_create(company):
    return RouteRequest(json=build_packing_list(create_invoice(company)))


def build_mail(company):
    return RouteRequest(
        path={"id": create_invoice(company)["id"]},
        form={"recipient": "buyer@example.com"},
        files={"file": ("invoice.pdf", PDF_BYTES, "application/pdf")},
    )


def build_draft(company):
    order = create_two_size_order(company)
    return RouteRequest(path={"id": order["id"]}, query={"shipmentId": create_shipment(company, order)["id"]})


ROUTE_CASES = [
    RouteCase("GET /trade-docs", ROLES, build_list),
    RouteCase("POST /trade-docs", ROLES, build_create),
    RouteCase("GET /trade-docs/{id}", ROLES, build_record_request(create_invoice)),
    RouteCase("PATCH /trade-docs/{id}", ROLES, build_record_request(create_invoice, {"version": 1, "vessel": "Anna"})),
    RouteCase("POST /trade-docs/{id}/void", ROLES, build_record_request(create_invoice, {"reason": "Duplicate"})),
    RouteCase("GET /trade-docs/{id}/html", ROLES, build_record_request(create_invoice)),
    RouteCase("POST /trade-docs/{id}/email", ROLES, build_mail),
    RouteCase("GET /orders/{id}/invoice-draft", ROLES, build_draft),
]
