"""What payments change on their order: its milestones and its history."""

import pytest

from tests.activity.factories import list_activity
from tests.follow_up.factories import get_milestone
from tests.ledger.factories import create_deposit, list_posted_entries, pay_entry, void_entry, write_off_entry
from tests.sales_orders.factories import create_confirmed_order
from tests.shipments.factories import create_shipment
from tests.support.api import get_date


@pytest.fixture
def order(company):
    return create_confirmed_order(company, depositPct="30", orderDate=get_date(-5))


@pytest.fixture
def receivable(company, order):
    create_shipment(company, order, isFinal=True)
    return list_posted_entries(company, "receivable")[0]


def test_deposit_completes_its_milestone_on_the_date_received(company, order):
    create_deposit(company, order, 3000, date=get_date(-2))

    assert get_milestone(company, order, "deposit_received")["completedDate"] == get_date(-2)


def test_moving_the_deposit_away_reopens_its_milestone(company, order):
    deposit = create_deposit(company, order, 3000)

    company.admin.post(f"/ledger-entries/{deposit['id']}/move-deposit", {})

    assert get_milestone(company, order, "deposit_received")["completedDate"] is None


def test_settling_the_last_receivable_completes_the_balance_milestone(company, order, receivable):
    pay_entry(company, receivable)

    assert get_milestone(company, order, "balance_received")["completedDate"] == get_date()


def test_writing_off_the_rest_completes_the_balance_milestone(company, order, receivable):
    pay_entry(company, receivable, 9000)

    write_off_entry(company, receivable)

    assert get_milestone(company, order, "balance_received")["completedDate"] == get_date()


def test_voiding_the_payment_reopens_the_balance_milestone(company, order, receivable):
    void_entry(company, pay_entry(company, receivable))

    assert get_milestone(company, order, "balance_received")["completedDate"] is None


def test_payment_that_names_no_order_appears_in_the_history_of_the_order_it_settles(company, order, receivable):
    pay_entry(company, receivable, 4000)

    [entry] = [row for row in list_activity(company.admin, order) if "payment" in row["code"]]

    assert (entry["code"], entry["params"]["amount"]) == ("payment_received", "4000.00")
