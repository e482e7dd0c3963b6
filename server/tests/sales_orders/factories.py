from tests.base_data.factories import create_customer
from tests.support.api import get_date, parse_success


def build_line(**overrides):
    return {"colour": "Navy", "size": "M", "qty": 1000, "unitPrice": "10", **overrides}


def build_order(company, **overrides):
    """Return a request for 1,000 pieces at CNY 10 that ship in 90 days."""
    customer_id = overrides.get("customerId") or create_customer(company)["id"]
    return {
        "customerId": customer_id,
        "currency": "CNY",
        "shipDate": get_date(90),
        "lines": [build_line()],
        **overrides,
    }


def create_order(company, **overrides):
    return company.admin.post("/orders", build_order(company, **overrides))


def create_confirmed_order(company, **overrides):
    """The total must not be above the approval threshold."""
    order = company.admin.post(f"/orders/{create_order(company, **overrides)['id']}/submit")
    assert order["stage"] == "confirmed"
    return order


def create_pending_order(company, **overrides):
    """Return an order of CNY 60,000 that the sales user submitted and the administrator may decide."""
    order = create_order(company, **{"lines": [build_line(qty=6000)], **overrides})
    return company.get_user("sales").post(f"/orders/{order['id']}/submit")


def advance_order(company, order, to_stage, reason=None):
    return company.admin.post(f"/orders/{order['id']}/advance", {"toStage": to_stage, "reason": reason})


def cancel_order(company, order):
    return advance_order(company, order, "cancelled", "The customer withdrew the style")


def read_order(company, order):
    return company.admin.get(f"/orders/{order['id']}")


def request_advance(company, order, to_stage, reason=None):
    return company.admin.request("POST", f"/orders/{order['id']}/advance", {"toStage": to_stage, "reason": reason})


def request_order_update(company, order, **changes):
    return company.admin.request("PATCH", f"/orders/{order['id']}", {"version": order["version"], **changes})


def update_order(company, order, **changes):
    return parse_success(request_order_update(company, order, **changes))


def build_amendment(order, **changes):
    return {"version": order["version"], "reason": "The customer revised the PO", **changes}


def request_amendment(company, order, **changes):
    """Amend as the sales user, so that the administrator may decide."""
    path = f"/orders/{order['id']}/amendments"
    return company.get_user("sales").request("POST", path, build_amendment(order, **changes))


def amend_order(company, order, **changes):
    return parse_success(request_amendment(company, order, **changes))
