from datetime import timedelta
from queue import Queue
from uuid import UUID

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlmodel import Session

from dev.databases import create_temporary_database
from dev.push_gateways import FakePushGateway
from dev.settings import build_disposable_settings
from seamport.core.clock import get_now
from seamport.follow_up.models import MilestoneCode
from seamport.identity.models import Company
from seamport.notifications.step_names import STEP_NAMES
from seamport.workflows import deadline_timer
from seamport.workflows.deadline_alerts import raise_deadline_alerts
from tests.customs.factories import create_customs_contract
from tests.letters_of_credit.factories import create_letter_of_credit
from tests.sales_orders.factories import cancel_order, create_confirmed_order, create_order
from tests.shipments.factories import create_shipment
from tests.support.api import ROLES, ApiCompany, get_date, run_concurrently
from tests.support.apps import create_test_app
from tests.tasks.factories import assign_task


def scan_company(company):
    with Session(company.client.app.state.database.engine) as session, session.begin():
        raise_deadline_alerts(session, session.get_one(Company, UUID(company.id)))


def run_scan(company, *, days_later=0):
    with time_machine.travel(get_now() + timedelta(days=days_later)):
        scan_company(company)


def list_alerts(user, kind):
    return user.list_items("/alerts", kind=kind)


def list_alerted_roles(company, kind):
    return {role for role in ROLES if list_alerts(company.get_user(role), kind)}


@pytest.mark.parametrize(("ship_day", "expected_count"), [(7, 1), (8, 0)])
def test_ship_date_alert_starts_7_days_before(company, ship_day, expected_count):
    create_confirmed_order(company, shipDate=get_date(ship_day))

    run_scan(company)

    assert len(list_alerts(company.admin, "ship_date")) == expected_count


def test_ship_date_alert_goes_to_the_owner_and_administrators(company):
    company.get_user("buyer")
    create_confirmed_order(company, shipDate=get_date(5), ownerId=company.get_user("sales").id)

    run_scan(company)

    assert list_alerted_roles(company, "ship_date") == {"admin", "sales"}


def test_draft_and_cancelled_orders_raise_no_alert(company):
    create_order(company, shipDate=get_date(2))
    cancel_order(company, create_confirmed_order(company, shipDate=get_date(2)))

    run_scan(company, days_later=3)

    assert company.admin.list_items("/alerts") == []


def test_second_scan_raises_nothing(company):
    create_confirmed_order(company, shipDate=get_date(5))
    run_scan(company, days_later=2)
    first_alerts = company.admin.list_items("/alerts")

    run_scan(company, days_later=2)

    assert first_alerts
    assert company.admin.list_items("/alerts") == first_alerts


def test_concurrent_scans_raise_an_alert_once(company):
    create_confirmed_order(company, shipDate=get_date(5))

    run_concurrently([lambda: scan_company(company)] * 4)

    assert len(list_alerts(company.admin, "ship_date")) == 1


def test_scan_after_three_days_of_downtime_raises_each_alert_once(company):
    order = create_confirmed_order(company, shipDate=get_date(8))
    create_letter_of_credit(company, order, latestShipDate=get_date(15), expiry=get_date(60))
    create_customs_contract(company, expiry=get_date(31))
    assign_task(company.admin, company.admin, dueDate=get_date(1))
    run_scan(company)

    run_scan(company, days_later=3)
    run_scan(company, days_later=4)

    counts = [len(list_alerts(company.admin, kind)) for kind in ("ship_date", "lc_expiry", "customs_expiry")]
    assert [*counts, len(company.admin.list_items("/messages", kind="task"))] == [1, 1, 1, 1]


def test_balance_date_of_a_partial_shipment_replaces_the_ship_date(company):
    create_shipment(company, create_confirmed_order(company, shipDate=get_date(2)), 400, balanceShipDate=get_date(10))

    run_scan(company)
    assert list_alerts(company.admin, "ship_date") == []

    run_scan(company, days_later=3)
    assert len(list_alerts(company.admin, "ship_date")) == 1


