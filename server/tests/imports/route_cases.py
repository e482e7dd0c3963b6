from tests.imports.factories import read_sample
from tests.samples.factories import create_sample
from tests.support.route_case import ADMIN, SALES, RouteCase, RouteRequest


def build_order_upload(company):
    create_sample(company, styleNo="P2701")
    return RouteRequest(files={"file": ("order.csv", read_sample("order-matrix.csv"))})


def build_material_upload(company):
    return RouteRequest(path={"kind": "materials"}, files={"file": ("materials.csv", read_sample("materials.csv"))})


ROUTE_CASES = [
    RouteCase("POST /imports/orders/preview", SALES, build_order_upload),
    RouteCase("POST /imports/{kind}/preview", ADMIN, build_material_upload),
    RouteCase("POST /imports/{kind}", ADMIN, build_material_upload),
    RouteCase("GET /imports/{kind}/template", ADMIN, lambda company: RouteRequest(path={"kind": "workers"})),
]
