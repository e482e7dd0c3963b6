from decimal import Decimal

from tests.base_data.factories import create_material
from tests.inventory.factories import (
    adjust_stock,
    create_stocked_material,
    get_balance,
    issue_stock,
    receive_stock,
    return_stock,
)
from tests.sales_orders.factories import create_confirmed_order
from tests.support.api import ApiCompany, get_date


def get_avg_cost(company, material):
    return Decimal(company.admin.get(f"/stock/{material['id']}")["avgCost"])


def test_issue_is_valued_at_the_moving_average(company):
    material = create_stocked_material(company, 10, unit_cost=10)
    receive_stock(company, material, 10, unit_cost=20)

    issue_stock(company, material, 15)

    assert get_balance(company, material) == (5, 75)


def test_issuing_all_stock_takes_all_of_its_value(company):
    material = create_stocked_material(company, 2, unit_cost="1.00")
    receive_stock(company, material, 1, unit_cost="1.01")

    issue = issue_stock(company, material, 3)

    assert issue["value"] == "-3.01"
    assert get_balance(company, material) == (0, 0)


def test_fractional_issues_empty_the_stock_exactly(company):
    material = create_stocked_material(company, 100)

    issue_stock(company, material, "66.4")
    issue_stock(company, material, "33.6")

    assert get_balance(company, material) == (0, 0)


def test_average_cost_keeps_six_decimals(company):
    material = create_stocked_material(company, 2, unit_cost="1.00")
    receive_stock(company, material, 1, unit_cost="1.01")

    assert get_avg_cost(company, material) == Decimal("1.003333")


def test_average_cost_is_kept_at_zero_stock(company):
    material = create_stocked_material(company, 10, unit_cost="12.5")

    issue_stock(company, material, 10)

    assert get_avg_cost(company, material) == Decimal("12.5")


def test_value_rounds_to_the_minor_unit_of_the_base_currency(client):
    company = ApiCompany(client, baseCurrency="JPY")

    assert receive_stock(company, create_material(company), 3, unit_cost="1.5")["value"] == "5"


def test_return_is_valued_at_the_average_issue_cost_of_the_order(company):
    order, material = create_confirmed_order(company), create_stocked_material(company, 10, unit_cost=10)
    issue_stock(company, material, 10, order)
    receive_stock(company, material, 10, unit_cost=20)
    issue_stock(company, material, 10, order)
    receive_stock(company, material, 10, unit_cost=90)

    assert return_stock(company, material, 4, order)["value"] == "60.00"


def test_adjustment_keeps_the_average_cost(company):
    material = create_stocked_material(company, 100, unit_cost="12.5")

    adjust_stock(company, material, 96)

    assert get_balance(company, material) == (96, 1200)


def test_adjustment_from_zero_stock_uses_the_last_average_cost(company):
    material = create_stocked_material(company, 10, unit_cost="12.5")
    issue_stock(company, material, 10)

    adjust_stock(company, material, 2)

    assert get_balance(company, material) == (2, 25)


def test_backdated_issue_is_valued_at_posting(company):
    material = create_material(company)
    receive_stock(company, material, 10, unit_cost=10, date=get_date(-10))
    receive_stock(company, material, 10, unit_cost=20)

    assert Decimal(issue_stock(company, material, 1, date=get_date(-5))["unitCost"]) == 15
