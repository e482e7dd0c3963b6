import pytest

from tests.sales_orders.factories import create_confirmed_order


@pytest.fixture
def order(company):
    """A confirmed order of 1,000 pieces at CNY 10, with 3% tolerance."""
    return create_confirmed_order(company)
