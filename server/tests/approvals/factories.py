from tests.sales_orders.factories import create_pending_order
from tests.support.api import parse_success


def create_approval(company):
    return create_pending_order(company)["approval"]


def request_decision(user, approval, decision="approved", comment=None):
    return user.request("POST", f"/approvals/{approval['id']}/decide", {"decision": decision, "comment": comment})


def approve_request(company, approval):
    return parse_success(request_decision(company.admin, approval))


def reject_request(company, approval, comment="The price is below cost"):
    return parse_success(request_decision(company.admin, approval, "rejected", comment))
