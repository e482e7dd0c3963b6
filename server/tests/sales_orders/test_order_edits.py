from functools import partial

import pytest

from tests.activity.factories import list_activity
from tests.sales_orders.factories import (
    build_line,
    cancel_order,
    create_confirmed_order,
    create_order,
    create_pending_order,
    request_order_update,
    update_order,
)
from tests.support.api import get_date, get_error, run_concurrently


def test_editing_draft_lines_recalculates_the_totals(company):
    order = update_order(company, create_order(company), lines=[build_line(size="L", qty=250, unitPrice="4")])

    assert (order["sizes"], order["totalQty"], order["totalAmount"]) == (["L"], 250, "1000.00")


def test_editing_the_exchange_rate_recalculates_the_base_amount(company):
    order = create_order(company, currency="USD", exchangeRate="7.10")

    assert update_order(company, order, exchangeRate="7.20")["baseAmount"] == "72000.00"


def test_changing_to_another_foreign_currency_requires_its_rate(company):
    order = create_order(company, currency="USD", exchangeRate="7.10")

    assert get_error(request_order_update(company, order, currency="EUR")) == (422, "exchange_rate_required")


def test_changing_to_the_base_currency_resets_the_rate(company):
    order = create_order(company, currency="USD", exchangeRate="7.10")

    assert update_order(company, order, currency="CNY")["baseAmount"] == "10000.00"


def test_order_date_after_ship_date_returns_422(company):
    response = request_order_update(company, create_order(company), orderDate=get_date(91))

    assert get_error(response) == (422, "ship_date_before_order_date")


def test_one_of_two_concurrent_edits_is_stale(company):
    edit = partial(request_order_update, company, create_order(company), notes="Fold, do not hang")

    assert sorted(response.status_code for response in run_concurrently([edit, edit])) == [200, 409]


def test_details_of_a_confirmed_order_are_edited_directly(company):
    details = {
        "ownerId": company.get_user("sales").id,
        "customerPoNo": "45001",
        "portOfLoading": "Ningbo",
        "portOfDischarge": "Hamburg",
        "notes": "Fold, do not hang",
    }

    order = update_order(company, create_confirmed_order(company), **details)

    assert {field: order[field] for field in details} == details


@pytest.mark.parametrize("changes", [{"lines": [build_line(qty=900)]}, {"shipDate": "2099-01-01"}])
def test_lines_and_ship_date_of_a_confirmed_order_require_an_amendment(company, changes):
    response = request_order_update(company, create_confirmed_order(company), **changes)

    assert get_error(response) == (409, "amendment_required")


def test_terms_of_a_confirmed_order_are_locked(company):
    response = request_order_update(company, create_confirmed_order(company), tolerancePct="50")

    assert get_error(response) == (409, "order_field_locked")


def test_pending_order_is_locked(company):
    response = request_order_update(company, create_pending_order(company), notes="Fold, do not hang")

    assert get_error(response) == (409, "document_pending")


def test_cancelled_order_is_read_only(company):
    response = request_order_update(company, cancel_order(company, create_order(company)), notes="Fold, do not hang")

    assert get_error(response) == (409, "order_read_only")


def test_activity_names_only_the_changed_fields(company):
    order = create_order(company)

    update_order(company, order, customerPoNo="45001", shipDate=order["shipDate"], lines=[build_line()])

    entry = list_activity(company.admin, order)[0]
    assert (entry["code"], entry["params"]) == ("order_edited", {"fields": ["customerPoNo"]})
