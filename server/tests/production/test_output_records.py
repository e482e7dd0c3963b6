from datetime import timedelta

import pytest
import time_machine

from seamport.core.clock import get_now
from tests.base_data.factories import create_worker, create_workshop
from tests.payroll.factories import create_run
from tests.production.factories import build_output, record_output, void_output
from tests.sales_orders.factories import cancel_order, create_confirmed_order, create_order, read_order
from tests.support.api import ROLES, generate_id, get_date, get_error, run_concurrently


def request_output(company, order, qty=100, **overrides):
    return company.admin.request("POST", "/production-records", build_output(company, order, qty, **overrides))


def request_void(company, record, reason="Counted twice"):
    return company.admin.request("POST", f"/production-records/{record['id']}/void", {"reason": reason})


def get_stage(company, order):
    return read_order(company, order)["stage"]


def get_finished_qty(company, order):
    return company.admin.get(f"/orders/{order['id']}/production")["finishedQty"]


def test_first_output_moves_a_confirmed_order_to_in_production(company):
    order = create_confirmed_order(company)

    record_output(company, order, process="cutting")

    assert get_stage(company, order) == "in_production"


def test_concurrent_first_outputs_all_succeed(company):
    order, worker = create_confirmed_order(company), create_worker(company)

    run_concurrently([lambda: record_output(company, order, 10, worker=worker)] * 6)

    assert get_finished_qty(company, order) == 60


def test_concurrent_replays_have_one_effect(company):
    order = create_confirmed_order(company)
    request = build_output(company, order, 10, id=generate_id())

    run_concurrently([lambda: company.admin.post("/production-records", request)] * 4)

    assert get_finished_qty(company, order) == 10


def test_output_on_a_draft_order_returns_422(company):
    assert get_error(request_output(company, create_order(company))) == (422, "order_not_confirmed")


def test_ended_order_accepts_output_dated_on_the_day_it_ended(company):
    order = cancel_order(company, create_confirmed_order(company))

    record_output(company, order, 10)

    assert (get_stage(company, order), get_finished_qty(company, order)) == ("cancelled", 10)


def test_output_dated_after_the_order_ended_returns_422(company):
    order = create_confirmed_order(company)
    cancel_order(company, order)

    with time_machine.travel(get_now() + timedelta(days=1)):
        assert get_error(request_output(company, order)) == (422, "output_after_order_ended")


def test_future_date_returns_422(company):
    response = request_output(company, create_confirmed_order(company), date=get_date(1))

    assert get_error(response) == (422, "date_in_future")


@pytest.mark.parametrize("overrides", [{"qty": 0}, {"qty": -5}, {"qty": 1.5}, {"process": " "}])
def test_invalid_field_returns_422(company, overrides):
    assert request_output(company, create_confirmed_order(company), **overrides).status_code == 422


@pytest.mark.parametrize(("typed", "expected"), [(" Packing ", "packing"), ("Embroidery", "Embroidery")])
def test_only_standard_process_names_are_lowercased(company, typed, expected):
    assert record_output(company, create_confirmed_order(company), process=typed)["process"] == expected


def test_outside_factory_output_needs_no_worker(company):
    factory = create_workshop(company, isOutsideFactory=True)

    record = record_output(company, create_confirmed_order(company), workshopId=factory["id"], workerId=None)

    assert (record["workshopName"], record["workerId"]) == (factory["name"], None)


def test_outside_factory_output_has_no_piece_rate_even_with_a_worker(company):
    worker = create_worker(company, workshopId=create_workshop(company, isOutsideFactory=True)["id"])

    assert record_output(company, create_confirmed_order(company), worker=worker)["pieceRate"] == "0"


def test_raising_the_piece_rate_leaves_earlier_records_unchanged(company):
    worker = create_worker(company, pieceRate="2")
    record = record_output(company, create_confirmed_order(company), worker=worker)

    company.admin.patch(f"/workers/{worker['id']}", {"version": worker["version"], "pieceRate": "3"})

    assert company.admin.get(f"/production-records/{record['id']}")["pieceRate"] == "2"


def test_piece_rate_is_withheld_except_from_admin_and_finance(company):
    record_output(company, create_confirmed_order(company))

    rates = {role: company.get_user(role).list_items("/production-records")[0]["pieceRate"] for role in ROLES}

    assert {role for role, rate in rates.items() if rate is not None} == {"admin", "finance"}


def test_output_above_tolerance_is_accepted_by_default(company):
    assert record_output(company, create_confirmed_order(company), 1031)["qty"] == 1031


def test_output_up_to_tolerance_passes_the_excess_check(company):
    assert record_output(company, create_confirmed_order(company), 1030, allowExcess=False)["qty"] == 1030


def test_excess_check_counts_earlier_output_of_the_process(company):
    order = create_confirmed_order(company)
    record_output(company, order, 1000)

    response = request_output(company, order, 31, allowExcess=False)

    assert get_error(response) == (422, "output_exceeds_tolerance")
    assert response.json()["params"] == {"totalQty": 1031, "maxQty": 1030, "orderQty": 1000}


def test_excess_check_ignores_other_processes(company):
    order = create_confirmed_order(company)
    record_output(company, order, 1000, process="cutting")

    assert request_output(company, order, 1000, allowExcess=False).status_code == 201


def test_void_removes_the_output_but_keeps_the_stage(company):
    order = create_confirmed_order(company)

    void_output(company, record_output(company, order))

    assert (get_finished_qty(company, order), get_stage(company, order)) == (0, "in_production")


def test_voided_record_stays_in_the_list_with_its_reason(company):
    void_output(company, record_output(company, create_confirmed_order(company)))

    [record] = company.admin.list_items("/production-records")

    assert (record["voidReason"], record["allowedActions"]) == ("Counted twice", [])


def test_second_void_returns_409(company):
    record = void_output(company, record_output(company, create_confirmed_order(company)))

    assert get_error(request_void(company, record)) == (409, "already_voided")


def test_void_without_a_reason_returns_422(company):
    assert request_void(company, record_output(company, create_confirmed_order(company)), "").status_code == 422


def test_record_in_a_draft_payroll_run_can_be_voided(company):
    record = record_output(company, create_confirmed_order(company))
    create_run(company)

    assert request_void(company, record).status_code == 200


def test_records_are_paged_latest_date_first(company):
    order, worker = create_confirmed_order(company), create_worker(company)
    for day_offset in (-1, 0, -2):
        record_output(company, order, worker=worker, date=get_date(day_offset))

    first_page = company.admin.get("/production-records", limit=2)
    second_page = company.admin.get("/production-records", cursor=first_page["nextCursor"])

    assert [row["date"] for row in first_page["items"] + second_page["items"]] == [get_date(-day) for day in range(3)]


def test_records_are_searched_by_worker_name(company):
    order = create_confirmed_order(company)
    record_output(company, order)
    record = record_output(company, order, worker=create_worker(company, name="杨桂兰"))

    assert [row["id"] for row in company.admin.list_items("/production-records", search="桂兰")] == [record["id"]]
