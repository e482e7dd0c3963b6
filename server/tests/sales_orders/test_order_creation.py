from datetime import UTC, datetime
from functools import partial

import pytest
import time_machine

from tests.base_data.factories import create_supplier
from tests.sales_orders.factories import build_line, build_order, create_order, read_order
from tests.samples.factories import create_sample
from tests.support.api import ApiCompany, generate_id, get_date, get_error, run_concurrently


def request_order(company, **overrides):
    return company.admin.request("POST", "/orders", build_order(company, **overrides))


def test_new_order_is_a_numbered_draft(company):
    order = create_order(company)

    assert (order["orderNo"], order["stage"], order["version"]) == ("SO-0001", "draft", 1)


def test_omitted_terms_get_their_defaults(company):
    order = create_order(company)

    assert (order["orderDate"], order["ownerId"], order["tolerancePct"]) == (get_date(), company.admin.id, "3")


def test_default_order_date_uses_the_company_time_zone(client):
    with time_machine.travel(datetime(2027, 1, 31, 16, 5, tzinfo=UTC)):
        order = create_order(ApiCompany(client))

    assert order["orderDate"] == "2027-02-01"


def test_amounts_round_half_up_per_line_before_summing(company):
    lines = [build_line(size=size, qty=1, unitPrice="1.005") for size in ("S", "M")]

    assert create_order(company, lines=lines)["totalAmount"] == "2.02"


def test_amounts_round_to_the_minor_unit_of_the_currency(company):
    order = create_order(company, currency="JPY", exchangeRate="0.048", lines=[build_line(qty=3, unitPrice="850.5")])

    assert (order["totalAmount"], order["baseAmount"]) == ("2552", "122.50")


def test_sizes_may_have_their_own_prices(company):
    lines = [build_line(size="M", qty=100, unitPrice="8.5"), build_line(size="XXL", qty=10, unitPrice="9.25")]

    assert create_order(company, lines=lines)["totalAmount"] == "942.50"


def test_foreign_currency_requires_an_exchange_rate(company):
    assert get_error(request_order(company, currency="USD")) == (422, "exchange_rate_required")


def test_later_exchange_rate_leaves_an_earlier_order_unchanged(company):
    earlier_order = create_order(company, currency="USD", exchangeRate="7.10")

    create_order(company, currency="USD", exchangeRate="7.25")

    assert read_order(company, earlier_order)["baseAmount"] == "71000.00"


def test_sizes_stay_as_typed_in_the_order_of_the_sample(company):
    sizes = ["00", "0", "3-4", "均码"]
    sample = create_sample(company, sizes=sizes)

    order = create_order(company, sampleId=sample["id"], lines=[build_line(size=size) for size in reversed(sizes)])

    assert order["sizes"] == sizes


def test_matrix_axes_hold_only_ordered_values(company):
    order = create_order(company, sampleId=create_sample(company)["id"], lines=[build_line(colour="White", size="L")])

    assert (order["colours"], order["sizes"]) == (["White"], ["L"])


def test_concurrent_creates_get_distinct_numbers(company):
    request = build_order(company)

    orders = run_concurrently([partial(company.admin.post, "/orders", request)] * 20)

    assert {order["orderNo"] for order in orders} == {f"SO-{number:04d}" for number in range(1, 21)}


def test_concurrent_replays_create_one_order(company):
    request = build_order(company, id=generate_id())

    orders = run_concurrently([partial(company.admin.post, "/orders", request)] * 4)

    assert {order["orderNo"] for order in orders} == {"SO-0001"}


def test_id_of_another_user_returns_409(company):
    request = build_order(company, id=create_order(company)["id"])

    assert get_error(company.get_user("sales").request("POST", "/orders", request)) == (409, "id_in_use")


def test_order_accepts_2000_lines(company):
    lines = [build_line(colour=f"C{index // 40}", size=str(index % 40), qty=1) for index in range(2000)]

    assert create_order(company, lines=lines)["totalQty"] == 2000


def test_line_limit_is_named_in_the_error(company):
    response = request_order(company, lines=[build_line(size=str(index)) for index in range(2001)])

    assert response.json()["fields"]["lines"]["params"]["maxLength"] == 2000


@pytest.mark.parametrize(
    ("lines", "field"),
    [
        ([], "lines"),
        ([build_line(), build_line()], "lines"),
        ([build_line(size=size, qty=6_000_000) for size in ("S", "M")], "lines"),
        ([build_line(qty=0)], "lines.0.qty"),
        ([build_line(qty=1.5)], "lines.0.qty"),
        ([build_line(colour=" ")], "lines.0.colour"),
        ([build_line(unitPrice="-1")], "lines.0.unitPrice"),
        ([build_line(unitPrice="1.00001")], "lines.0.unitPrice"),
    ],
)
def test_invalid_lines_return_422_on_their_field(company, lines, field):
    response = request_order(company, lines=lines)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_ship_date_before_order_date_returns_422(company):
    assert get_error(request_order(company, shipDate=get_date(-1))) == (422, "ship_date_before_order_date")


def test_supplier_as_customer_returns_422(company):
    assert get_error(request_order(company, customerId=create_supplier(company)["id"])) == (422, "wrong_party_type")


def test_deactivated_owner_returns_422(company):
    owner = company.get_user("sales")
    company.update_user(owner, active=False)

    assert get_error(request_order(company, ownerId=owner.id)) == (422, "user_deactivated")


@pytest.mark.parametrize("role", ["buyer", "production", "warehouse"])
def test_prices_are_withheld_from_other_roles(company, role):
    order = company.get_user(role).get(f"/orders/{create_order(company)['id']}")

    assert [order["totalAmount"], order["baseAmount"], order["lines"][0]["unitPrice"]] == [None] * 3


def test_finance_reads_prices(company):
    order = company.get_user("finance").get(f"/orders/{create_order(company)['id']}")

    assert order["totalAmount"] == "10000.00"
