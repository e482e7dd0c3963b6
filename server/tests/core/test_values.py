from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from pydantic import ValidationError

from seamport.core.clock import get_local_date
from seamport.core.decimals import round_amount
from seamport.core.settings import Settings
from tests.sales_orders.factories import build_line, create_order

STRONG_SECRET = "0123456789abcdef" * 4


@pytest.mark.parametrize(
    ("value", "currency", "expected"), [("1.005", "USD", "1.01"), ("2.5", "JPY", "3"), ("1.0005", "KWD", "1.001")]
)
def test_amount_rounds_half_up_to_the_minor_unit(value, currency, expected):
    assert str(round_amount(Decimal(value), currency)) == expected


def test_local_date_uses_the_time_zone():
    assert get_local_date(datetime(2027, 1, 31, 16, 5, tzinfo=UTC), "Asia/Shanghai") == date(2027, 2, 1)


def test_exchange_rates_return_the_last_rate_used(company):
    for rate in ("7.10", "7.25"):
        create_order(company, currency="USD", exchangeRate=rate, lines=[build_line(qty=1)])

    assert company.admin.get("/exchange-rates") == {"USD": "7.25"}


@pytest.mark.parametrize("secret_key", ["short", "a" * 64])
def test_settings_reject_a_weak_secret_key(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY"):
        Settings(database_url="postgresql:///seamport", secret_key=secret_key)


def test_settings_reject_another_database_scheme():
    with pytest.raises(ValidationError, match="postgresql scheme, got 'mysql'"):
        Settings(database_url="mysql:///seamport", secret_key=STRONG_SECRET)
