from functools import partial

import pytest

from tests.base_data.factories import create_worker, create_workshop
from tests.ledger.factories import REASON, list_posted_entries, void_entry
from tests.payroll.factories import (
    apply_run_action,
    create_approved_run,
    create_run,
    create_run_with_output,
    get_period,
)
from tests.production.factories import record_output, void_output
from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import generate_id, get_date, get_error, run_concurrently

EARLIER_MONTH_OFFSET = -40


@pytest.fixture
def order(company):
    return create_confirmed_order(company, orderDate=get_date(-60))


def list_lines(run):
    return [(line["pieces"], line["amount"]) for line in run["lines"]]


def test_line_sums_the_records_of_a_worker(company, order):
    worker = create_worker(company, pieceRate="2.5")
    record_output(company, order, 100, "sewing", worker)
    record_output(company, order, 40, "packing", worker)

    [line] = create_run(company)["lines"]

    assert (line["workerId"], line["pieces"], line["amount"]) == (worker["id"], 140, "350.00")


def test_run_totals_its_workers_pieces_and_wages(company, order):
    worker = create_worker(company, pieceRate="0.125")
    for _ in range(2):
        record_output(company, order, 1, worker=worker)
    record_output(company, order, 100)

    run = create_run(company)

    assert (run["workerCount"], run["totalPieces"], run["totalAmount"]) == (2, 102, "200.26")


def test_wage_uses_the_piece_rate_at_entry(company, order):
    worker = create_worker(company, pieceRate="2")
    record_output(company, order, 100, worker=worker)
    company.admin.patch(f"/workers/{worker['id']}", {"version": 1, "pieceRate": "3"})

    assert list_lines(create_run(company)) == [(100, "200.00")]


def test_output_of_an_outside_factory_earns_no_wages(company, order):
    factory = create_workshop(company, isOutsideFactory=True)
    record_output(company, order, workshopId=factory["id"], workerId=None)

    assert create_run(company)["lines"] == []


def test_run_leaves_out_records_after_its_period(company, order):
    record_output(company, order, 30, date=get_date(EARLIER_MONTH_OFFSET))
    record_output(company, order, 100)

    assert list_lines(create_run(company, period=get_period(EARLIER_MONTH_OFFSET))) == [(30, "60.00")]


def test_late_record_is_paid_by_the_next_run(company, order):
    record_output(company, order, 100, date=get_date(EARLIER_MONTH_OFFSET))
    apply_run_action(company, create_run(company, period=get_period(EARLIER_MONTH_OFFSET)), "approve")

    record_output(company, order, 30, date=get_date(EARLIER_MONTH_OFFSET))

    assert list_lines(create_run(company)) == [(30, "60.00")]


@pytest.mark.parametrize("action", ["recompute", "approve"])
def test_action_recomputes_the_draft(company, order, action):
    voided_record = record_output(company, order, 100)
    run = create_run(company)
    void_output(company, voided_record)
    record_output(company, order, 30)

    assert list_lines(apply_run_action(company, run, action)) == [(30, "60.00")]


def test_record_of_an_approved_run_cannot_be_voided(company, order):
    record = record_output(company, order)
    apply_run_action(company, create_run(company), "approve")

    response = company.admin.request("POST", f"/production-records/{record['id']}/void", REASON)

    assert get_error(response) == (409, "output_in_approved_payroll")


def test_deleting_a_draft_releases_its_records(company):
    company.admin.request("DELETE", f"/payroll-runs/{create_run_with_output(company)['id']}")

    assert list_lines(create_run(company)) == [(100, "200.00")]


def test_approved_run_cannot_be_deleted(company):
    response = company.admin.request("DELETE", f"/payroll-runs/{create_approved_run(company)['id']}")

    assert get_error(response) == (409, "payroll_not_draft")


def test_draft_cannot_be_paid(company):
    response = company.admin.request("POST", f"/payroll-runs/{create_run_with_output(company)['id']}/pay")

    assert get_error(response) == (409, "invalid_transition")


def test_paying_posts_one_cash_out_entry(company):
    run = apply_run_action(company, create_approved_run(company), "pay")

    [payment] = list_posted_entries(company, "cash_out")
    assert (payment["id"], payment["category"], payment["amount"]) == (run["paymentId"], "payroll", "200.00")


def test_voiding_the_payment_returns_the_run_to_approved(company):
    run = apply_run_action(company, create_approved_run(company), "pay")

    void_entry(company, {"id": run["paymentId"]})

    assert company.admin.get(f"/payroll-runs/{run['id']}")["allowedActions"] == ["pay"]


def test_line_opens_the_records_of_its_worker(company, order):
    record = record_output(company, order, 30)
    record_output(company, order, 100)

    rows = company.admin.list_items(f"/payroll-runs/{create_run(company)['id']}/records", workerId=record["workerId"])

    assert [(row["id"], row["orderNo"], row["amount"]) for row in rows] == [(record["id"], "SO-0001", "60.00")]


def test_replayed_create_returns_the_same_run(company, order):
    record_output(company, order)
    run_id = generate_id()

    assert create_run(company, id=run_id) == create_run(company, id=run_id)


def test_concurrent_runs_hold_each_record_once(company, order):
    record_output(company, order, 100)

    runs = run_concurrently([partial(create_run, company)] * 4)

    assert sorted(run["totalPieces"] for run in runs) == [0, 0, 0, 100]


def test_concurrent_approvals_of_two_drafts_hold_a_new_record_once(company, order):
    drafts = [create_run(company), create_run(company)]
    record_output(company, order, 100)

    runs = run_concurrently([partial(apply_run_action, company, draft, "approve") for draft in drafts])

    assert sorted(run["totalPieces"] for run in runs) == [0, 100]


def test_concurrent_payments_of_a_run_post_once(company):
    path = f"/payroll-runs/{create_approved_run(company)['id']}/pay"

    run_concurrently([partial(company.admin.request, "POST", path)] * 3)

    assert len(list_posted_entries(company, "cash_out")) == 1


def test_record_voided_during_approval_is_either_paid_or_voided(company, order):
    void_path = f"/production-records/{record_output(company, order, 100)['id']}/void"
    approve = partial(apply_run_action, company, create_run(company), "approve")

    run, void_response = run_concurrently([approve, partial(company.admin.request, "POST", void_path, REASON)])

    assert (run["totalPieces"], void_response.status_code) in {(100, 409), (0, 200)}
