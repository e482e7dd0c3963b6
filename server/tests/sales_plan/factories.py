from tests.support.api import get_date

NEXT_YEAR = int(get_date()[:4]) + 1
MARCH = f"{NEXT_YEAR}-03"


def build_target(**overrides):
    return {"period": MARCH, "amount": "100000", **overrides}


def create_target(company, **overrides):
    return company.admin.post("/sales-targets", build_target(**overrides))


def get_plan_month(company, period=MARCH, **scope):
    months = company.admin.get("/sales-plan", year=period[:4], **scope)["months"]
    return next(month for month in months if month["period"] == period)
