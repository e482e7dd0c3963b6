from tests.base_data.factories import create_material
from tests.customs.factories import (
    build_customs_contract,
    build_customs_entry,
    create_balanced_contract,
    create_customs_contract,
    get_latest_customs_entry,
)
from tests.support.route_case import FINANCE, SALES, RouteCase, RouteRequest, build_list_request, build_record_request


def build_update(company):
    changes = {"version": 1, "materialAllowances": [{"materialId": create_material(company)["id"], "qty": "5"}]}
    return RouteRequest(path={"id": create_customs_contract(company)["id"]}, json=changes)


def build_entry_create(company):
    contract = create_customs_contract(company)
    return RouteRequest(path={"id": contract["id"]}, json=build_customs_entry(contract, "usage", "10"))


def create_entry(company):
    return get_latest_customs_entry(company, create_balanced_contract(company))


ROUTE_CASES = [
    RouteCase("GET /customs-contracts", SALES | FINANCE, build_list_request(create_customs_contract)),
    RouteCase("POST /customs-contracts", FINANCE, lambda company: RouteRequest(json=build_customs_contract(company))),
    RouteCase("GET /customs-contracts/{id}", SALES | FINANCE, build_record_request(create_customs_contract)),
    RouteCase("PATCH /customs-contracts/{id}", FINANCE, build_update),
    RouteCase("POST /customs-contracts/{id}/write-off", FINANCE, build_record_request(create_balanced_contract)),
    RouteCase("GET /customs-contracts/{id}/entries", SALES | FINANCE, build_record_request(create_balanced_contract)),
    RouteCase("POST /customs-contracts/{id}/entries", FINANCE, build_entry_create),
    RouteCase("POST /customs-entries/{id}/void", FINANCE, build_record_request(create_entry, {"reason": "Typo"})),
]
