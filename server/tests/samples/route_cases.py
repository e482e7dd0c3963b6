from tests.base_data.factories import create_customer, create_material
from tests.samples.factories import build_bom_line, build_image_file, build_sample, create_photo, create_sample
from tests.support.route_case import ALL_ROLES, SALES, RouteCase, RouteRequest, build_record_request


def build_references(company):
    return {"customerId": create_customer(company)["id"], "bom": [build_bom_line(create_material(company))]}


def build_sample_list(company):
    return RouteRequest(query={"customerId": create_sample(company, **build_references(company))["customerId"]})


def build_sample_create(company):
    return RouteRequest(json=build_sample(**build_references(company)))


def build_sample_update(company):
    return RouteRequest(path={"id": create_sample(company)["id"]}, json={"version": 1, **build_references(company)})


def build_photo_upload(company):
    return RouteRequest(path={"id": create_sample(company)["id"]}, files={"file": build_image_file()})


def create_sample_photo(company):
    return {"id": create_photo(company, create_sample(company))}


ROUTE_CASES = [
    RouteCase("GET /samples", ALL_ROLES, build_sample_list),
    RouteCase("POST /samples", SALES, build_sample_create),
    RouteCase("GET /samples/{id}", ALL_ROLES, build_record_request(create_sample)),
    RouteCase("PATCH /samples/{id}", SALES, build_sample_update),
    RouteCase("POST /samples/{id}/status", SALES, build_record_request(create_sample, {"status": "sent"})),
    RouteCase("POST /samples/{id}/photos", SALES, build_photo_upload),
    RouteCase("GET /sample-photos/{id}", ALL_ROLES, build_record_request(create_sample_photo)),
    RouteCase("DELETE /sample-photos/{id}", SALES, build_record_request(create_sample_photo)),
    RouteCase("POST /sample-photos/{id}/cover", SALES, build_record_request(create_sample_photo)),
]