def test_changed_deadline_raises_a_new_alert(company):
    task = assign_task(company.admin, company.admin, dueDate=get_date())
    run_scan(company)
    company.admin.patch(f"/tasks/{task['id']}", {"version": 1, "dueDate": get_date(1)})

    run_scan(company, days_later=1)

    assert len(company.admin.list_items("/messages", kind="task")) == 2


def test_done_task_raises_no_notice(company):
    task = assign_task(company.admin, company.admin, dueDate=get_date())
    company.admin.post(f"/tasks/{task['id']}/complete")

    run_scan(company)

    assert company.admin.list_items("/messages") == []


# With the ship date in 82 days, the first open step is the lab dip, planned in 10 days.
@pytest.mark.parametrize(("days_later", "expected_steps"), [(10, []), (11, ["Lab dip approved"])])
def test_owner_is_alerted_the_day_after_a_step_was_planned(company, days_later, expected_steps):
    owner = company.add_user("sales", language="en")
    create_confirmed_order(company, shipDate=get_date(82), ownerId=owner.id)

    run_scan(company, days_later=days_later)

    assert [alert["text"][1:].partition("”")[0] for alert in list_alerts(owner, "milestone_overdue")] == expected_steps


def test_overdue_step_of_a_deactivated_owner_goes_to_administrators(company):
    owner = company.get_user("sales")
    create_confirmed_order(company, shipDate=get_date(82), ownerId=owner.id)
    company.update_user(owner, active=False)

    run_scan(company, days_later=11)

    assert len(list_alerts(company.admin, "milestone_overdue")) == 1


def test_every_template_step_has_a_name():
    assert STEP_NAMES.keys() == set(MilestoneCode) - {MilestoneCode.CUSTOM}


@pytest.mark.parametrize(("latest_ship_day", "expiry_day", "expected_count"), [(15, 30, 0), (14, 15, 1), (10, 14, 2)])
def test_credit_alerts_start_14_days_before_each_date(company, latest_ship_day, expiry_day, expected_count):
    create_letter_of_credit(
        company, create_confirmed_order(company), latestShipDate=get_date(latest_ship_day), expiry=get_date(expiry_day)
    )

    run_scan(company)

    assert len(list_alerts(company.admin, "lc_expiry")) == expected_count


def test_shipped_order_raises_no_latest_shipment_alert(company):
    order = create_confirmed_order(company)
    create_letter_of_credit(company, order, latestShipDate=get_date(5), expiry=get_date(30))
    create_shipment(company, order, isFinal=True)

    run_scan(company)

    assert list_alerts(company.admin, "lc_expiry") == []


def test_credit_alert_goes_to_finance_the_order_owner_and_administrators(company):
    order = create_confirmed_order(company, ownerId=company.get_user("sales").id)
    create_letter_of_credit(company, order, latestShipDate=get_date(5), expiry=get_date(30))
    for role in ROLES:
        company.get_user(role)

    run_scan(company)

    assert list_alerted_roles(company, "lc_expiry") == {"admin", "sales", "finance"}


@pytest.mark.parametrize(("expiry_day", "expected_count"), [(30, 1), (31, 0)])
def test_customs_alert_starts_30_days_before_expiry(company, expiry_day, expected_count):
    finance = company.get_user("finance")
    create_customs_contract(company, expiry=get_date(expiry_day))

    run_scan(company)

    assert len(list_alerts(finance, "customs_expiry")) == expected_count


def test_running_app_pushes_a_deadline_without_a_request(monkeypatch):
    monkeypatch.setattr(deadline_timer, "SCAN_INTERVAL_SECONDS", 0.05)
    push_gateway, pushed_user_ids = FakePushGateway(), Queue()

    async def record_recipient(user_id, *_):
        pushed_user_ids.put(user_id)

    monkeypatch.setattr(push_gateway, "send", record_recipient)

    # The timer scans every company, so it gets a database of its own.
    with create_temporary_database("test") as database_url:
        app = create_test_app(build_disposable_settings(database_url), push_gateway, run_deadline_timer=True)
        with TestClient(app) as client:
            admin = ApiCompany(client).admin
            assign_task(admin, admin, dueDate=get_date())

            assert pushed_user_ids.get(timeout=20) == UUID(admin.id)
