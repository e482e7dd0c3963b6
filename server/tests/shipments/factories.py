from tests.support.api import get_date


def build_shipment(order, qty=None, **overrides):
    """Return a request for a partial shipment, dated today, of every line of `order` or of `qty` of its first line."""
    lines = [{"colour": line["colour"], "size": line["size"], "qty": line["qty"]} for line in order["lines"]]
    return {
        "orderId": order["id"],
        "date": get_date(),
        "isFinal": False,
        "lines": lines if qty is None else [{**lines[0], "qty": qty}],
        **overrides,
    }


def create_shipment(company, order, qty=None, **overrides):
    return company.admin.post("/shipments", build_shipment(order, qty, **overrides))


def void_shipment(company, shipment, reason="Entered twice"):
    return company.admin.post(f"/shipments/{shipment['id']}/void", {"reason": reason})


def request_shipment(company, order, qty=None, **overrides):
    return company.admin.request("POST", "/shipments", build_shipment(order, qty, **overrides))
