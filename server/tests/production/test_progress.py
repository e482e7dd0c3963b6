from decimal import Decimal

import pytest

from seamport.production.progress import calculate_progress_pct
from tests.base_data.factories import create_worker
from tests.production.factories import record_output, void_output
from tests.sales_orders.factories import cancel_order, create_confirmed_order
from tests.support.api import get_date


def list_progress(company, group_by, **params):
    items = company.admin.list_items("/production-progress", groupBy=group_by, **params)
    return [(item["id"], item["finishedQty"], Decimal(item["progressPct"])) for item in items]


@pytest.mark.parametrize(
    ("finished_qty", "order_qty", "expected"),
    [(400, 1000, "40"), (1030, 1000, "100"), (9999, 10000, "99.9"), (0, 0, "0")],
)
def test_progress_is_capped_and_rounded_down(finished_qty, order_qty, expected):
    assert calculate_progress_pct(finished_qty, order_qty) == Decimal(expected)


@pytest.mark.parametrize("group_by", ["order", "workshop", "worker"])
def test_400_finished_pieces_of_1000_are_40_percent(company, group_by):
    record = record_output(company, create_confirmed_order(company), 400)

    assert list_progress(company, group_by) == [(record[f"{group_by}Id"], 400, 40)]


def test_only_the_final_process_counts_as_finished(company):
    order = create_confirmed_order(company)

    record_output(company, order, 900, process="sewing")

    assert list_progress(company, "order") == [(order["id"], 0, 0)]


def test_voided_output_is_not_counted(company):
    void_output(company, record_output(company, create_confirmed_order(company)))

    assert list_progress(company, "worker") == []


def test_processes_are_listed_in_production_sequence(company):
    order, worker = create_confirmed_order(company), create_worker(company)
    for process, qty in [("packing", 100), ("Embroidery", 300), ("cutting", 1000), ("sewing", 500)]:
        record_output(company, order, qty, process, worker)

    processes = company.admin.get(f"/orders/{order['id']}/production")["processes"]

    assert [(row["process"], Decimal(row["progressPct"])) for row in processes] == [
        ("cutting", 100),
        ("sewing", 50),
        ("Embroidery", 30),
        ("packing", 10),
    ]


def test_worker_progress_counts_each_order_quantity_once(company):
    worker, first_order = create_worker(company), create_confirmed_order(company)
    for order in (first_order, first_order, create_confirmed_order(company)):
        record_output(company, order, 200, worker=worker)

    assert list_progress(company, "worker") == [(worker["id"], 600, 30)]


def test_order_filter_limits_worker_progress_to_that_order(company):
    worker, order = create_worker(company), create_confirmed_order(company)
    record_output(company, order, 400, worker=worker)
    record_output(company, create_confirmed_order(company), 100, worker=worker)

    assert list_progress(company, "worker", orderId=order["id"]) == [(worker["id"], 400, 40)]


def test_output_without_a_worker_is_listed_under_no_worker(company):
    record_output(company, create_confirmed_order(company), workerId=None)

    assert list_progress(company, "worker") == []


def test_date_range_includes_both_bounds(company):
    order, worker = create_confirmed_order(company), create_worker(company)
    for day_offset, qty in [(-4, 1), (-3, 10), (-1, 100), (0, 500)]:
        record_output(company, order, qty, worker=worker, date=get_date(day_offset))

    assert list_progress(company, "worker", startDate=get_date(-3), endDate=get_date(-1)) == [(worker["id"], 110, 11)]


def test_open_orders_without_output_are_listed_by_ship_date(company):
    later, earlier = (create_confirmed_order(company, shipDate=get_date(days)) for days in (90, 60))

    assert list_progress(company, "order") == [(earlier["id"], 0, 0), (later["id"], 0, 0)]


def test_ended_order_is_listed_only_for_a_date_range(company):
    order = create_confirmed_order(company)
    record_output(company, order, 400)

    cancel_order(company, order)

    assert list_progress(company, "order") == []
    assert list_progress(company, "order", startDate=get_date()) == [(order["id"], 400, 40)]


def test_daily_output_separates_finished_pieces_from_all_processes(company):
    order, worker = create_confirmed_order(company), create_worker(company)
    record_output(company, order, 300, "sewing", worker)
    record_output(company, order, 120, "packing", worker)
    record_output(company, order, 500, "cutting", worker, date=get_date(-2))

    assert company.admin.list_items("/production-daily-output") == [
        {"date": get_date(-2), "outputQty": 500, "finishedQty": 0},
        {"date": get_date(), "outputQty": 420, "finishedQty": 120},
    ]
