from functools import partial

from tests.base_data.factories import create_customer
from tests.ledger.factories import create_entry, create_receivable, pay_entry, void_entry
from tests.support.api import get_date, run_concurrently


def list_balances(company, **query):
    return [row["balance"] for row in company.admin.list_items("/cash-book", **{"currency": "CNY", **query})]


def test_overdue_filter_leaves_out_an_entry_due_today(company):
    create_receivable(company, dueDate=get_date())
    overdue_entry = create_receivable(company, dueDate=get_date(-3))

    entries = company.admin.list_items("/ledger-entries", status="overdue")

    assert [(entry["id"], entry["overdueDays"]) for entry in entries] == [(overdue_entry["id"], 3)]


def test_open_entries_are_listed_by_due_date_across_pages(company):
    for day_offset in (5, -5, 0):
        create_receivable(company, dueDate=get_date(day_offset))

    first_page = company.admin.get("/ledger-entries", status="open", limit=2)
    last_items = company.admin.list_items("/ledger-entries", status="open", cursor=first_page["nextCursor"])

    assert [entry["dueDate"] for entry in first_page["items"] + last_items] == [get_date(-5), get_date(), get_date(5)]


def test_bucket_filter_lists_the_entries_of_that_ageing_bucket(company):
    create_receivable(company, dueDate=get_date(-30))
    expected = create_receivable(company, dueDate=get_date(-31))

    entries = company.admin.list_items("/ledger-entries", bucket="days_31_60")

    assert [entry["id"] for entry in entries] == [expected["id"]]


def test_search_matches_the_party_name(company):
    create_receivable(company)
    expected = create_receivable(company, customer=create_customer(company, name="Maison Arlet"))

    assert [entry["id"] for entry in company.admin.list_items("/ledger-entries", search="arlet")] == [expected["id"]]


def test_party_balance_separates_open_overdue_and_unallocated_amounts(company):
    customer = create_customer(company)
    create_receivable(company, 1000, customer)
    pay_entry(company, create_receivable(company, 500, customer, dueDate=get_date(-1)), 200)
    create_entry(company, "cash_in", 50, customer, allocations=[])

    [row] = company.admin.list_items("/party-balances", kind="receivable")

    assert (row["openAmount"], row["overdueAmount"], row["unallocatedAmount"]) == ("1300.00", "300.00", "50.00")


def test_running_balance_follows_the_dates_of_the_payments(company):
    create_entry(company, "cash_out", 300)
    create_entry(company, "cash_in", 1000, date=get_date(-1))

    assert list_balances(company) == ["700.00", "1000.00"]


def test_running_balance_is_kept_per_currency(company):
    create_entry(company, "cash_in", 1000)
    create_entry(company, "cash_in", 50, currency="USD", exchangeRate="7.10")

    assert list_balances(company, currency="USD") == ["50.00"]


def test_running_balance_includes_payments_outside_the_page_and_the_filter(company):
    for category in ("tax", "rent", "tax", "rent"):
        create_entry(company, "cash_out", 100, category=category)

    assert list_balances(company, category="rent", limit=1) == ["-400.00"]


def test_running_balance_continues_from_earlier_months(company):
    create_entry(company, "cash_in", 1000, date=get_date(-80))
    create_entry(company, "cash_out", 300, date=get_date(-40))
    create_entry(company, "cash_out", 50)

    assert list_balances(company, limit=2) == ["650.00", "700.00"]


def test_voiding_a_payment_of_an_earlier_month_changes_later_balances(company):
    payment = create_entry(company, "cash_out", 300, date=get_date(-40))
    create_entry(company, "cash_in", 1000)

    void_entry(company, payment)

    assert list_balances(company, limit=1) == ["1000.00"]


def test_concurrent_payments_all_reach_the_cash_balance(company):
    run_concurrently([partial(create_entry, company, kind, 10) for kind in ["cash_in"] * 6 + ["cash_out"] * 4])

    assert company.admin.list_items("/cash-balances")[0]["balance"] == "20.00"


def test_voided_payment_stays_in_the_cash_book_without_changing_the_balance(company):
    create_entry(company, "cash_in", 1000)
    void_entry(company, create_entry(company, "cash_out", 300))

    assert list_balances(company) == ["1000.00", "1000.00"]


def test_cash_balance_leaves_out_the_bank_charge(company):
    pay_entry(company, create_receivable(company, 10000), 9965, bankCharge="35")

    assert company.admin.list_items("/cash-balances")[0]["balance"] == "9965.00"
