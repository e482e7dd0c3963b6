from tests.base_data.factories import create_material, create_supplier
from tests.purchasing.factories import (
    build_purchase_line,
    build_purchase_order,
    build_receipt,
    create_order_needing,
    create_partly_received_purchase_order,
    create_placed_purchase_order,
    create_purchase_order,
)
from tests.sales_orders.factories import create_order
from tests.support.route_case import (
    ALL_ROLES,
    BUYER,
    WAREHOUSE,
    RouteCase,
    RouteRequest,
    build_list_request,
    build_record_request,
)


def create_order_with_shortage(company):
    return create_order_needing(company, create_material(company))


def create_purchase_order_submitted_by_admin(company):
    company.get_user("finance")
    purchase_order = create_purchase_order(company, lines=[build_purchase_line(create_material(company), qty="6000")])
    return company.admin.post(f"/purchase-orders/{purchase_order['id']}/submit")


def build_linked_purchase_order(company):
    return build_purchase_order(company, orderIds=[create_order(company)["id"]])


def build_suggested_create(company):
    line = {"materialId": create_material(company)["id"], "qty": "5", "supplierId": create_supplier(company)["id"]}
    return RouteRequest(json={"lines": [line], "orderId": create_order(company)["id"]})


def build_filtered_list(company):
    purchase_order = company.admin.post("/purchase-orders", build_linked_purchase_order(company))
    query = {
        "supplierId": purchase_order["supplierId"],
        "orderId": purchase_order["orderIds"][0],
        "materialId": purchase_order["lines"][0]["materialId"],
    }
    return RouteRequest(query=query)


def build_update(company):
    changes = {"version": 1, **build_linked_purchase_order(company)}
    return RouteRequest(path={"id": create_purchase_order(company)["id"]}, json=changes)


def build_receive(company):
    purchase_order = create_placed_purchase_order(company)
    return RouteRequest(path={"id": purchase_order["id"]}, json=build_receipt(purchase_order))


def build_reverse(company):
    [receipt] = create_partly_received_purchase_order(company)["receipts"]
    return RouteRequest(path={"id": receipt["id"]}, json={"reason": "Wrong delivery"})


ROUTE_CASES = [
    RouteCase("GET /purchase-suggestions", ALL_ROLES, build_list_request(create_order_with_shortage)),
    RouteCase("POST /purchase-orders/from-suggestions", BUYER, build_suggested_create),
    RouteCase("GET /purchase-orders", ALL_ROLES, build_filtered_list),
    RouteCase("POST /purchase-orders", BUYER, lambda company: RouteRequest(json=build_linked_purchase_order(company))),
    RouteCase("GET /purchase-orders/{id}", ALL_ROLES, build_record_request(create_purchase_order)),
    RouteCase("PATCH /purchase-orders/{id}", BUYER, build_update),
    RouteCase("POST /purchase-orders/{id}/submit", BUYER, build_record_request(create_purchase_order)),
    RouteCase(
        "POST /purchase-orders/{id}/withdraw", BUYER, build_record_request(create_purchase_order_submitted_by_admin)
    ),
    RouteCase("POST /purchase-orders/{id}/cancel", BUYER, build_record_request(create_purchase_order)),
    RouteCase("POST /purchase-orders/{id}/close", BUYER, build_record_request(create_partly_received_purchase_order)),
    RouteCase("POST /purchase-orders/{id}/receipts", BUYER | WAREHOUSE, build_receive),
    RouteCase("POST /purchase-receipts/{id}/reverse", BUYER | WAREHOUSE, build_reverse),
    RouteCase("GET /orders/{id}/materials", ALL_ROLES, build_record_request(create_order_with_shortage)),
]
