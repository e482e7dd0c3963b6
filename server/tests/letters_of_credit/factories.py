from uuid import uuid4

from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import get_date


def build_letter_of_credit(order, **overrides):
    """Return a credit for the whole order, whose terms allow the default ship date."""
    return {
        "lcNo": f"LC-{uuid4().hex[:8]}",
        "orderId": order["id"],
        "amount": order["totalAmount"],
        "currency": order["currency"],
        "latestShipDate": get_date(100),
        "expiry": get_date(130),
        **overrides,
    }


def create_letter_of_credit(company, order=None, **overrides):
    request = build_letter_of_credit(order or create_confirmed_order(company), **overrides)
    return company.admin.post("/letters-of-credit", request)


def run_credit_action(company, credit, action, **body):
    return company.admin.post(f"/letters-of-credit/{credit['id']}/{action}", body)


def create_presented_credit(company):
    return run_credit_action(company, create_letter_of_credit(company), "present")
