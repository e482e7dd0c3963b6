from tests.production.factories import record_output
from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import get_date


def get_period(day_offset=0):
    return get_date(day_offset)[:7]


def create_run(company, **overrides):
    return company.admin.post("/payroll-runs", {"period": get_period(), **overrides})


def apply_run_action(company, run, action):
    return company.admin.post(f"/payroll-runs/{run['id']}/{action}")


def create_run_with_output(company):
    """Return a draft that holds one record of 100 pieces at a rate of 2."""
    record_output(company, create_confirmed_order(company))
    return create_run(company)


def create_approved_run(company):
    return apply_run_action(company, create_run_with_output(company), "approve")
