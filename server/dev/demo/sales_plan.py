from dev.demo.catalogue import CUSTOMERS
from dev.demo.context import Demo
from dev.demo.timeline import Event
from seamport.sales_plan.schemas import MonthTarget, PlanScope, YearTargets
from seamport.sales_plan.targets import replace_year_targets

# The company's targets from January to December, in thousands of the base currency.
MONTHLY_TARGETS = (650, 700, 750, 560, 420, 380, 420, 460, 420, 400, 380, 420)
AVERAGE_BASE_PRICE = 50


def plan_sales_plan_events(demo: Demo) -> list[Event]:
    return [Event(0, lambda: _set_targets(demo))]


def _set_targets(demo: Demo) -> None:
    scope_percentages = [
        (PlanScope(), 100),
        (PlanScope(owner_id=demo.sales.user_id), 55),
        (PlanScope(owner_id=demo.second_sales.user_id), 45),
        *((PlanScope(customer_id=demo.party_ids[name]), 20) for name, *_ in CUSTOMERS),
    ]
    for year in (demo.today.year - 1, demo.today.year):
        for scope, percentage in scope_percentages:
            amounts = [thousands * 10 * percentage for thousands in MONTHLY_TARGETS]
            targets = [
                MonthTarget(period=f"{year}-{month:02d}", amount=amount, qty=amount // AVERAGE_BASE_PRICE)
                for month, amount in enumerate(amounts, start=1)
            ]
            replace_year_targets(demo.session, demo.admin, YearTargets.from_row(scope, year=year, targets=targets))
