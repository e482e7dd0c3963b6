from decimal import Decimal

from tests.base_data.factories import create_material
from tests.inventory.factories import create_stocked_material, issue_stock, receive_stock, reverse_movement
from tests.support.api import get_date, get_error


def get_report(company, start_day, end_day, **params):
    return company.admin.get("/stock/report", startDate=get_date(start_day), endDate=get_date(end_day), **params)


def parse_figures(figures):
    return tuple(Decimal(figures[name]) for name in ("opening", "inbound", "outbound", "closing"))


def test_movements_are_split_at_the_inclusive_period_bounds(company):
    material = create_material(company)
    receive_stock(company, material, 100, date=get_date(-21))
    receive_stock(company, material, 50, date=get_date(-20))
    issue_stock(company, material, 30, date=get_date(-10))
    issue_stock(company, material, 7, date=get_date(-9))

    [line] = get_report(company, -20, -10)["items"]

    assert parse_figures(line["qty"]) == (100, 50, 30, 120)
    assert parse_figures(line["value"]) == (1000, 500, 300, 1200)


def test_reversed_movements_count_in_neither_direction(company):
    material = create_material(company)
    receive_stock(company, material, 100, date=get_date(-5))
    reverse_movement(company, receive_stock(company, material, 9000, date=get_date(-5)))
    reverse_movement(company, issue_stock(company, material, 40, date=get_date(-5)))

    [line] = get_report(company, -5, -5)["items"]

    assert parse_figures(line["qty"]) == (0, 100, 0, 100)


def test_material_with_only_an_opening_balance_is_listed(company):
    receive_stock(company, create_material(company), 100, date=get_date(-30))

    assert [parse_figures(line["qty"]) for line in get_report(company, -5, 0)["items"]] == [(100, 0, 0, 100)]


def test_material_without_stock_or_movements_in_the_period_is_omitted(company):
    create_stocked_material(company, 100)

    assert get_report(company, -10, -5)["items"] == []


def test_total_value_covers_every_page(company):
    for _ in range(3):
        create_stocked_material(company, 10)

    report = get_report(company, 0, 0, limit=2)

    assert (len(report["items"]), parse_figures(report["totalValue"])) == (2, (0, 300, 0, 300))


def test_report_filters_by_kind(company):
    create_stocked_material(company, 10)
    trim = create_stocked_material(company, 10, kind="trim")

    assert [line["material"]["id"] for line in get_report(company, 0, 0, kind="trim")["items"]] == [trim["id"]]


def test_start_after_end_returns_422(company):
    response = company.admin.request("GET", "/stock/report", params={"startDate": get_date(), "endDate": get_date(-1)})

    assert get_error(response) == (422, "invalid_date_range")
