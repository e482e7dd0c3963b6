from tests.base_data.factories import (
    build_material,
    build_party,
    build_worker,
    create_colour,
    create_customer,
    create_material,
    create_size,
    create_supplier,
    create_worker,
    create_workshop,
)
from tests.support.route_case import (
    ADMIN,
    ALL_ROLES,
    SALES,
    RouteCase,
    RouteRequest,
    build_list_request,
    build_record_request,
)

RENAME = {"version": 1, "name": "Renamed"}


def build_material_create(company):
    return RouteRequest(json=build_material(supplierId=create_supplier(company)["id"]))


def build_material_update(company):
    changes = {"version": 1, "supplierId": create_supplier(company)["id"]}
    return RouteRequest(path={"id": create_material(company)["id"]}, json=changes)


def build_worker_list(company):
    return RouteRequest(query={"workshopId": create_worker(company)["workshopId"]})


def build_worker_update(company):
    changes = {"version": 1, "workshopId": create_workshop(company)["id"]}
    return RouteRequest(path={"id": create_worker(company)["id"]}, json=changes)


ROUTE_CASES = [
    RouteCase("GET /parties", ALL_ROLES, build_list_request(create_customer)),
    RouteCase("POST /parties", SALES, lambda company: RouteRequest(json=build_party())),
    RouteCase("GET /parties/{id}", ALL_ROLES, build_record_request(create_customer)),
    RouteCase("PATCH /parties/{id}", ADMIN, build_record_request(create_customer, RENAME)),
    RouteCase("GET /materials", ALL_ROLES, build_list_request(create_material)),
    RouteCase("POST /materials", ADMIN, build_material_create),
    RouteCase("GET /materials/{id}", ALL_ROLES, build_record_request(create_material)),
    RouteCase("PATCH /materials/{id}", ADMIN, build_material_update),
    RouteCase("GET /sizes", ALL_ROLES),
    RouteCase("POST /sizes", ADMIN, lambda company: RouteRequest(json={"name": "4XL"})),
    RouteCase("GET /sizes/{id}", ALL_ROLES, build_record_request(create_size)),
    RouteCase("PATCH /sizes/{id}", ADMIN, build_record_request(create_size, RENAME)),
    RouteCase("GET /colours", ALL_ROLES),
    RouteCase("POST /colours", ADMIN, lambda company: RouteRequest(json={"name": "Teal"})),
    RouteCase("GET /colours/{id}", ALL_ROLES, build_record_request(create_colour)),
    RouteCase("PATCH /colours/{id}", ADMIN, build_record_request(create_colour, RENAME)),
    RouteCase("GET /workshops", ALL_ROLES, build_list_request(create_workshop)),
    RouteCase("POST /workshops", ADMIN, lambda company: RouteRequest(json={"name": "Line 1"})),
    RouteCase("GET /workshops/{id}", ALL_ROLES, build_record_request(create_workshop)),
    RouteCase("PATCH /workshops/{id}", ADMIN, build_record_request(create_workshop, RENAME)),
    RouteCase("GET /workers", ALL_ROLES, build_worker_list),
    RouteCase("POST /workers", ADMIN, lambda company: RouteRequest(json=build_worker(company))),
    RouteCase("GET /workers/{id}", ALL_ROLES, build_record_request(create_worker)),
    RouteCase("PATCH /workers/{id}", ADMIN, build_worker_update),
]
