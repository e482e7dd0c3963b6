from tests.base_data.factories import create_material, create_supplier
from tests.ledger.factories import create_entry
from tests.purchasing.factories import build_purchase_line, create_order_needing, create_placed_purchase_order
from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import get_date

LEAD_TIME_DAYS = 82


def build_schedule(age_days):
    """Return the dates of an order with the template's full lead time, dated `age_days` ago."""
    return {"orderDate": get_date(-age_days), "shipDate": get_date(LEAD_TIME_DAYS - age_days)}


def create_scheduled_order(company, *, age_days=0, **overrides):
    return create_confirmed_order(company, **{**build_schedule(age_days), **overrides})


def create_fabric(company, **overrides):
    return create_material(company, **{"supplierId": create_supplier(company)["id"], **overrides})


def create_scheduled_order_needing(company, material, *, age_days=0, **overrides):
    """Confirm an order of 1,000 pieces that needs 1,200 of `material`, or 1,260 with wastage."""
    return create_order_needing(company, material, **{**build_schedule(age_days), **overrides})


def get_tracking(company, order):
    return company.admin.get(f"/orders/{order['id']}/tracking")


def get_risk_codes(company, order):
    return [risk["code"] for risk in get_tracking(company, order)["risks"]]


def get_milestones(company, order):
    return {milestone["code"]: milestone for milestone in get_tracking(company, order)["milestones"]}


def get_milestone(company, order, code):
    return get_milestones(company, order)[code]


def get_status(company, order, code):
    return get_milestone(company, order, code)["status"]


def run_action(company, order, code, action, **body):
    return company.admin.post(f"/milestones/{get_milestone(company, order, code)['id']}/{action}", body)


def reschedule_milestone(company, order, code, day_offset):
    return run_action(company, order, code, "reschedule", plannedDate=get_date(day_offset), reason="Mill is behind")


def complete_due_milestones(company, order, *, except_codes=()):
    """Complete each open milestone that is due by today on its planned date."""
    for code, milestone in get_milestones(company, order).items():
        if milestone["status"] == "open" and milestone["dueInDays"] <= 0 and code not in except_codes:
            company.admin.post(f"/milestones/{milestone['id']}/complete", {"completedDate": milestone["plannedDate"]})


def assign_milestone(company, milestone, user):
    return company.admin.patch(f"/milestones/{milestone['id']}", {"version": milestone["version"], "ownerId": user.id})


def build_custom_milestone(order, **overrides):
    return {"orderId": order["id"], "name": "Print strike-off", "plannedDate": get_date(20), **overrides}


def build_template(company, code=None, **step_changes):
    """Return the company's template with `step_changes` applied to the step `code`."""
    template = company.admin.get("/follow-up-template")
    steps = [{**step, **step_changes} if step["code"] == code else step for step in template["steps"]]
    return {**template, "steps": steps}


def put_template(company, template):
    return company.admin.request("PUT", "/follow-up-template", template)


def place_purchase(company, order, material, qty="1260", **overrides):
    """Place a purchase order for `material` that is linked to `order`."""
    lines = [build_purchase_line(material, qty, "1")]
    return create_placed_purchase_order(company, orderIds=[order["id"]], lines=lines, **overrides)


def receive_payment(company, order, amount, **overrides):
    return create_entry(company, "cash_in", amount, partyId=order["customerId"], orderId=order["id"], **overrides)
